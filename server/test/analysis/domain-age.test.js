import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseAddress } from '../../../engine/index.js';
import { QUIET_HOST } from '../../../engine/test/support/quiet-hosts.js';
import { html, redirect, useInternet } from './support/loopback-internet.js';

const used = useInternet();
const SITE = `https://${QUIET_HOST}/about`;
const { domain, suffix } = parseAddress(SITE);
const BOOTSTRAP = 'https://data.iana.org/rdap/dns.json';
const RECORD = `https://rdap.registry.example/v1/domain/${domain}`;
const ON = { domainAge: true };

const json = (value) => ({ status: 200, body: JSON.stringify(value) });

function registeredDaysAgo(days) {
  const eventDate = new Date(Date.now() - days * 24 * 60 * 60 * 1000).toISOString();
  const changed = { eventAction: 'last changed', eventDate: new Date().toISOString() };
  return json({ events: [changed, { eventAction: 'registration', eventDate }] });
}

function publish(record, page = html('Hello')) {
  const urls = ['http://rdap.registry.example/v1/', 'https://rdap.registry.example/v1/'];
  const services = [
    [['other'], ['https://rdap.other.example/']],
    [[suffix], urls],
  ];
  used.internet.sites = { [SITE]: page, [BOOTSTRAP]: json({ services }), [RECORD]: record };
}

test('no registry is asked until the operator turns it on', async () => {
  publish(registeredDaysAgo(3));
  assert.equal((await used.check(SITE)).verdict, 'safe');
  assert.deepEqual(used.internet.requested(), [SITE]);
});

test('a domain under 30 days old is Unknown', async () => {
  for (const [days, expected] of [
    [0, 'new-domain'],
    [29, 'new-domain'],
    [30, 'page-clear'],
  ]) {
    publish(registeredDaysAgo(days));
    assert.equal((await used.check(SITE, ON)).reasonKey, expected, `${days} days`);
  }
});

test('the registry gets only the domain, once for many checks', async () => {
  publish(registeredDaysAgo(3));
  const analyser = used.analyser(ON);
  const check = () => analyser.analyse({ type: 'url', target: SITE });
  await Promise.all([check(), check()]);
  assert.ok((await check()).signals.includes('new-domain'));
  assert.deepEqual(
    used.internet.requested().filter((href) => href !== SITE),
    [BOOTSTRAP, RECORD],
  );
});

test('the registry is asked while the page is still loading', async () => {
  const asked = new Promise((resolve) => {
    const record = () => resolve() ?? registeredDaysAgo(3);
    publish(record, (_request, response) => void asked.then(() => response.end('Hello')));
  });
  assert.deepEqual((await used.check(SITE, ON)).signals, ['new-domain']);
});

test('familiar sites, tenants and short links are not looked up', async () => {
  for (const host of ['www.wikipedia.org', 'my-notes.pages.dev', 'bit.ly']) {
    await used.check(`https://${host}/abc`, ON);
  }
  assert.ok(!used.internet.requested().includes(BOOTSTRAP));
});

test('a registry that fails, talks nonsense or stalls costs no verdict', async () => {
  const undated = json({ events: [{ eventAction: 'registration', eventDate: 'soon' }] });
  for (const record of [html('Busy', 429), html('<html>'), json(null), undated, () => {}]) {
    publish(record);
    const { verdict } = await used.check(SITE, { ...ON, network: { sideWaitMs: 200 } });
    assert.equal(verdict, 'safe');
  }
});

test('a registry may redirect to another, but not in a loop, off https or past the guard', async () => {
  for (const [elsewhere, verdict] of [
    [`https://rdap.registrar.example/domain/${domain}`, 'unknown'],
    [RECORD, 'safe'],
    [`http://rdap.registrar.example/domain/${domain}`, 'safe'],
    [`https://rdap.inside.example/domain/${domain}`, 'safe'],
  ]) {
    publish(redirect(elsewhere));
    used.internet.sites[elsewhere] ??= registeredDaysAgo(1);
    used.internet.zones['rdap.inside.example'] = { A: ['127.0.0.2'] };
    assert.equal((await used.check(SITE, ON)).verdict, verdict, elsewhere);
  }
});

test('a registry is behind the same guard as any site', async () => {
  publish(registeredDaysAgo(3));
  used.internet.zones['rdap.registry.example'] = { A: ['127.0.0.2'] };
  assert.equal((await used.check(SITE, ON)).verdict, 'safe');
  assert.ok(used.internet.queries.includes('A rdap.registry.example'));
  assert.ok(!used.internet.requested().includes(RECORD));
});
