import { on } from 'node:events';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { importCompiled } from './compiled.js';

// A thread that takes batches of a long offline list off the main one. This file is also its code.
// A second one made lists slower on four cores, as each keeps another core busy with compiling.

// Enough that it has work for as long as the main thread is busy with a batch of its own.
const MOST_BATCHES = 3;

/** `take(inputs)` resolves as checkBatch does, or is undefined while the helper has no room. */
export function startHelper(options) {
  const worker = new Worker(new URL(import.meta.url), {
    workerData: options,
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 256 },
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
    take(inputs) {
      if (!isReady || waiting.length >= MOST_BATCHES) return undefined;
      worker.postMessage(inputs);
      return new Promise((resolve, reject) => waiting.push({ resolve, reject }));
    },
    stop: () => worker.terminate(),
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
