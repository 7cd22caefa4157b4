import {
  accessSync,
  constants,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { homedir } from 'node:os';
import { basename, join, relative, resolve } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { deserialize, serialize } from 'node:v8';
import { Script } from 'node:vm';
import { isMainThread, threadId } from 'node:worker_threads';

// Node needs a quarter of a second to find, read and compile the engine's two hundred modules. So
// they are joined into one script on first use, which is kept with V8's bytecode until one changes.

const ROOT = resolve(import.meta.dirname, '../..');
// These read files that lie beside them, or must be the same copy as the one that those use.
const LEFT_OUT = /(?:^kysely|\/(?:with-database|helper)\.js)$/;
const MODEL = /(?:weights|names)\.generated\.js$/;

function attempt(work) {
  try {
    return work();
  } catch {
    return undefined;
  }
}

/** Never a shared folder such as /tmp, where someone else could put code for us to run. */
function cacheFolder() {
  const candidates = [
    () => join(ROOT, '.cache'),
    () => join(homedir(), '.cache', 'url-safety-checker'),
  ];
  for (const candidate of candidates) {
    const folder = attempt(() => {
      mkdirSync(candidate(), { recursive: true });
      accessSync(candidate(), constants.W_OK);
      return candidate();
    });
    if (folder) return folder;
  }
  return undefined;
}

/** Changes when any of the files is edited, replaced or moved. */
function stampOf(files) {
  const stats = files.map((file) => attempt(() => statSync(join(ROOT, file))) ?? {});
  return [ROOT, ...stats.map(({ size, mtimeMs, ino }) => `${size} ${mtimeMs} ${ino}`)].join();
}

function leaveOut({ onResolve }) {
  onResolve({ filter: LEFT_OUT }, ({ path, resolveDir }) => ({
    external: true,
    path: path.startsWith('.') ? join(resolveDir, path) : fileURLToPath(import.meta.resolve(path)),
  }));
}

/** As source, a model's megabytes would be kept twice: in the script and in its bytecode. */
const takeModelsInto =
  (models) =>
  ({ onLoad }) =>
    onLoad({ filter: MODEL }, async ({ path }) => {
      const count = models.push((await import(pathToFileURL(path))).default);
      return { contents: `export default keptModels[${count - 1}]` };
    });

async function bundle(entry) {
  const { build } = await import('esbuild');
  const models = [];
  const { outputFiles, metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    bundle: true,
    platform: 'node',
    supported: { 'dynamic-import': false },
    plugins: [
      { name: 'leave-out', setup: leaveOut },
      { name: 'models', setup: takeModelsInto(models) },
    ],
    banner: { js: '(function (module, require, keptModels) { "use strict";' },
    footer: { js: '})' },
    metafile: true,
    write: false,
    logLevel: 'silent',
  });
  const files = [...Object.keys(metafile.inputs), relative(ROOT, import.meta.filename)];
  return { files, stamp: stampOf(files), code: outputFiles[0].text, models };
}

function keep(cacheFile, compiled) {
  const draft = `${cacheFile}.${process.pid}-${threadId}`;
  attempt(() => {
    writeFileSync(draft, serialize(compiled));
    renameSync(draft, cacheFile);
  });
  rmSync(draft, { force: true });
  return compiled;
}

async function currentBundle(entry, cacheFile) {
  const kept = attempt(() => deserialize(readFileSync(cacheFile)));
  const isCurrent = kept?.files && kept.stamp === stampOf(kept.files);
  return isCurrent ? kept : keep(cacheFile, await bundle(entry));
}

/** Gives what `import(url)` would, only sooner. Where nothing can be kept, it does just that. */
export async function importCompiled(url, folder = cacheFolder()) {
  if (!folder || !process.features.require_module) return import(url);
  const entry = fileURLToPath(url);
  const cacheFile = join(folder, `${basename(entry)}.compiled`);
  const compiled = await currentBundle(entry, cacheFile).catch(() => undefined);
  if (!compiled) return import(url);

  const script = new Script(compiled.code, { filename: cacheFile, cachedData: compiled.bytecode });
  if (script.cachedDataRejected !== false && isMainThread) {
    // At the end, when the bytecode of every function that ran is there to keep.
    process.once('exit', () =>
      keep(cacheFile, { ...compiled, bytecode: script.createCachedData() }),
    );
  }
  const module = {};
  script.runInThisContext()(module, createRequire(url), compiled.models);
  return module.exports;
}
