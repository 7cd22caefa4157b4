import assert from 'node:assert/strict';
import { test } from 'node:test';

import { publishAnnouncement } from '../../server/announcements/announcements.js';
import { button, part, see, startSignedIn, tab } from '../support/actions.js';
import {
  checkSite,
  eventually,
  pressAndConfirm,
  seeHistory,
  seeOnServer,
} from '../support/history.js';
import { openPhone } from '../support/phone.js';

async function startTwoPhones(t) {
  const { backend, account, page: first } = await startSignedIn(t);
  const second = await openPhone(t, { backend, account: await backend.signIn() });

  async function seeAgreement(names) {
    await seeOnServer(account, names);
    await seeHistory(first, names);
    await seeHistory(second, names);
    assert.deepEqual([...first.pageErrors, ...second.pageErrors], []);
  }

  return { backend, account, first, second, seeAgreement };
}

const setOffline = (page, isOffline) => page.context().setOffline(isOffline);

/** Flicks a row to the left. */
async function swipe(page, name, distance) {
  const row = part(page, 'history').getByTestId('scan-row').filter({ hasText: name });
  await row.scrollIntoViewIfNeeded();
  const { y, height } = await row.boundingBox();
  await page.mouse.move(280, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(280 - distance, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

test('two phones agree after offline checks, deletions and "Clear all"', async (t) => {
  const { account, first, second, seeAgreement } = await startTwoPhones(t);

  await t.test('checks made offline on both arrive once', async () => {
    await checkSite(first, 'one');
    await checkSite(second, 'two');
    await Promise.all([setOffline(first, true), setOffline(second, true)]);
    await checkSite(first, 'three', { isOffline: true });
    await checkSite(second, 'four', { isOffline: true });
    await Promise.all([setOffline(first, false), setOffline(second, false)]);
    await seeAgreement(['four', 'one', 'three', 'two']);
  });

  await t.test('a flick neither deletes nor opens', async () => {
    await swipe(first, 'three', 90);
    await seeAgreement(['four', 'one', 'three', 'two']);
  });

  await t.test('a swipe can be undone', async () => {
    await swipe(first, 'three', 220);
    await button(first, 'Undo').click();
    await seeAgreement(['four', 'one', 'three', 'two']);
  });

  await t.test('a swipe offline and a keyboard deletion both hold', async () => {
    await setOffline(first, true);
    await swipe(first, 'three', 220);
    await see(first, 'Check deleted');
    await button(second, 'Delete https://one.example/').press('Enter');
    await button(second.getByRole('dialog'), 'Delete').press('Enter');
    await seeOnServer(account, ['four', 'three', 'two']);
    await seeHistory(first, ['four', 'one', 'two']);

    await setOffline(first, false);
    await seeAgreement(['four', 'two']);
  });

  await t.test(
    'an offline "Clear all" takes earlier checks from anywhere, and spares later ones',
    async () => {
      await setOffline(first, true);
      await checkSite(first, 'never-sent', { isOffline: true });
      await checkSite(second, 'elsewhere');
      await seeHistory(first, ['four', 'never-sent', 'two']);
      await pressAndConfirm(first, 'Clear all');
      await seeHistory(first, []);
      await checkSite(first, 'later', { isOffline: true });

      await setOffline(first, false);
      await seeAgreement(['later']);
    },
  );

  await t.test('nothing comes back after a restart', async () => {
    await Promise.all([first.reload(), second.reload()]);
    await seeAgreement(['later']);
    await pressAndConfirm(second, 'Clear all');
    await seeAgreement([]);
  });
});

test('a setting changed offline survives a restart, and reaches the other phone', async (t) => {
  const { account, first, second } = await startTwoPhones(t);
  const autoOpen = (page) => page.getByRole('switch', { name: 'Auto-open Safe links' });
  const cutOff = (route) => route.abort();

  await first.route('**/me', cutOff);
  await tab(first, 'Settings').click();
  await autoOpen(first).click();
  await first.reload();
  await tab(first, 'Settings').click();
  assert.equal(await autoOpen(first).isChecked(), false);
  assert.equal((await account.call('GET', '/me')).body.autoOpenSafe, true);

  await first.unroute('**/me', cutOff);
  await seeHistory(first, []);
  await eventually(async () => (await account.call('GET', '/me')).body.autoOpenSafe, false);
  await tab(second, 'Settings').click();
  await eventually(() => autoOpen(second).isChecked(), false);
});

test('an announced update reaches each phone once, and opens its article', async (t) => {
  const { backend, first, second } = await startTwoPhones(t);
  const articleUrl = 'https://news.example/bills';
  await publishAnnouncement(backend.db, { title: 'Fake bills', body: 'Take care.', articleUrl });

  for (const page of [first, second, second]) {
    await page.reload();
    await tab(page, 'Inbox').click();
    await see(page, 'Fake bills');
    assert.equal(await part(page, 'alert-row').count(), 1);
  }

  await first.context().route(articleUrl, (route) => route.fulfill({ body: 'The article' }));
  const opening = first.context().waitForEvent('page');
  await part(first, 'alert-row').click();
  await see(await opening, 'The article');
  await part(first, 'alert-row').getByText('New', { exact: true }).waitFor({ state: 'detached' });
});
