import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { parseAddress } from '../engine/address/parse-address.js';
import { createKnownNames } from '../engine/model/known-names.js';
import { createScorer } from '../engine/model/scorer.js';
import { buildKnownNames } from './build-known-names.js';
import { readPopularHosts, readRows } from './data-folder.js';
import { trainModel } from './train-model.js';

const MODEL_FOLDER = fileURLToPath(new URL('../engine/model', import.meta.url));
const BANNER = '// Written by `npm run train`. Do not edit.';

function versionOf(...tables) {
  return `2-${createHash('sha256').update(JSON.stringify(tables)).digest('hex').slice(0, 8)}`;
}

async function train(folder, { out, without }) {
  const save = (file, table) =>
    writeFileSync(join(out, file), `${BANNER}\nexport default ${JSON.stringify(table)};\n`);
  const rows = readRows(folder, 'train');
  const kept = rows.filter(({ source }) => !without?.includes(source));
  const missing = without?.find((name) => !rows.some(({ source }) => source === name));
  if (missing) throw new Error(`No training row has the source "${missing}"`);

  const popular = readPopularHosts(folder)
    .map(({ host, rank }) => ({ address: parseAddress(`https://${host}/`), rank }))
    .filter(({ address }) => address !== null);
  const names = buildKnownNames(folder, popular);
  const knownNames = createKnownNames(names);
  const { model, heldOut } = trainModel(kept, popular, knownNames);
  if (!without) save('names.generated.js', names);

  // These load the engine, whose rules must read the names that were just saved.
  const { capPerSite, fitThresholds, withVerdicts } = await import('./calibrate.js');
  const { figuresOf, printFigures } = await import('./figures.js');
  const marginFor = createScorer(model, knownNames);
  const sample = capPerSite(heldOut);
  const thresholds = fitThresholds(sample, marginFor);
  const report = (title, some) =>
    printFigures(title, figuresOf(withVerdicts(some, marginFor, thresholds)));
  report('Held-out sites of train/', sample);

  if (without) {
    const dev = readRows(folder, 'dev').filter(({ url }) => parseAddress(url) !== null);
    for (const name of without) {
      report(
        `dev/ rows of ${name}, left out`,
        dev.filter(({ source }) => source === name),
      );
    }
    return;
  }
  const version = versionOf(names, model, thresholds);
  save('weights.generated.js', { version, thresholds, ...model });
  console.log(`\nSaved model ${version}`);
}

await program
  .description('Trains the link model and fixes its thresholds, from train/ and lists/.')
  .argument('<folder>', 'the data folder')
  .option('--out <folder>', 'where to save the model', MODEL_FOLDER)
  .option('--without <source...>', 'save nothing: leave sources out and report on their dev/ rows')
  .action((folder, options) =>
    train(folder, options).catch(({ message }) => program.error(message)),
  )
  .parseAsync();
