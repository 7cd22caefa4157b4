import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { program } from 'commander';
import { exampleOf, readCaptures } from './examples.js';
import { trainPageModel } from './train-page-model.js';

const MODEL_FILE = fileURLToPath(
  new URL('../../engine/page/weights.generated.js', import.meta.url),
);
const BANNER = '// Written by `npm run train:pages`. Do not edit.';

async function train(folder, { out }) {
  const model = trainPageModel(readCaptures(folder, 'train').map(exampleOf));
  writeFileSync(out, `${BANNER}\nexport default ${JSON.stringify(model)};\n`);
  console.log(`Saved ${model.weights.length} weights, with`, model.calibration);
}

await program
  .description('Trains the page model and fixes its thresholds, from pages/train/.')
  .argument('<folder>', 'the data folder')
  .option('--out <file>', 'where to save the model', MODEL_FILE)
  .action((folder, options) =>
    train(folder, options).catch(({ message }) => program.error(message)),
  )
  .parseAsync();
