import { execFile, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './free-port.js';
import { outputMatching } from './output.js';

const DEBIAN_HOME = '/usr/lib/postgresql';

// Nothing here outlives the run, and every test file may share the one cluster.
const QUICK_SETTINGS = ['-F', '-N', '300', '-c', 'autovacuum=off', '-c', 'jit=off'];

function findBinaries() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort((a, b) => b - a) : [];
  const folders = [
    ...versions.map((version) => join(DEBIAN_HOME, version, 'bin')),
    ...process.env.PATH.split(delimiter),
  ];
  const folder = folders.find((candidate) => existsSync(join(candidate, 'initdb')));
  if (folder) return folder;
  throw new Error(
    'These tests need PostgreSQL. Install it (apt install postgresql, or put initdb on PATH), ' +
      'or set TEST_DATABASE_URL to a server on which they may create databases.',
  );
}

// PostgreSQL refuses to run as root.
function owner() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

async function startCluster() {
  const binaries = findBinaries();
  const folder = mkdtempSync(join(tmpdir(), 'url-safety-postgres-'));
  const options = { ...owner(), cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
  if (options.uid) chownSync(folder, options.uid, options.gid);
  const layout = ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'];
  await promisify(execFile)(join(binaries, 'initdb'), layout, options);

  const port = await freePort();
  const flags = ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', '', ...QUICK_SETTINGS];
  const server = spawn(join(binaries, 'postgres'), flags, options);
  const halt = () => server.kill('SIGQUIT');
  process.once('exit', halt);
  await outputMatching(server, server.stderr, /ready to accept connections/);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async stop() {
      halt();
      await once(server, 'exit');
      rmSync(folder, { recursive: true });
    },
  };
}

/** A throw-away cluster, or the server at TEST_DATABASE_URL, that hands out empty databases. */
export async function startPostgres() {
  const givenUrl = process.env.TEST_DATABASE_URL;
  const cluster = givenUrl ? undefined : await startCluster();
  const adminUrl = givenUrl ?? cluster.url;
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  const names = [];

  return {
    url: adminUrl,
    async createDatabase() {
      const name = `url_safety_test_${randomUUID().replaceAll('-', '')}`;
      await admin.query(`create database ${name}`);
      names.push(name);
      return Object.assign(new URL(adminUrl), { pathname: name }).href;
    },
    async stop() {
      if (!cluster) for (const name of names) await admin.query(`drop database ${name} (force)`);
      await admin.end();
      await cluster?.stop();
    },
  };
}
