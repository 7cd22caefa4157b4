import assert from 'node:assert/strict';
import { it } from 'node:test';
import { apiClient } from '../support/api.js';
import { startServeCommand } from '../support/command.js';
import { describeOnPostgres } from '../support/databases.js';
import { newToken, startServer } from '../support/server.js';
import { visitSignIn } from '../support/sign-in-page.js';

describeOnPostgres('two servers on one database', (newLocation) => {
  /** One is in a process of its own, so that they can share nothing but the database. */
  async function startBoth(t, env) {
    const options = { location: await newLocation(), env };
    const servers = await Promise.all([startServeCommand(t, options), startServer(t, options)]);
    const token = await newToken(options.location);
    return { servers, phones: servers.map(({ url }) => apiClient(url, token)) };
  }

  it('share sign-in codes, grants and tokens', async (t) => {
    const [one, other] = (await startBoth(t)).servers;
    const visit = visitSignIn(one.url);
    const [[, code]] = await Promise.all([
      one.printed(/code: (\d{6})/),
      visit.enterEmail('ravi@example.com'),
    ]);
    const { grant } = await visit.enterCode(code, other.url);
    const exchanges = await Promise.all(
      [one, other].map(({ url }) => visit.exchange(grant, {}, url)),
    );
    assert.deepEqual(exchanges.map(({ status }) => status).sort(), [200, 400]);

    const { token } = exchanges.find(({ status }) => status === 200).body;
    assert.equal((await apiClient(one.url, token).call('GET', '/me')).status, 200);
    assert.equal((await apiClient(other.url, token).call('DELETE', '/auth/session')).status, 204);
    assert.equal((await apiClient(one.url, token).call('GET', '/me')).status, 401);
  });

  it('count checks and sign-in codes together', async (t) => {
    const { servers, phones } = await startBoth(t, { CHECKS_PER_MINUTE: '7' });
    async function allowedOf(send) {
      const answers = await Promise.all(
        Array.from({ length: 20 }, (_, number) => send(number % 2)),
      );
      return answers.filter(({ status }) => status === 200).length;
    }
    assert.equal(await allowedOf((side) => phones[side].check('example.org')), 7);
    const askForCode = (side) => visitSignIn(servers[side].url).enterEmail('ravi@example.com');
    assert.equal(await allowedOf(askForCode), 5);
  });

  it('give a phone that keeps pulling every change that either of them makes', async (t) => {
    const { phones } = await startBoth(t, { CHECKS_PER_MINUTE: '0' });
    const [expected, held] = [new Set(), new Set()];
    let cursor;

    async function write(phone) {
      for (let number = 0; number < 20; number += 1) {
        const { id } = (await phone.check('example.org')).body;
        if (number % 4 === 0) await phone.call('DELETE', `/scans/${id}`);
        else expected.add(id);
      }
    }

    async function pull() {
      const feed = await phones[0].pull(cursor);
      for (const { id } of feed.scans) held.add(id);
      for (const id of feed.deletedIds) held.delete(id);
      cursor = feed.cursor;
    }

    let isWriting = true;
    const writers = Array.from({ length: 16 }, (_, number) => write(phones[number % 2]));
    const writing = Promise.all(writers).finally(() => (isWriting = false));
    while (isWriting) await pull();
    await writing;
    await pull();
    assert.equal(expected.size, 240);
    assert.deepEqual(held, expected);
  });
});
