import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  button,
  check,
  goBack,
  part,
  see,
  seeScanRows,
  seeVerdict,
  shown,
  startSignedIn,
  tab,
} from '../support/actions.js';
import { filmQrCode } from '../support/qr-code.js';

test('acceptance 2: a typed link gets a verdict, a score and a reason, and joins History', async (t) => {
  const { page, account } = await startSignedIn(t);
  await check(page, 'example.org');
  const reason = await part(page, 'reason').innerText();

  const [stored] = (await account.pull()).scans;
  assert.equal(await part(page, 'target').innerText(), 'https://example.org/');
  assert.match(await part(page, 'verdict').innerText(), new RegExp(stored.verdict, 'i'));
  assert.equal(Number(await part(page, 'score').innerText()), stored.phishingScore);
  assert.ok(stored.phishingScore >= 0 && stored.phishingScore <= 100);
  assert.equal(reason, stored.reason);

  await goBack(page);
  await tab(page, 'History').click();
  await seeScanRows(part(page, 'history'), 1);
});

test('acceptance 3: a score of 85 is Risky in red, and the system browser warns first', async (t) => {
  const { page, backend } = await startSignedIn(t);
  backend.scanService.behave({ score: 85 });
  await check(page, 'shop.example/sale');

  await seeVerdict(page, 'Risky');
  const fill = await part(page, 'verdict').evaluate(
    (badge) => getComputedStyle(badge).backgroundColor,
  );
  assert.equal(fill, 'rgb(220, 38, 38)');

  await button(page, 'Open in system browser').click();
  await see(page, 'This link is risky');
  await button(page, 'Do not open').click();
  assert.equal(page.context().pages().length, 1);

  await button(page, 'Open in system browser').click();
  const opening = page
    .context()
    .waitForEvent('request', (request) => request.isNavigationRequest());
  await button(page, 'Open anyway').click();
  assert.equal((await opening).url(), 'https://shop.example/sale');
});

test('acceptance 4: a malformed email address shows an inline error and makes no scan', async (t) => {
  const { page, backend } = await startSignedIn(t);
  await check(page, 'abc@@x', { kind: 'email' });

  assert.match(await page.getByRole('alert').innerText(), /one email address/);
  assert.equal(await page.getByRole('textbox').inputValue(), 'abc@@x');
  await tab(page, 'History').click();
  await see(part(page, 'history'), 'No checks yet');
  assert.deepEqual(backend.scanService.requests, []);
});

test('acceptance 5: with the camera denied, the QR tab explains and offers Settings', async (t) => {
  const { page } = await startSignedIn(t, { camera: 'denied' });
  await tab(page, 'QR').click();

  await see(page, 'We need the camera to read QR codes');
  await button(page, 'Open Settings').click();
  await see(page, 'Allow the camera from the icon');
  assert.deepEqual(page.pageErrors, []);
});

test('acceptance 6: a scanned code opens Result with its link and the source qr', async (t) => {
  const camera = filmQrCode('https://menu.example.org/table/14');
  const { page, account } = await startSignedIn(t, { camera });
  await tab(page, 'QR').click();

  await part(page, 'reason').waitFor();
  assert.equal(await part(page, 'target').innerText(), 'https://menu.example.org/table/14');
  assert.ok(await shown(page, /^QR code$/).isVisible());
  const { scans } = await account.pull();
  assert.deepEqual(
    scans.map((scan) => scan.source),
    ['qr'],
  );
});

test('acceptance 9: a check made offline waits, and completes within 20 s of going online', async (t) => {
  const { page, backend } = await startSignedIn(t);
  backend.scanService.behave({ score: 12 });
  await see(page, 'No checks yet');
  await page.context().setOffline(true);
  await check(page, 'library.example/hours');

  await seeVerdict(page, 'Pending');
  await see(page, 'This check is saved');
  assert.deepEqual(backend.scanService.requests, []);

  await page.context().setOffline(false);
  await seeVerdict(page, 'Safe', { timeout: 20_000 });
});
