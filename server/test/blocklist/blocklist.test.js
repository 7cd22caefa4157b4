import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { QUIET_HOST } from '../../../engine/test/support/quiet-hosts.js';
import { findLists, importList, removeList } from '../../blocklist/lists.js';
import { openDatabase } from '../../database/database.js';
import { html, redirect, useInternet } from '../analysis/support/loopback-internet.js';
import { describeOnBothDatabases, scratchFolder } from '../support/databases.js';

const used = useInternet();
const SITE = `https://${QUIET_HOST}/`;

describeOnBothDatabases('the blocklist', (newLocation) => {
  let location, db;
  beforeEach(async () => {
    location = await newLocation();
    db = await openDatabase(location);
  });
  afterEach(() => db.destroy());

  function list(lines, { into = db, name } = {}) {
    const file = join(scratchFolder(), 'list.txt');
    writeFileSync(file, lines.join('\n'));
    return importList(into, file, name);
  }

  async function assertListings(expected) {
    for (const [target, signal] of Object.entries(expected)) {
      const { signals } = await used.check(target, { db, offline: true });
      assert.equal(signals.find((each) => each.endsWith('-blocklist')) ?? null, signal, target);
    }
  }

  test('a listed host covers its pages and subdomains, and no neighbour', async () => {
    await list(['bad.example', 'shop.mall.example', '203.0.113.7']);
    await assertListings({
      'http://bad.example/': 'on-blocklist',
      'https://user@a.b.bad.example.:8443/x?y': 'on-blocklist',
      'https://www.google.com/url?q=https://bad.example/x': 'on-blocklist',
      'http://203.0.113.7:81/bin.sh': 'on-blocklist',
      'https://notbad.example/': null,
      'https://bad.example.org/': null,
      'https://cafe.mall.example/': null,
    });
  });

  test('a listed address counts when a site carries or frames it, and is never requested', async () => {
    await list(['bad.example']);
    const framing = (host) =>
      html(`${'Our garden. '.repeat(30)}<iframe src="//${host}/"></iframe>`);
    used.internet.sites = {
      [SITE]: framing('bad.example'),
      [`${SITE}about`]: framing('good.example'),
    };
    for (const target of [SITE, `${SITE}out?to=https://bad.example/`, 'https://bad.example/']) {
      const { reasonKey, reasonValues } = await used.check(target, { db });
      assert.deepEqual([reasonKey, reasonValues.site], ['on-blocklist', 'bad.example'], target);
    }
    assert.deepEqual(used.internet.requested(), [SITE]);
    assert.equal((await used.check(`${SITE}about`, { db })).verdict, 'safe');
  });

  test('a listed page is found however it is written, and casts doubt on its site', async () => {
    await list([
      'http://bakery.example/kit/a b/',
      'cafe.example/go?id=7',
      'cafe.example/the\u0301',
      'https://front.example/',
    ]);
    await assertListings({
      'https://www.bakery.example//%6bit/a%20b?from=sms': 'on-blocklist',
      'https://cafe.example/go?id=7&utm_source=sms': 'on-blocklist',
      'https://cafe.example/th%C3%A9': 'on-blocklist',
      'https://cafe.example/go?id=7&a&b&c&d&e&f&g&h&i&j&k&l&m': 'on-blocklist',
      'https://cafe.example/go?id=70': 'near-blocklist',
      'https://bakery.example/menu': 'near-blocklist',
      'https://front.example/any/page': 'on-blocklist',
    });
  });

  test('no order, escape or padding of a query escapes its entry', async () => {
    await list([
      'https://cafe.example/go?step=2&amp;id=7&amp;to=a+b&utm_source=feed',
      'https://drive.google.com/uc?export=download&id=1BadFile',
      'https://sites.google.com/view/download',
      'https://cafe.example/m&amp;t/',
      'https://docs.google.com/forms/d/e/1FAIpBad7/viewform?usp=sf_link',
    ]);
    const padding = Array.from({ length: 200 }, (_, number) => `a${number}`).join('&');
    await assertListings({
      'https://cafe.example/go?to=a%20b&id=7&step=2': 'on-blocklist',
      'https://cafe.example/go?id=7&amp;step=2&amp;to=a+b': 'on-blocklist',
      [`https://cafe.example/go?${padding}&%69d=7&id=8&step=2&j&to=a+b`]: 'on-blocklist',
      'https://cafe.example/m&t/': 'on-blocklist',
      'https://cafe.example/m&amp;t/': 'on-blocklist',
      'https://cafe.example/go?id=7&step=2': 'near-blocklist',
      'https://drive.google.com/uc?confirm=t&id=1BadFile&export=download': 'on-blocklist',
      'https://drive.google.com/uc?id=1GoodFile&export=download': null,
      'https://sites.google.com/view/download?id=1234567': 'on-blocklist',
      'https://docs.google.com/forms/d/e/1FAIpBad7/viewform?entry.1=x': 'on-blocklist',
    });
  });

  test("a shared host's page that names no file, form or video condemns none", async () => {
    const others = {
      'https://drive.google.com/uc?export=download': '&id=1GoodFile',
      'https://www.youtube.com/watch?feature=share': '&v=abc',
      'https://play.google.com/store/apps/details?hl=en': '&id=org.wikipedia',
      'https://forms.office.com/Pages/ResponsePage.aspx': '?id=school',
    };
    await list(Object.keys(others));
    for (const [listed, more] of Object.entries(others)) {
      await assertListings({ [listed]: 'on-blocklist', [listed + more]: null });
    }
  });

  test('an Adblock list blocks what it stops, and not the sites that it tidies', async () => {
    const rules = ['news.example##.ad', 'a.example,b.example##.ad', '@@||good.example^'];
    const { added, skipped } = await list(['[Adblock Plus 2.0]', '||bad.example^', ...rules]);
    assert.deepEqual([added, skipped], [1, 3]);
    await assertListings({
      'https://www.bad.example/x': 'on-blocklist',
      'https://news.example/': null,
      'https://a.example/': null,
      'https://good.example/': null,
    });
  });

  test('an address that holds the delimiter is found whole', async () => {
    await list(['Website,Brand', 'https://cafe.example/a,b,Paytm', 'https://x.example/,SBI']);
    await assertListings({ 'https://cafe.example/a,b': 'on-blocklist' });
  });

  test('importing a list again replaces it, and removing it spares the others', async () => {
    await list(['https://false.example/page', 'both.example', 'old.example'], { name: 'daily' });
    await list(['both.example'], { name: 'ours' });
    const again = await list(['both.example', 'old.example', 'new.example'], { name: 'daily' });
    assert.deepEqual([again.added, again.alreadyListed, again.removed], [1, 2, 1]);
    await assertListings({
      'https://false.example/page': null,
      'https://new.example/': 'on-blocklist',
    });

    const [daily, ours] = await findLists(db);
    assert.deepEqual([daily.name, daily.size, ours.size], ['daily', 3, 1]);
    assert.ok(daily.importedAt > ours.importedAt);
    await removeList(db, daily);
    await assertListings({ 'https://old.example/': null, 'https://both.example/': 'on-blocklist' });
    assert.deepEqual(await findLists(db), [ours]);
  });

  test('a listed page condemns no shared or familiar host', async () => {
    const others = {
      'https://sites.google.com/view/bad': 'https://sites.google.com/view/school',
      'https://drive.google.com/open?id=bad': 'https://drive.google.com/open?id=good',
      'https://bad.pages.dev/': 'https://good.pages.dev/',
      'https://bit.ly/Bad': 'https://bit.ly/bad',
      'https://en.wikipedia.org/': 'https://en.wikipedia.org/wiki/Tea',
    };
    await list(Object.keys(others));
    for (const [listed, other] of Object.entries(others)) {
      await assertListings({ [listed]: 'on-blocklist', [other]: null });
    }
  });

  test("a shared host's or a brand's name on a list condemns nobody", async () => {
    await list(['sites.google.com', 'pages.dev', 'bit.ly', 'hdfcbank.com', 'bad.weebly.com']);
    await assertListings({
      'https://sites.google.com/view/school': null,
      'https://good.pages.dev/': null,
      'https://bit.ly/abc': null,
      'https://www.hdfcbank.com/': null,
      'https://good.weebly.com/': null,
      'https://bad.weebly.com/page': 'on-blocklist',
    });
  });

  test('a listed hop makes a followed link Risky, wherever it ends', async () => {
    await list([QUIET_HOST]);
    used.internet.sites = {
      'https://bit.ly/abc': redirect(SITE),
      [SITE]: redirect('https://www.wikipedia.org/'),
      'https://www.wikipedia.org/': html('Hello'),
    };
    const { phishingScore, reasonKey, reasonValues } = await used.check('https://bit.ly/abc', {
      db,
    });
    assert.deepEqual(
      [phishingScore, reasonKey, reasonValues.site],
      [100, 'on-blocklist', QUIET_HOST],
    );
  });

  test('a running server sees an import at once, and other verdicts do not change', async () => {
    const analyser = used.analyser({ db, offline: true });
    const check = (target) => analyser.analyse({ type: 'url', target });
    const others = [
      'https://bit.ly/abc',
      'http://paytm-kyc.example/',
      'https://www.wikipedia.org/',
    ];
    const elsewhere = await openDatabase(location);
    const before = await Promise.all(others.map(check));
    await list([QUIET_HOST], { into: elsewhere });
    assert.equal((await check(SITE)).phishingScore, 100);
    assert.deepEqual(await Promise.all(others.map(check)), before);
    await elsewhere.destroy();
  });

  test('an import counts what it added, already had and skipped', async () => {
    const many = Array.from({ length: 5500 }, (_, index) => `https://bad.example/${index}`);
    await list(many.slice(0, 10));
    assert.deepEqual(await list(['# Comment', 'Not an address', ...many, many.at(-1)]), {
      name: 'list.txt',
      removed: 0,
      added: 5490,
      alreadyListed: 11,
      skipped: 1,
      firstSkippedLine: 2,
    });
  });

  test('a bad file changes nothing, and the message names the cause', async () => {
    const files = [
      [[], /holds no web addresses/],
      [['<html>', '<h1>Too many requests</h1>', 'bad.example', '</html>'], /most of its lines/],
      [['bad.example', 'PK\x03\x04\0\0'], /not text/],
      [['[', '  "http://bad.example/"', ']'], /save it as CSV/],
      [
        ['Site,Other site', 'a.example,b.example', 'c.example,d.example'],
        /"Site" and "Other site"/,
      ],
      [['http://a.example/,b.example', 'http://c.example/,d.example'], /columns 1 and 2/],
      [['Brand,Official site', 'SBI,sbi.bank.in'], /under "Official site"/],
      [['a.example b.example'], /columns 1 and 2/],
      [['news.example##.ad'], /holds no web addresses/],
      [['id,url', '1,http://bad.example/', '2,"http://cut.exa'], /Quote Not Closed.*line 3/],
    ];
    for (const [lines, message] of files) await assert.rejects(list(lines), message);
    await assert.rejects(importList(db, join(scratchFolder(), 'none')), /no such file/);
    await assert.rejects(importList(db, scratchFolder()), /it is a folder/);
    assert.deepEqual(await findLists(db), []);
    assert.deepEqual(await db.selectFrom('blocklistEntries').selectAll().execute(), []);
  });
});
