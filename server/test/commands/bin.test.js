import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { runCommand } from '../support/command.js';
import { scratchFolder } from '../support/databases.js';

test('a mistake is one plain message and a failing exit code', async () => {
  const announce = ['announce', '--title', 'News', '--body'];
  for (const [args, env, expectedCode, message] of [
    [['token', 'abc@@x'], {}, 2, /one email address/],
    [[...announce, ' '], {}, 2, /--body must have from 1 to 2000/],
    [[...announce, 'Read it', '--url', 'javascript:alert(1)'], {}, 2, /--url must be a web link/],
    [['serve', '--port', 'http'], {}, 2, /--port must be a whole number/],
    [['serve'], { CHECKS_PER_MINUTE: 'lots' }, 1, /CHECKS_PER_MINUTE must be/],
  ]) {
    const { exitCode, stdout, stderr } = await runCommand(args, { env });
    assert.deepEqual([exitCode, stdout, stderr.split('\n').length], [expectedCode, '', 2], stderr);
    assert.match(stderr, message);
  }
});

test('announce and blocklist refuse a folder in which no server keeps its data', async () => {
  const cwd = scratchFolder();
  writeFileSync(join(cwd, 'list.txt'), 'bad.example');
  for (const [args, location] of [
    [['announce', '--title', 'News', '--body', 'Read it'], { dataDir: cwd }],
    [['blocklist', 'import', 'list.txt'], {}],
  ]) {
    const { exitCode, stdout, stderr } = await runCommand(args, { cwd, location });
    assert.deepEqual([exitCode, stdout], [1, '']);
    assert.match(stderr, /No server has a database in .*DATA_DIR/);
  }
  assert.deepEqual(readdirSync(cwd), ['list.txt']);
});

test('serve says when its port is taken', async (t) => {
  const other = createServer().listen(0, '127.0.0.1');
  t.after(() => other.close());
  await once(other, 'listening');
  const port = String(other.address().port);
  const { exitCode, stderr } = await runCommand(['serve', '--port', port]);
  assert.deepEqual(
    [exitCode, stderr],
    [1, `error: Port ${port} is in use. Choose another with --port.\n`],
  );
});
