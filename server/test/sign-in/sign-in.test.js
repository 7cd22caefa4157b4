import assert from 'node:assert/strict';
import { it } from 'node:test';
import { newSecret } from '../../secrets.js';
import { apiClient } from '../support/api.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { startServer } from '../support/server.js';
import { APP_REDIRECT, visitSignIn, wrongCodeFor } from '../support/sign-in-page.js';

describeOnBothDatabases('signing in', (newLocation) => {
  const start = async (t, options) => startServer(t, { location: await newLocation(), ...options });

  async function askForCode(server, { email = 'asha@example.com', ...parameters } = {}) {
    const visit = visitSignIn(server.url, parameters);
    const page = await visit.enterEmail(email);
    return { visit, page, code: server.mails.at(-1).code };
  }

  async function earnGrant(server, options) {
    const { visit, code } = await askForCode(server, options);
    return { visit, code, ...(await visit.enterCode(code)) };
  }

  it('gives a token for an address and its code, and a new account in the page’s language', async (t) => {
    const server = await start(t);
    const { visit, status, location, grant } = await earnGrant(server, { language: 'ta' });
    assert.equal(status, 303);
    assert.equal(location, `${APP_REDIRECT}?code=${grant}&state=a+state+%26+more`);

    const { token, user } = (await visit.exchange(grant)).body;
    assert.deepEqual([user.email, user.language], ['asha@example.com', 'ta']);
    assert.deepEqual((await apiClient(server.url, token).call('GET', '/me')).body, user);
  });

  it('finds the same account however the address is typed, and keeps its language', async (t) => {
    const server = await start(t);
    const { user } = await server.signIn('asha@example.com');
    const { visit, grant } = await earnGrant(server, {
      email: ' Asha@EXAMPLE.com ',
      language: 'hi',
    });
    assert.deepEqual((await visit.exchange(grant)).body.user, user);
  });

  it('puts the code in no response, and stores no secret as it is', async (t) => {
    const server = await start(t);
    const { visit, page, code } = await askForCode(server);
    assert.ok(!page.html.includes(code));
    const { grant } = await visit.enterCode(code);
    const attempt = await server.db.selectFrom('signIns').selectAll().executeTakeFirst();
    const { token } = (await visit.exchange(grant)).body;
    const session = await server.db.selectFrom('sessions').selectAll().executeTakeFirst();
    const stored = Object.values({ ...attempt, ...session });
    for (const secret of [code, grant, token]) assert.ok(!stored.includes(secret));
  });

  it('allows five tries, even when guesses arrive at once', async (t) => {
    const { visit, code } = await askForCode(await start(t));
    const guesses = Array.from({ length: 12 }, () => visit.enterCode(wrongCodeFor(code)));
    const problems = (await Promise.all(guesses)).map((page) => page.problem);
    assert.equal(problems.filter((problem) => /not right/.test(problem)).length, 4);
    assert.match((await visit.enterCode(code)).problem, /tried too many times/);
  });

  it('spends no try on a code with a digit missing, and takes the right code last', async (t) => {
    const { visit, code } = await askForCode(await start(t));
    for (let tries = 0; tries < 4; tries += 1) await visit.enterCode(wrongCodeFor(code));
    assert.match((await visit.enterCode(code.slice(1))).problem, /all 6 digits/);
    assert.equal((await visit.enterCode(code)).status, 303);
  });

  it('survives a double tap on the last button', async (t) => {
    const { visit, code, grant } = await earnGrant(await start(t));
    assert.equal((await visit.enterCode(code)).grant, grant);
  });

  it('refuses an expired code, and keeps the address for the next one', async (t) => {
    const server = await start(t);
    const { visit, code } = await askForCode(server);
    await server.db.updateTable('signIns').set({ expiresAt: Date.now() }).execute();
    const { problem, html } = await visit.enterCode(code);
    assert.match(problem, /expired/);
    assert.match(html, /value="asha@example.com"/);
  });

  it('exchanges a grant once, in time, and only with its verifier and redirect address', async (t) => {
    const server = await start(t);
    const spoilers = [
      async ({ visit, grant }) => void (await visit.exchange(grant)),
      async () => void (await server.db.updateTable('signIns').set({ expiresAt: 1 }).execute()),
      () => ({ codeVerifier: newSecret() }),
      () => ({ redirectUri: 'http://localhost:8081/signed-in' }),
    ];
    for (const spoil of spoilers) {
      const earned = await earnGrant(server);
      const { status, body } = await earned.visit.exchange(earned.grant, await spoil(earned));
      assert.deepEqual([status, body.error], [400, 'invalid-grant']);
    }
  });

  it('sends one address five codes, then says when to come back', async (t) => {
    const server = await start(t);
    for (let sent = 0; sent < 5; sent += 1) await askForCode(server);
    const { page } = await askForCode(server, { email: 'ASHA@example.com' });
    assert.equal(page.status, 429);
    assert.match(page.problem, /Try again in 1[45] minutes/);
    assert.ok(Number(page.headers.get('retry-after')) > 0);
    assert.equal(server.mails.length, 5);
    assert.equal((await askForCode(server, { email: 'ravi@example.com' })).page.status, 200);
  });

  it('counts only the codes that were sent', async (t) => {
    t.mock.method(console, 'error', () => {});
    let isMailDown = true;
    const sendCode = async () => assert.ok(!isMailDown);
    const { url, db } = await start(t, { sendCode });
    const ask = async (email) => (await visitSignIn(url).enterEmail(email)).status;
    const askOften = async (count) => {
      const statuses = [];
      while (statuses.length < count) statuses.push(await ask('asha@example.com'));
      return statuses;
    };
    assert.deepEqual(await askOften(6), Array(6).fill(502));
    assert.deepEqual(await db.selectFrom('signIns').selectAll().execute(), []);
    isMailDown = false;
    assert.deepEqual(await askOften(7), [200, 200, 200, 200, 200, 429, 429]);
    // For the network, the address and the day.
    const counts = await db.selectFrom('rateLimits').select('used').execute();
    assert.deepEqual(counts, Array(3).fill({ used: 5 }));
  });

  it('keeps the address when a new code is wanted', async (t) => {
    const server = await start(t);
    const { html } = await (await askForCode(server)).visit.startAgain();
    assert.match(html, /type="email"\s+value="asha@example.com"/);
    assert.equal(server.mails.length, 1);
  });

  for (const [env, lastStatus] of [
    [{}, 429],
    [{ TRUST_PROXY: '127.0.0.1' }, 200],
  ]) {
    it(`${env.TRUST_PROXY ? 'believes' : 'ignores'} X-Forwarded-For with ${JSON.stringify(env)}`, async (t) => {
      const server = await start(t, { env });
      const ask = (number) =>
        visitSignIn(server.url, {}, { 'x-forwarded-for': `192.0.2.${number}` }).enterEmail(
          `person${number}@example.com`,
        );
      for (let number = 1; number <= 60; number += 1) assert.equal((await ask(number)).status, 200);
      assert.equal((await ask(61)).status, lastStatus);
    });
  }
});
