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
  startSignedIn,
} from '../support/actions.js';

const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());

async function startWithClipboard(t) {
  const started = await startSignedIn(t);
  await started.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  return started;
}

test('the top third of a result says the verdict and what to do', async (t) => {
  const { page } = await startSignedIn(t);
  await check(page, 'sbi-yono-kyc.example/login');
  await seeVerdict(page, 'Risky');

  const advice = await page.getByRole('heading', { name: 'Do not open this link' }).boundingBox();
  assert.ok(advice.y + advice.height <= page.viewportSize().height / 3);
  const steps = await part(page, 'next-steps').getByRole('button').all();
  assert.deepEqual(await Promise.all(steps.map((step) => step.getAttribute('aria-label'))), [
    'Go back',
    'Open in secure browser',
    'Open in system browser',
  ]);
  assert.doesNotMatch(page.url(), /sbi|risky/i);
});

test('a pasted message is checked by its link, and Copy keeps the fragment', async (t) => {
  const { page, backend } = await startWithClipboard(t);
  backend.scanService.behave({ finalUrl: 'https://photos.example/album/9' });
  await page.evaluate(() => navigator.clipboard.writeText('See https://pix.example/9#key. Bye'));
  await button(page, 'Paste').click();
  await button(page, 'Clear').waitFor();
  await button(page, 'Check').click();

  assert.equal(await part(page, 'final-address').innerText(), 'https://photos.example/album/9');
  await button(page, 'Copy').click();
  await see(page, 'Copied');
  assert.equal(await clipboardOf(page), 'https://pix.example/9#key');
});

test('Share, Recheck and Delete do what they say, and Home keeps the last three', async (t) => {
  const { page, backend } = await startWithClipboard(t);
  for (const site of ['one', 'two', 'paytm-kyc']) {
    if (site !== 'one') await goBack(page);
    await check(page, `${site}.example/login`);
    await part(page, 'reason').waitFor();
  }

  await button(page, 'Share').click();
  await see(page, 'Copied');
  assert.match(await clipboardOf(page), /^Risky .*\nhxxps:\/\/paytm-kyc\[\.\]example\/login\n/);

  backend.scanService.behave({ score: 50 });
  await button(page, 'Recheck').click();
  await seeVerdict(page, 'Unknown');
  await goBack(page);
  await see(page, 'Unknown');
  await seeScanRows(page, 3);

  await part(page, 'scan-row').first().click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await see(page, 'one.example/login');
  await seeScanRows(page, 3);
});

test('offline, a recent verdict shows from cache, and the phone warns of a new scam', async (t) => {
  const { page } = await startSignedIn(t);
  await check(page, 'wikipedia.org');
  await seeVerdict(page, 'Safe');
  await goBack(page);
  await page.route('http://localhost:4000/**', (route) => route.abort());

  await check(page, 'wikipedia.org');
  await see(page, 'From cache');
  await seeVerdict(page, 'Safe');
  await goBack(page);

  await check(page, 'hdfc-netbanking-kyc.example/login');
  await see(page, 'Your phone sees signs of a scam');
  await seeVerdict(page, 'Pending');
  assert.equal(await part(page, 'score').count(), 0);
});

test('input that cannot be checked names its cause and stays in the field', async (t) => {
  const { page, backend } = await startSignedIn(t);
  const refusals = [
    ['', /Type or paste a link/],
    ['ftp://files.example/a', /Only web links can be checked/],
    [`https://long.example/${'a'.repeat(2048)}`, /2,048/],
  ];
  for (const [text, cause] of refusals) {
    await check(page, text);
    assert.match(await page.getByRole('alert').innerText(), cause);
    assert.equal(await page.getByRole('textbox').inputValue(), text);
  }
  assert.deepEqual(backend.scanService.requests, []);
});
