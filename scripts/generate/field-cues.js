import * as locales from '../../locales/index.js';

/** The words for secret fields alone, so that the page script need not carry every text. */
export function fieldCuesModule() {
  const languages = Object.keys(locales);
  const imports = languages.map((code) => `import ${code} from './${code}/cues/fields.js';\n`);
  return `// Made by npm run generate.\n${imports.join('')}\nexport default [${languages.join(', ')}];\n`;
}
