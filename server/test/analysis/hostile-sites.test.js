import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QUIET_HOST } from '../../../engine/test/support/quiet-hosts.js';
import { startServer } from '../support/server.js';
import { BROKEN_SITES, REFUSED_REDIRECTS, SLOW_SITES } from './support/hostile-sites.js';
import { redirect, useInternet } from './support/loopback-internet.js';

const used = useInternet();
const SITE = `https://${QUIET_HOST}/`;
const FAMILIAR = 'https://www.wikipedia.org/';
const HURRIED = { network: { timeLimitMs: 300 } };

for (const [sites, options] of [[SLOW_SITES, HURRIED], [BROKEN_SITES]]) {
  for (const [what, reply] of Object.entries(sites)) {
    test(`a site that ${what} is Unknown, unless it is familiar`, async () => {
      used.internet.sites = { [SITE]: reply, [FAMILIAR]: reply };
      const { verdict, signals } = await used.check(SITE, options);
      assert.deepEqual([verdict, signals[0]], ['unknown', 'page-not-seen']);
      assert.equal((await used.check(FAMILIAR, options)).verdict, 'safe');
    });
  }
}

for (const [what, reply] of Object.entries(REFUSED_REDIRECTS)) {
  test(`a site that ${what} is not followed and not Safe`, async () => {
    used.internet.sites[SITE] = reply;
    assert.notEqual((await used.check(SITE)).verdict, 'safe');
    assert.deepEqual(used.internet.requested(), [SITE]);
  });
}

test('the guard is asked again at every hop', async () => {
  const inner = `https://inner.${QUIET_HOST}/`;
  used.internet.sites[SITE] = redirect(inner);
  used.internet.zones[`inner.${QUIET_HOST}`] = { A: ['127.0.0.2'] };
  const asked = [];
  const isAllowedAddress = (ip) => asked.push(ip) && ip === '127.0.0.1';
  assert.notEqual((await used.check(SITE, { network: { isAllowedAddress } })).verdict, 'safe');
  assert.deepEqual(asked, ['127.0.0.1', '127.0.0.2']);
  assert.deepEqual(used.internet.requested(), [SITE]);
});

test('a name server that never answers makes an unfamiliar site Unknown', async () => {
  used.internet.zones[QUIET_HOST] = 'silence';
  assert.equal((await used.check(SITE, HURRIED)).reasonKey, 'unreachable');
});

test('one account cannot take every fetch, and overload is a 503, never a verdict', async (t) => {
  const held = [];
  const slowLink = () =>
    new Promise((resolve) => {
      used.internet.sites[SITE] = (_request, response) => resolve(held.push(response));
    });
  const analyser = used.analyser({ network: { slots: { total: 2, share: 1, waitMs: 0 } } });
  const server = await startServer(t, { analyser });
  const [asha, ravi, meena] = await Promise.all(
    ['asha', 'ravi', 'meena'].map((name) => server.signIn(`${name}@example.com`)),
  );
  const checks = [];
  const hold = (phone) => Promise.all([slowLink(), checks.push(phone.check(SITE))]);
  const refusalOf = async (phone) => {
    const { status, body } = await phone.check(FAMILIAR);
    return [status, body.error];
  };

  await hold(asha);
  assert.deepEqual(await refusalOf(asha), [503, 'busy']);
  await hold(ravi);
  assert.deepEqual(await refusalOf(meena), [503, 'busy']);
  for (const response of held) response.end();
  await Promise.all(checks);
  assert.deepEqual(await refusalOf(asha), [200, undefined]);
});

test('checks past a share wait for their turn, if it comes soon', async () => {
  const analyser = used.analyser({ network: { slots: { share: 1, waitMs: 60_000 } } });
  const check = () => analyser.analyse({ type: 'url', target: FAMILIAR, userId: 'asha' });
  await Promise.all([check(), check(), check()]);
  assert.equal(used.internet.requests.length, 3);
});
