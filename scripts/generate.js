// Writes the files that are made from other source files. With --check, fails if one is out of date.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { fieldCuesModule } from './generate/field-cues.js';
import { pageScriptModule } from './generate/page-script.js';
import { rulesVersionModule } from './generate/rules-version.js';
import { ROOT } from './install.js';

const GENERATED = {
  'locales/field-cues.generated.js': fieldCuesModule,
  'engine/rules-version.generated.js': rulesVersionModule,
  'mobile/src/features/browser/page-script/page-script.generated.js': pageScriptModule,
};

for (const [name, generate] of Object.entries(GENERATED)) {
  const file = path.join(ROOT, name);
  const text = await generate();
  if (existsSync(file) && readFileSync(file, 'utf8').replaceAll('\r', '') === text) continue;
  if (process.argv.includes('--check')) {
    console.error(`${name} is out of date. Run npm run generate.`);
    process.exitCode = 1;
  } else {
    writeFileSync(file, text);
  }
}
