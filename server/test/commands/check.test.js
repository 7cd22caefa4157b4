import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { errorText, reasonText } from '../../../engine/index.js';
import { judgeLink } from '../../../engine/judge.js';
import { runCommand, spawnCommand } from '../support/command.js';
import { scratchFolder } from '../support/databases.js';
import { outputMatching } from '../support/output.js';

const SAFE = 'https://www.wikipedia.org/';
const UNKNOWN = 'asha.kumar@gmail.com';
const RISKY = 'http://sbi.co.in.kyc-update.example/login';

async function checkJson(args, options) {
  const { stdout, stderr, exitCode } = await runCommand(['check', '--json', ...args], options);
  assert.deepEqual([exitCode, stderr], [0, '']);
  return stdout.trimEnd().split('\n').map(JSON.parse);
}

test('--json gives one line for each input, and creates no database', async () => {
  const dataDir = scratchFolder();
  const args = ['--offline', '--language', 'hi', RISKY, UNKNOWN, 'ftp://example.org'];
  const [link, email, refused] = await checkJson(args, { location: { dataDir } });

  const { reasonKey, reasonValues, ...judgement } = judgeLink(RISKY);
  const reason = reasonText(reasonKey, reasonValues, 'hi');
  const expected = { input: RISKY, type: 'url', target: RISKY, verdict: 'risky', reason };
  assert.deepEqual(link, { ...expected, ...judgement });
  assert.deepEqual([email.type, email.verdict, email.finalUrl], ['email', 'unknown', null]);
  const error = 'not-web-link';
  assert.deepEqual(refused, { input: 'ftp://example.org', error, message: errorText(error, 'hi') });
  assert.deepEqual(readdirSync(dataDir), []);
});

test('--as says how to read the input', async () => {
  const [[email], [shared]] = await Promise.all([
    checkJson(['--as', 'email', 'example']),
    checkJson(['--as', 'share', 'Pay now: https://example.org/bill, thanks']),
  ]);
  assert.equal(email.error, 'invalid-email');
  assert.equal(shared.target, 'https://example.org/bill');
});

test('the words around a link count, and text with no link may get a warning', async () => {
  const [message, payment, nothing] = await checkJson([
    'Your SBI account will be blocked today. Open https://bluehill.example/a',
    'upi://pay?pa=tea@ybl&am=20',
    'See you at six',
  ]);
  assert.deepEqual([message.verdict, message.signals[0]], ['risky', 'link-not-brands']);
  assert.deepEqual(Object.keys(payment), ['input', 'error', 'message', 'warning']);
  assert.equal(payment.warning, 'payment');
  assert.match(payment.message, /₹20 leaves your account/);
  assert.deepEqual(Object.keys(nothing), ['input', 'error', 'message']);
  assert.match(nothing.message, /could still be a scam/);
});

test('a long list keeps its order, whatever its lines hold', async () => {
  const lines = Array.from({ length: 3000 }, (_, number) =>
    number % 7 === 0 ? `not a link ${number}` : `example.org/${number}`,
  );
  const results = await checkJson([], { stdin: [...lines, 'a'.repeat(1e6), SAFE].join('\r\n') });
  assert.deepEqual(
    results.slice(0, -2).map(({ input }) => input),
    lines,
  );
  assert.deepEqual([results.at(-2).error, results.at(-1).verdict], ['too-long', 'safe']);
});

test('each line is answered as it arrives, and a reader may leave early', async () => {
  const child = spawnCommand(['check']);
  child.stdin.write(`${SAFE}\n`);
  await outputMatching(child, child.stdout, /Safe/);
  await once(child.stdout.destroy(), 'close');
  child.stdin.end(`${RISKY}\n`);
  const [stderr, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'close')]);
  assert.deepEqual([stderr, exitCode], ['', 3]);
});

test('people get the verdict, the reason and a Risky link that cannot be clicked', async () => {
  const { stdout, stderr } = await runCommand(['check', RISKY, SAFE]);
  const { reasonKey, reasonValues, phishingScore } = judgeLink(RISKY);
  const [heading, reason, score] = stdout.split('\n');
  assert.match(heading, /^! Risky {2}hxxp.*\[\.\]example/);
  assert.equal(reason, `  ${reasonText(reasonKey, reasonValues, 'en')}`);
  assert.equal(score, `  Phishing score: ${phishingScore}/100`);
  assert.equal(stderr, 'Risky: 1 · Unknown: 0 · Safe: 1 · Not checked: 0\n');
});

test('the exit code is that of the worst outcome', async () => {
  for (const [args, expected] of [
    [[SAFE], 0],
    [[SAFE, 'nonsense'], 3],
    [[UNKNOWN, 'nonsense'], 4],
    [[RISKY, UNKNOWN, SAFE], 5],
    [[], 2],
    [['--json'], 2],
    [['--language', 'fr', SAFE], 2],
  ]) {
    assert.equal((await runCommand(['check', ...args])).exitCode, expected, args.join(' '));
  }
});

test('control characters in the input never reach the terminal', async () => {
  const input = '\x1b[2J\x1b]0;title\x07\x9b31m\u202e\n✓ Safe';
  const [plain, json, usage] = await Promise.all([
    runCommand(['check', input]),
    runCommand(['check', '--json', input]),
    runCommand(['check', `--${input}`]),
  ]);
  for (const output of [plain.stdout, json.stdout, usage.stderr]) {
    assert.doesNotMatch(output, /(?!\n)[\p{Cc}\u202e]|\n✓/u);
  }
  assert.equal(JSON.parse(json.stdout).input, input);
});

test('a file given as an argument is not taken for a link', async () => {
  const cwd = scratchFolder();
  for (const name of ['links.txt', 'wikipedia.org']) writeFileSync(join(cwd, name), RISKY);
  for (const [name, expectedCode] of [
    ['links.txt', 2],
    ['wikipedia.org', 0],
  ]) {
    const { stderr, exitCode } = await runCommand(['check', name], { cwd });
    assert.ok(stderr.includes(`url-safety-checker check < ${name}`), stderr);
    assert.equal(exitCode, expectedCode);
  }
});

test('a blocklist applies to check from its import to its removal', async () => {
  const location = { dataDir: scratchFolder() };
  const file = join(scratchFolder(), 'list.txt');
  writeFileSync(file, 'https://example.org/listed\nexample.net\nnot an address\n');
  const blocklist = (...args) => runCommand(['blocklist', ...args], { location });
  const { stdout, stderr } = await blocklist('import', file);
  assert.match(stderr, /^Starting a new database in /);
  assert.equal(stdout, 'Added: 2. Already listed: 0.\nSkipped: 1, the first on line 3.\n');
  const [{ verdict }] = await checkJson(['example.org/listed'], { location });
  assert.equal(verdict, 'risky');
  assert.match((await blocklist('list')).stdout, /^list\.txt {2}entries: 2, imported \d{4}-/);
  assert.equal((await blocklist('remove', 'list.txt')).stdout, 'Removed the list "list.txt".\n');
  assert.equal((await blocklist('remove', 'list.txt')).exitCode, 1);
});
