import assert from 'node:assert/strict';
import { test } from 'node:test';

import { button, check, goBack, part, see, seeVerdict, tab } from '../support/actions.js';
import { startBackend } from '../support/backend.js';
import { checkSite, pressAndConfirm, seeHistory, seeOnServer } from '../support/history.js';
import { openPhone } from '../support/phone.js';
import { signInThroughPage, signOut } from '../support/sign-in.js';

const FIRST = 'first@example.com';
const SECOND = 'second@example.com';

/**
 * A phone whose first user has an alert, a cached verdict and a changed setting, and is offline with
 * a check and a deletion still to send.
 */
async function startUsedPhone(t) {
  const backend = await startBackend(t);
  const account = await backend.signIn(FIRST);
  backend.scanService.behave({ score: 85 });
  const path = `/#tap=${encodeURIComponent('https://tapped.example/')}`;
  const page = await openPhone(t, { backend, account, path });
  await seeVerdict(page, 'Risky');
  await button(page, 'Go back').click();
  await checkSite(page, 'deleted');
  await tab(page, 'Inbox').click();
  await see(page, 'Risky link found');

  await page.context().setOffline(true);
  await checkSite(page, 'unsent', { isOffline: true });
  await seeHistory(page, ['deleted', 'tapped', 'unsent']);
  await pressAndConfirm(page, 'Delete https://deleted.example/', 'Delete');
  await tab(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Auto-open Safe links' }).click();

  const signIn = (email) =>
    signInThroughPage(page, { email, readCode: () => backend.mails.at(-1).code });
  return { backend, account, page, signIn };
}

async function seeNothingOfTheFirstUser({ backend, page }) {
  await seeHistory(page, []);
  await tab(page, 'Dashboard').click();
  assert.equal(await part(page, 'total-risky').textContent(), '0');
  await tab(page, 'Inbox').click();
  await see(page, 'No alerts yet');
  await tab(page, 'Settings').click();
  assert.ok(await page.getByRole('switch', { name: 'Auto-open Safe links' }).isChecked());
  assert.doesNotMatch(await page.locator('body').textContent(), /first@|tapped\.|unsent\./);

  await page.context().setOffline(true);
  await check(page, 'tapped.example');
  await see(page, 'This check is saved');
  await seeVerdict(page, 'Pending');
  await goBack(page);
  await page.context().setOffline(false);
  await seeOnServer(await backend.signIn(SECOND), ['tapped']);
}

async function seeTheFirstUserWhole({ backend, page, signIn }) {
  await signOut(page);
  await signIn(FIRST);
  await seeOnServer(await backend.signIn(FIRST), ['tapped', 'unsent']);
  await seeHistory(page, ['tapped', 'unsent']);
  await tab(page, 'Settings').click();
  assert.ok(!(await page.getByRole('switch', { name: 'Auto-open Safe links' }).isChecked()));
  assert.deepEqual(page.pageErrors, []);
}

test('after a sign-out the next user sees nothing, and the first loses nothing', async (t) => {
  const phone = await startUsedPhone(t);
  await signOut(phone.page);
  await phone.page.context().setOffline(false);

  await phone.signIn(SECOND);
  await seeNothingOfTheFirstUser(phone);
  await seeTheFirstUserWhole(phone);
});

test('the same holds when the server ends the first session', async (t) => {
  const phone = await startUsedPhone(t);
  await phone.account.call('DELETE', '/auth/session');
  await phone.page.context().setOffline(false);
  await see(phone.page, 'You have been signed out');

  await phone.signIn(SECOND);
  await seeNothingOfTheFirstUser(phone);
  await seeTheFirstUserWhole(phone);
});

test("a deleted account leaves no trace in the phone's files", async (t) => {
  const { account, page, signIn } = await startUsedPhone(t);
  const traces = [account.user.id, FIRST, 'tapped.example', 'unsent.example', 'deleted.example'];
  async function tracesOnPhone() {
    const stored = await page.evaluate(readAllStorage);
    return traces.filter((trace) => stored.includes(trace));
  }
  assert.ok((await tracesOnPhone()).includes('tapped.example'));

  await pressAndConfirm(page, 'Delete account');
  await see(page, 'We could not reach the server');
  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await see(page, 'Your account has been deleted.');
  assert.deepEqual(await tracesOnPhone(), []);

  await signIn(FIRST);
  await seeHistory(page, []);
});

// Runs in the page, and gives its local storage and its database files as one text.
async function readAllStorage() {
  async function read(entry) {
    if (entry.kind === 'file') return (await entry.getFile()).text();
    return (await Array.fromAsync(entry.values(), read)).join();
  }
  return JSON.stringify(localStorage) + (await read(await navigator.storage.getDirectory()));
}
