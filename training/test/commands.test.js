import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { parseAddress } from '../../engine/address/parse-address.js';
import { createKnownNames } from '../../engine/model/known-names.js';
import { createScorer, scoreFor } from '../../engine/model/scorer.js';
import { verdictFor } from '../../engine/verdict.js';
import { inventDataFolder } from './support/invented-data.js';

const HONEST = ['https://www.wikipedia.org/'];
const SCAMS = ['https://sbi-pan-link.top/update'];

function run(command, ...args) {
  const script = fileURLToPath(new URL(`../${command}.js`, import.meta.url));
  return spawnSync(process.execPath, [script, ...args], { encoding: 'utf8' });
}

function trainInto(folder) {
  const { status, stderr } = run('train', folder, '--out', folder);
  assert.equal(status, 0, stderr);
  return ['names', 'weights'].map((name) => readFileSync(join(folder, `${name}.generated.js`)));
}

test('training gives a working model, and the same bytes whatever dev/ holds', async (t) => {
  const files = trainInto(inventDataFolder(t, { benign: HONEST }));
  const again = trainInto(inventDataFolder(t, { phishing: SCAMS }));
  assert.ok(files.every((bytes, at) => bytes.equals(again[at])));

  const [{ default: names }, { default: model }] = await Promise.all(
    files.map((bytes) => import(`data:text/javascript;base64,${bytes.toString('base64')}`)),
  );
  const knownNames = createKnownNames(names);
  const hosts = ['top.org', 'end.org', 'news.samachar.in', 'samachar.in'];
  assert.deepEqual(hosts.map(knownNames.popularityOf), [1000, 500000, 5000, 0]);
  const marginFor = createScorer(model, knownNames);
  const verdictOf = (url) => verdictFor(scoreFor(marginFor(parseAddress(url)), model.thresholds));
  assert.equal(verdictOf('https://molukave-zq7.top/xj.php'), 'risky');
  assert.notEqual(verdictOf('https://molukave.org/notes/tagudemo'), 'risky');
});

test('leaving a source out reports on it and saves nothing', (t) => {
  const folder = inventDataFolder(t, { phishing: SCAMS });
  const { stdout } = run('train', folder, '--out', folder, '--without', 'phishing-0');
  assert.match(stdout, /phishing-0, left out\n +Phishing called Risky +100.00% +1 of 1/);
  assert.equal(existsSync(join(folder, 'weights.generated.js')), false);
  assert.match(run('train', folder, '--without', 'typo').stderr, /No training row .* "typo"/);
});

test('evaluation fails only when a required figure is missed', (t) => {
  const met = run('evaluate', inventDataFolder(t, { benign: HONEST, phishing: SCAMS }));
  assert.equal(met.status, 0, met.stdout + met.stderr);
  const missed = run('evaluate', inventDataFolder(t, { benign: HONEST, phishing: HONEST }));
  assert.equal(missed.status, 1);
  assert.match(missed.stdout, /Phishing called Safe +100.00% +1 of 1 +MISSES/);
});

test('a folder without the data is named', () => {
  const { status, stderr } = run('evaluate', 'no-such-folder');
  assert.equal(status, 1);
  assert.match(stderr, /has no no-such-folder/);
});
