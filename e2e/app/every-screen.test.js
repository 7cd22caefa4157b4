// Set SCREENSHOTS to a folder to keep a picture of each screen.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LANGUAGES } from '../../engine/index.js';
import {
  button,
  check,
  goBack,
  part,
  see,
  startSignedIn,
  tab,
  textsIn,
} from '../support/actions.js';
import { APP_URL } from '../support/phone.js';
import { filmQrCode, pictureOfQrCode } from '../support/qr-code.js';
import { screenFaults } from '../support/screen-faults.js';

// With no hyphen, a line has nowhere to break in it.
const LONG_NAME = 'customerverificationandsubscriptionsdepartment';

async function relaunch(page, fragment = '') {
  await page.goto('about:blank');
  await page.goto(`${APP_URL}/${fragment}`);
}

/** What a pasted message can lead to, from Home and back. */
async function* messageTour(page, language) {
  await check(page, 'Your SBI account will be blocked. See sbi.co.in or sbi-kyc.example/login', {
    language,
  });
  await part(page, 'reason').waitFor();
  await part(page, 'other-link').scrollIntoViewIfNeeded();
  yield 'other-links';
  await goBack(page, language);

  await check(page, 'Your power will be cut tonight. Call our officer on 9000000002', { language });
  await part(page, 'warning').waitFor();
  yield 'warning';
  await button(page, textsIn(language).recovery.open).click();
  await part(page, 'recovery').scrollIntoViewIfNeeded();
  yield 'recovery';
  await relaunch(page);
}

/** Walks through the app, and yields each screen's name once it shows. */
async function* tour({ page, backend, account }, language) {
  const texts = textsIn(language);
  const results = [
    ['safe', 'onlinesbi.sbi.bank.in', 'link'],
    ['unknown', 'ravi.kumar@gmail.com', 'email'],
    ['risky', `${LONG_NAME}.sbi-yono-kyc.example/login`, 'link'],
  ];
  for (const [name, text, kind] of results) {
    if (name !== 'safe') await goBack(page, language);
    await check(page, text, { kind, language });
    await part(page, 'reason').waitFor();
    yield `result-${name}`;
  }
  await button(page, texts.result.openSecure).click();
  await part(page, 'browser-banner-risky').waitFor();
  yield 'browser';

  await relaunch(page);
  await see(page, 'ravi.kumar@gmail.com');
  yield 'check';
  const tabs = {
    history: texts.history.clear,
    dashboard: texts.dashboard.perDay,
    inbox: texts.inbox.emptyTitle,
    preferences: texts.settings.appearance.title,
  };
  for (const [name, landmark] of Object.entries(tabs)) {
    await tab(page, texts.tabs[name]).click();
    await see(page, landmark);
    yield name;
  }

  yield* messageTour(page, language);

  await tab(page, texts.check.qr.tab).click();
  await part(page, 'framing-box').waitFor();
  yield 'scanner';
  const choosing = page.waitForEvent('filechooser');
  await button(page, texts.scanner.fromPicture).click();
  await (
    await choosing
  ).setFiles(await pictureOfQrCode(`upi://pay?pa=${LONG_NAME}@examplebank&am=7999`));
  await see(page, texts.scanner.noLink);
  yield 'payment-code';

  await relaunch(
    page,
    `#share=${encodeURIComponent(`Claim it: https://paytm${LONG_NAME}.example/win`)}`,
  );
  await part(page, 'reason').waitFor();
  yield 'share';
  backend.scanService.behave({ delayMs: 60_000 });
  await relaunch(page, `#tap=${encodeURIComponent(`https://${LONG_NAME}.example/`)}`);
  await see(page, texts.result.checking);
  yield 'checking';
  backend.scanService.behave({ fails: true });
  await relaunch(page, `#tap=${encodeURIComponent(`https://paytm${LONG_NAME}.example/login`)}`);
  await see(page, texts.result.phoneWarning);
  yield 'intercept';

  await account.call('DELETE', '/auth/session');
  await relaunch(page);
  await see(page, texts.signIn.problems.expired);
  yield 'sign-in';
}

for (const language of LANGUAGES) {
  test(`in ${language}, no screen clips its text or fails axe, light or dark`, async (t) => {
    const started = await startSignedIn(t, { language, camera: filmQrCode() });
    const { page } = started;
    const faults = [];
    for await (const screen of tour(started, language)) {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(
          () => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))),
        );
        const name = `${screen}-${language}-${colorScheme}`;
        faults.push(...(await screenFaults(page)).map((fault) => `${name} ${fault}`));
        const folder = process.env.SCREENSHOTS;
        if (folder) await page.screenshot({ path: `${folder}/${name}.png` });
      }
    }
    assert.deepEqual(faults, []);
    assert.deepEqual(page.pageErrors, []);
  });
}
