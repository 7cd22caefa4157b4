// Runs engine code on a real Hermes VM, prepared as Metro would prepare it for a phone.

import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const ROOT = fileURLToPath(new URL('../../../', import.meta.url));
const requireFromApp = createRequire(join(ROOT, 'mobile/package.json'));
const BINARIES = join(
  dirname(createRequire(import.meta.url).resolve('hermes-engine-cli/package.json')),
  { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform],
);

async function bundle(source) {
  const { outputFiles } = await build({
    stdin: { contents: source, resolveDir: ROOT },
    inject: [fileURLToPath(new URL('hermes-globals.js', import.meta.url))],
    alias: {
      '@engine': './engine/index.js',
      '@engine/judge': './engine/judge.js',
      '@': './mobile/src',
    },
    absWorkingDir: ROOT,
    bundle: true,
    format: 'iife',
    charset: 'utf8',
    write: false,
  });
  const { code } = await requireFromApp('@babel/core').transformAsync(outputFiles[0].text, {
    presets: [[requireFromApp('@react-native/babel-preset'), { enableBabelRuntime: false }]],
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    compact: true,
  });
  return code;
}

/**
 * Compiles `source`, an ES module whose imports start from the project's root, to bytecode and
 * runs it `runs` times, each in a new VM. The module reports with `print(JSON.stringify(…))`.
 * Gives each run's report and the size of the bytecode.
 */
export async function runOnHermes(source, { runs = 1 } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  const [script, bytecode] = [join(folder, 'bundle.js'), join(folder, 'bundle.hbc')];
  const run = (tool, ...args) =>
    execFileSync(join(BINARIES, tool), args, { encoding: 'utf8', maxBuffer: 2 ** 26 });
  try {
    writeFileSync(script, await bundle(source));
    run('hermesc', '-O', '-w', '-emit-binary', '-out', bytecode, script);
    return {
      reports: Array.from({ length: runs }, () => JSON.parse(run('hermes', bytecode))),
      bytecodeBytes: statSync(bytecode).size,
    };
  } finally {
    rmSync(folder, { recursive: true });
  }
}
