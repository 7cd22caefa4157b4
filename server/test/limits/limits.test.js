import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeOnBothDatabases } from '../support/databases.js';
import { startServer } from '../support/server.js';
import { visitSignIn } from '../support/sign-in-page.js';

describeOnBothDatabases('what one user can store', (newLocation) => {
  const start = async (t) => startServer(t, { location: await newLocation() });

  it('is 120 deletions of unknown ids a minute, while stored scans can still be deleted', async (t) => {
    const server = await start(t);
    const [asha, ravi] = [await server.signIn(), await server.signIn('ravi@example.com')];
    await asha.check('example.org', { id: 'stored' });
    const answers = await Promise.all(
      Array.from({ length: 123 }, (_, number) => asha.call('DELETE', `/scans/unknown-${number}`)),
    );
    const refused = answers.filter(({ status }) => status !== 204);
    assert.deepEqual(
      refused.map(({ status, body, headers }) => [status, body.error, headers.has('retry-after')]),
      Array(3).fill([429, 'too-many-deletions', true]),
    );
    assert.equal((await asha.pull()).deletedIds.length, 120);
    assert.equal((await asha.call('DELETE', '/scans/stored')).status, 204);
    assert.equal((await ravi.call('DELETE', '/scans/unknown')).status, 204);
  });
});

describeOnBothDatabases('text that PostgreSQL cannot store', (newLocation) => {
  it('is never a 500, wherever it is sent', async (t) => {
    const server = await startServer(t, { location: await newLocation() });
    const asha = await server.signIn();
    assert.equal((await asha.check('mailto:a%00b@example.com', { type: 'email' })).status, 400);

    for (const odd of ['\0', '%00', '\ud800', '%ED%A0%80', '%FF']) {
      const inPath = odd.startsWith('%') ? odd : '%00';
      const visit = visitSignIn(server.url, { state: odd, language: odd });
      const answers = await Promise.all([
        ...[
          `mailto:a${odd}b@example.com`,
          `a@ex${odd}ample.com`,
          `"a${odd}" <a${odd}@example.com>`,
        ].flatMap((address) => [asha.check(address, { type: 'email' }), visit.enterEmail(address)]),
        asha.check(`https://u${odd}@example.com/a${odd}.apk?u=https://b${odd}.example`),
        asha.check(`https://www.google.com/url?q=https://example.com/${odd}`),
        asha.check('example.com', { id: odd }),
        asha.call('PUT', '/me', { displayName: odd, pushToken: odd }),
        asha.call('DELETE', `/scans/${inPath}`),
        asha.call('GET', `/scans?cursor=1.${inPath}`),
        visit.exchange(odd, { redirectUri: odd }),
      ]);
      for (const [at, { status }] of answers.entries()) assert.ok(status < 500, `${odd}, ${at}`);
    }
  });
});
