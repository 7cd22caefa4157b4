import assert from 'node:assert/strict';
import { test } from 'node:test';

import { button, check, see, seeVerdict, startSignedIn, tab, textsIn } from '../support/actions.js';
import { startBackend } from '../support/backend.js';
import { APP_URL, openPhone } from '../support/phone.js';
import { signInThroughPage, signOut } from '../support/sign-in.js';

async function startSignedOut(t, options) {
  const backend = await startBackend(t);
  return { backend, page: await openPhone(t, { backend, ...options }) };
}

test('a guest sees only the sign-in screen, whatever the address', async (t) => {
  const { page } = await startSignedOut(t);
  for (const path of ['/history', '/scanner', '/result/1', '/browser?scanId=1', '/nowhere']) {
    await page.goto(APP_URL + path);
    await button(page, 'Sign in').waitFor();
    assert.equal(await page.getByRole('tab').count(), 0);
  }
});

test('the picked language reaches the sign-in page and the account, and lasts', async (t) => {
  const { page, backend } = await startSignedOut(t);
  await button(page, 'Language: English').click();
  await page.getByRole('radio', { name: 'Telugu' }).click();

  const readCode = () => backend.mails.at(-1).code;
  await signInThroughPage(page, { email: 'meena@example.com', readCode, language: 'te' });
  assert.equal(backend.mails[0].language, 'te');

  await page.reload();
  await see(page, textsIn('te').check.title);
});

test("sign-in finishes after the app's tab is reloaded, or closed, meanwhile", async (t) => {
  const { page, backend } = await startSignedOut(t);
  const after = (interrupt) => async () => (await interrupt(), backend.mails.at(-1).code);

  const reload = () => page.reload().then(() => button(page, 'Sign in').waitFor());
  await signInThroughPage(page, { email: 'meena@example.com', readCode: after(reload) });

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await signInThroughPage(page, { email: 'ravi@example.com', readCode: after(() => page.close()) });
});

test('the first launch follows the device language, or else English', async (t) => {
  for (const [device, shownIn] of [
    ['kn', 'kn'],
    ['bn', 'en'],
  ]) {
    const { page } = await startSignedOut(t, { language: device });
    assert.ok(await button(page, textsIn(shownIn).signIn.button).elementHandle());
  }
});

test('closing the sign-in page, or a server that is down, shows the retry message', async (t) => {
  const { page, backend } = await startSignedOut(t);
  const opening = page.waitForEvent('popup');
  await button(page, 'Sign in').click();
  await (await opening).close();
  await see(page, 'Sign-in did not finish. Please try again.');

  await backend.app.close();
  await button(page, 'Sign in').click();
  await see(page, 'We could not reach the server');
  assert.equal(page.context().pages().length, 1);
});

test('a refused token returns to Sign-in with the retry message, and is forgotten', async (t) => {
  const { page, account } = await startSignedIn(t);
  await see(page, 'No checks yet');
  await account.call('DELETE', '/auth/session');
  await page.reload();

  await see(page, 'Please sign in again');
  assert.equal(await page.evaluate(() => localStorage.getItem('session-token')), null);
});

test('a refusal is still explained after a restart, and a later sign-out is not', async (t) => {
  const { page, account, backend } = await startSignedIn(t);
  await account.call('DELETE', '/auth/session');
  await page.reload();
  await see(page, 'Please sign in again');
  await page.reload();
  await see(page, 'Please sign in again');

  const readCode = () => backend.mails.at(-1).code;
  await signInThroughPage(page, { email: account.user.email, readCode });
  await signOut(page);
  await page.reload();
  await button(page, 'Sign in').waitFor();
  assert.equal(await page.getByText('Please sign in again').count(), 0);
});

test('with the server down, the session and a waiting check survive a restart', async (t) => {
  const { page } = await startSignedIn(t);
  const server = 'http://localhost:4000/**';
  await page.route(server, (route) => route.abort());
  await check(page, 'wikipedia.org');
  await see(page, 'This check is saved');

  await page.goto(APP_URL);
  await tab(page, 'Check').waitFor();
  await page.getByRole('button', { name: /^Pending, https:\/\/wikipedia\.org/ }).click();
  await page.unroute(server);
  await seeVerdict(page, 'Safe');
});
