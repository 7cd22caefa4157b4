import { on } from 'node:events';
import { availableParallelism } from 'node:os';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { importCompiled } from './compiled.js';

// Threads that take batches of a long offline list off the main one. This file is also their code.

// Each holds its own copy of the models, and spends a second of processor time on warming up.
const MOST_HELPERS = 2;
// One to work on, and one for when that is done while the main thread is busy.
const BATCHES_EACH = 2;

function startHelper(options) {
  const worker = new Worker(new URL(import.meta.url), {
    workerData: options,
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
  });
  const waiting = [];
  let isReady = false;
  worker.once('message', () => {
    isReady = true;
    worker.on('message', (checked) => waiting.shift().resolve(checked));
  });
  worker.on('error', (error) => {
    isReady = false;
    for (const { reject } of waiting) reject(error);
  });
  return {
    hasRoom: () => isReady && waiting.length < BATCHES_EACH,
    check(inputs) {
      worker.postMessage(inputs);
      return new Promise((resolve, reject) => waiting.push({ resolve, reject }));
    },
    stop: () => worker.terminate(),
  };
}

/** `take(inputs)` resolves as checkBatch does, or is undefined while no helper has room. */
export function startHelpers(options) {
  const count = Math.min(MOST_HELPERS, Math.floor(availableParallelism() / 2));
  const helpers = Array.from({ length: count }, () => startHelper(options));
  return {
    take: (inputs) => helpers.find((helper) => helper.hasRoom())?.check(inputs),
    stop: () => Promise.all(helpers.map((helper) => helper.stop())),
  };
}

async function help() {
  const { checkOffline } = await importCompiled(new URL('check.js', import.meta.url));
  parentPort.postMessage('ready');
  for await (const [inputs] of on(parentPort, 'message')) {
    parentPort.postMessage(await checkOffline(inputs, workerData));
  }
}

if (!isMainThread) help();
