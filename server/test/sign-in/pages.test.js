import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startServer } from '../support/server.js';
import { visitSignIn } from '../support/sign-in-page.js';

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
