import { readFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { ROOT } from '../install.js';

const ENTRY = 'mobile/src/features/browser/page-script/injected/main.js';

// No engine file does anything on import, so those that the script does not call can be left out.
const onlyWhatIsCalled = {
  name: 'only-what-is-called',
  setup(bundler) {
    bundler.onResolve({ filter: /^@engine$/ }, () => ({
      path: path.join(ROOT, 'engine/index.js'),
      sideEffects: false,
    }));
    bundler.onResolve({ filter: /\.js$/ }, ({ path: file, resolveDir, kind }) =>
      kind === 'import-statement' && file.startsWith('.')
        ? { path: path.join(resolveDir, file), sideEffects: false }
        : null,
    );
  },
};

/** The secure browser's page script as one string. `read` gives the text of each source file. */
export async function bundlePageScript(read = (file) => readFileSync(file, 'utf8')) {
  const sources = {
    name: 'sources',
    setup: (bundler) =>
      bundler.onLoad({ filter: /\.js$/ }, ({ path: file }) => ({ contents: read(file) })),
  };
  const { outputFiles } = await build({
    entryPoints: [ENTRY],
    absWorkingDir: ROOT,
    plugins: [onlyWhatIsCalled, sources],
    bundle: true,
    format: 'iife',
    target: ['chrome90', 'safari16.4'],
    minify: true,
    charset: 'utf8',
    write: false,
  });
  // iOS complains of a script whose last value it cannot pass to the app.
  return `${outputFiles[0].text}true;`;
}

export async function pageScriptModule(read) {
  const script = JSON.stringify(await bundlePageScript(read));
  return `// Made by npm run generate.\nexport const PAGE_SCRIPT = ${script};\n`;
}
