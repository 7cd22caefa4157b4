import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from '../install.js';

// The engine's own files, and the words by which it recognises things in each language.
const DECIDES_SCORES = /^(?:engine\/(?!test\/|rules-version)|locales\/\w+\/cues\/).*\.js$/;

/** A digest of everything that can change a score. */
export function rulesVersionModule() {
  const files = ['engine', 'locales']
    .flatMap((folder) =>
      readdirSync(path.join(ROOT, folder), { recursive: true }).map((name) => `${folder}/${name}`),
    )
    .map((file) => file.replaceAll('\\', '/'))
    .filter((file) => DECIDES_SCORES.test(file))
    .sort();
  const hash = createHash('sha256');
  for (const file of files) {
    hash.update(readFileSync(path.join(ROOT, file), 'utf8').replaceAll('\r', ''));
  }
  return `// Made by npm run generate.\nexport const RULES_VERSION = '${hash.digest('hex').slice(0, 8)}';\n`;
}
