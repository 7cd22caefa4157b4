import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  button,
  check,
  goBack,
  part,
  see,
  seeVerdict,
  startSignedIn,
  tab,
  textsIn,
} from '../support/actions.js';
import {
  checkSite,
  eventually,
  pressAndConfirm,
  seeHistory,
  seeOnServer,
} from '../support/history.js';

const EMPTY = 'No checks yet — paste a link or scan a code.';

async function seeTotals(page, expected) {
  await tab(page, 'Dashboard').click();
  const totalOf = async (verdict) => Number(await part(page, `total-${verdict}`).innerText());
  await eventually(() => Promise.all(['safe', 'unknown', 'risky'].map(totalOf)), expected);
}

async function seeNothingRecorded(page) {
  await tab(page, 'History').click();
  await part(page, 'history').getByText(EMPTY).waitFor();
  await seeTotals(page, [0, 0, 0]);
  assert.match(await page.locator('body').ariaSnapshot(), new RegExp(EMPTY));
}

test('acceptance 1: with no scans, History and Dashboard are empty with zero totals', async (t) => {
  const { page } = await startSignedIn(t);
  await seeNothingRecorded(page);
});

test('acceptance 10: a 20 s delay fails at 15 s with Retry, and leaves the totals alone', async (t) => {
  const { page, backend, account } = await startSignedIn(t);
  backend.scanService.behave({ score: 5 });
  await checkSite(page, 'quick');
  await seeTotals(page, [1, 0, 0]);

  backend.scanService.behave({ score: 90, delayMs: 20_000 });
  await check(page, 'slow.example');
  await seeVerdict(page, 'Failed');
  await see(page, 'more than 15 seconds');
  assert.ok(await button(page, 'Retry').isVisible());
  await goBack(page);

  // The server finishes late, and the phone then syncs: neither may complete the scan.
  await seeOnServer(account, ['quick', 'slow']);
  await seeHistory(page, ['quick', 'slow']);
  await seeTotals(page, [1, 0, 0]);

  await tab(page, 'History').click();
  await page.getByRole('button', { name: /^Failed, https:\/\/slow/ }).click();
  await button(page, 'Retry').click();
  await seeVerdict(page, 'Risky');
});

test('acceptance 11: Tamil applies at once, and the next reason comes back in Tamil', async (t) => {
  const { page, account } = await startSignedIn(t);
  await tab(page, 'Settings').click();
  await button(page, 'Language, English').click();
  await page.getByRole('radio', { name: 'Tamil' }).click();
  await tab(page, textsIn('ta').tabs.preferences).waitFor();

  await check(page, 'example.org', { language: 'ta' });
  assert.match(await part(page, 'reason').innerText(), /\p{Script=Tamil}/u);
  assert.match((await account.pull()).scans[0].reason, /\p{Script=Tamil}/u);
});

test('acceptance 12: "Clear all" empties the list and the dashboard', async (t) => {
  const { page, backend, account } = await startSignedIn(t);
  backend.scanService.behave({ score: 50 });
  const sites = ['one', 'three', 'two'];
  for (const site of sites) await checkSite(page, site);
  await seeTotals(page, [0, 3, 0]);
  await seeHistory(page, sites);

  await pressAndConfirm(page, 'Clear all');
  await seeNothingRecorded(page);
  await seeOnServer(account, []);
});
