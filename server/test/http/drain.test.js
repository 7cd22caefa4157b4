import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { startServer } from '../support/server.js';
import { heldAnalyser } from '../support/stand-in-analyser.js';

test('closing finishes the checks under way and turns new ones away', async (t) => {
  const { analyser, reached, release } = heldAnalyser();
  const server = await startServer(t, { analyser });
  const asha = await server.signIn();
  const checking = asha.check('example.org');
  await reached;

  const closing = server.app.close();
  const { status, body, headers } = await server.guest.call('GET', '/health');
  assert.deepEqual([status, body.error, headers.get('retry-after')], [503, 'shutting-down', '2']);
  release();
  assert.equal((await checking).body.target, 'https://example.org/');
  await closing;
});

test('closing does not wait for a connection that says nothing', async (t) => {
  const { app, url } = await startServer(t);
  const silent = connect(new URL(url).port, '127.0.0.1').resume();
  await once(app.server, 'connection');
  await Promise.all([app.close(), once(silent, 'close')]);
  assert.equal(app.server.listening, false);
});
