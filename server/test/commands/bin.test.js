import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCommand, startServeCommand } from '../support/command.js';

test('a mistake is one plain message and a failing exit code', async () => {
  const announce = ['announce', '--title', 'News', '--body'];
  for (const [args, env, expectedCode, message] of [
    [['token', 'abc@@x'], {}, 2, /one email address/],
    [[...announce, ' '], {}, 2, /--body must have from 1 to 2000/],
    [[...announce, 'Read it', '--url', 'javascript:alert(1)'], {}, 2, /--url must be a web link/],
    [['serve', '--port', 'http'], {}, 2, /--port must be a whole number/],
    [['serve'], { CHECKS_PER_MINUTE: 'lots' }, 1, /CHECKS_PER_MINUTE must be/],
    [['blocklist', 'import', 'missing.txt'], {}, 1, /no such file/],
  ]) {
    const { exitCode, stdout, stderr } = await runCommand(args, { env });
    assert.deepEqual([exitCode, stdout, stderr.split('\n').length], [expectedCode, '', 2], stderr);
    assert.match(stderr, message);
  }
});

test('serve says when its port is taken', async (t) => {
  const { port } = new URL((await startServeCommand(t)).url);
  const { exitCode, stderr } = await runCommand(['serve', '--port', port]);
  assert.deepEqual(
    [exitCode, stderr],
    [1, `error: Port ${port} is in use. Choose another with --port.\n`],
  );
});
