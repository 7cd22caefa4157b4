import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeOnBothDatabases } from '../support/databases.js';
import { startServer } from '../support/server.js';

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
