import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, describe, it } from 'node:test';
import AxeBuilder from '@axe-core/playwright';
import { launchChromium } from '../support/chromium.js';
import { LANGUAGES } from '../../engine/index.js';
import { startServer } from '../../server/test/support/server.js';
import { visitSignIn, wrongCodeFor } from '../../server/test/support/sign-in-page.js';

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

  it('keeps the address for a new code, and leaves it out of the page’s address', async (t) => {
    const page = await openPage(t, visitSignIn((await startServer(t)).url).address);
    await submit(page, 'email', 'asha@example.com');
    await page.getByText('Get a new code').click();
    assert.equal(await page.inputValue('input[type=email]'), 'asha@example.com');
    assert.doesNotMatch(page.url(), /asha/);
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
        for (const button of await page.locator('button').all()) {
          assert.ok((await button.boundingBox()).height >= 44);
        }
      }

      await assertWellMade();
      await submit(page, 'email', `${'a-long-name'.repeat(5)}@example.com`);
      await submit(page, 'code', wrongCodeFor(mails[0].code));
      await assertWellMade();
    });
  }
});
