import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, describe, it } from 'node:test';
import AxeBuilder from '@axe-core/playwright';
import { launchChromium } from '../../../e2e/support/chromium.js';
import { LANGUAGES } from '../../../engine/index.js';
import { startServer } from '../support/server.js';
import { visitSignIn, wrongCodeFor } from '../support/sign-in-page.js';

describe('the sign-in page', () => {
  it('refuses a request that the app would not make, and redirects nowhere', async (t) => {
    const { url, mails } = await startServer(t);
    for (const [name, value] of [
      ['redirect_uri', 'https://elsewhere.example/signed-in'],
      ['redirect_uri', 'urlsafetychecker://signed-in.example'],
      ['code_challenge_method', 'plain'],
      ['code_challenge', ''],
      ['response_type', 'token'],
    ]) {
      const visit = visitSignIn(url, { [name]: value });
      for (const page of [await visit.open(), await visit.enterEmail('asha@example.com')]) {
        assert.deepEqual([page.status, page.location], [400, null]);
        assert.ok(page.html.includes(`${name} must be`));
      }
    }
    assert.deepEqual(mails, []);
  });

  it('keeps what was typed, as text', async (t) => {
    const { url } = await startServer(t);
    const markup = '"><img src=x>';
    const page = await visitSignIn(url, { state: markup, language: markup }).enterEmail(markup);
    assert.match(page.problem, /one email address/);
    assert.ok(page.html.includes('value="&#34;&#62;&#60;img src=x&#62;"'));
    assert.ok(!page.html.includes('<img'));
  });

  it('allows no script or frame, and leaves a popup its opener', async (t) => {
    const { headers } = await visitSignIn((await startServer(t)).url).open();
    const policy = headers.get('content-security-policy');
    assert.match(policy, /^default-src 'none';.*frame-ancestors 'none'/);
    assert.match(policy, /form-action 'self' urlsafetychecker: http:\/\/localhost:8081;/);
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.equal(headers.get('cross-origin-opener-policy'), null);
    assert.equal(headers.get('cross-origin-embedder-policy'), null);
  });
});

describe('the sign-in page in Chromium', () => {
  let browser;
  before(async () => {
    browser = await launchChromium({ hostRules: ['EXCLUDE 127.0.0.1'] });
  });
  after(() => browser?.close());

  async function openPage(t, address, options) {
    const context = await browser.newContext({ viewport: { width: 360, height: 640 }, ...options });
    t.after(() => context.close());
    const page = await context.newPage();
    await page.goto(address);
    return page;
  }

  async function submit(page, field, text) {
    await page.fill(`input[name=${field}]`, text);
    await Promise.all([page.waitForEvent('load'), page.click('button')]);
  }

  it('returns to the web app with scripts off', async (t) => {
    const webApp = createServer((request, response) => response.end('Signed in'));
    await once(webApp.listen(0, '127.0.0.1'), 'listening');
    t.after(() => webApp.close().closeAllConnections());
    const WEB_APP_URL = `http://127.0.0.1:${webApp.address().port}`;
    const { url, mails } = await startServer(t, { env: { WEB_APP_URL } });
    const visit = visitSignIn(url, { redirect_uri: `${WEB_APP_URL}/signed-in` });

    const page = await openPage(t, visit.address, { javaScriptEnabled: false });
    await submit(page, 'email', 'asha@example.com');
    await submit(page, 'code', mails[0].code);
    const { status } = await visit.exchange(new URL(page.url()).searchParams.get('code'));
    assert.equal(status, 200);
  });

  for (const [index, language] of LANGUAGES.entries()) {
    const colorScheme = index % 2 ? 'dark' : 'light';
    it(`is styled, accessible and fits a small phone in ${language}, ${colorScheme}`, async (t) => {
      const { url, mails } = await startServer(t);
      const page = await openPage(t, visitSignIn(url, { language }).address, { colorScheme });

      async function assertWellMade() {
        assert.deepEqual((await new AxeBuilder({ page }).analyze()).violations, []);
        assert.equal(await page.getAttribute('html', 'lang'), language);
        assert.equal(await page.$eval('html', (root) => root.scrollWidth), 360);
        assert.ok((await page.locator('button').boundingBox()).height >= 44);
      }

      await assertWellMade();
      await submit(page, 'email', `${'a-long-name'.repeat(5)}@example.com`);
      await submit(page, 'code', wrongCodeFor(mails[0].code));
      await assertWellMade();
    });
  }
});
