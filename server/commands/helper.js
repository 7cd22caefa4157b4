import { on } from 'node:events';
import { isMainThread, receiveMessageOnPort, Worker, workerData } from 'node:worker_threads';
import { importCompiled } from './compiled.js';

// A thread that takes batches of a long offline list off the main one. This file is also its code.

// Enough that it has work for as long as the main thread is busy with a batch of its own.
const MOST_BATCHES = 3;

/** `take(inputs)` resolves as checkBatch does, or is undefined while the helper has no room. */
export function startHelper(options) {
  const { port1: port, port2: helpersPort } = new MessageChannel();
  const worker = new Worker(new URL(import.meta.url), {
    workerData: { options, port: helpersPort },
    transferList: [helpersPort],
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 256 },
  });
  const waiting = [];
  let isReady = false;

  function hear(message) {
    if (message === 'ready') isReady = true;
    else waiting.shift().resolve(message);
  }

  port.on('message', hear);
  worker.on('error', (error) => {
    isReady = false;
    for (const { reject } of waiting) reject(error);
  });
  return {
    take(inputs) {
      // While a pipe keeps the main thread fed, its event loop does not turn to deliver these.
      for (let got; (got = receiveMessageOnPort(port));) hear(got.message);
      if (!isReady || waiting.length >= MOST_BATCHES) return undefined;
      port.postMessage(inputs);
      return new Promise((resolve, reject) => waiting.push({ resolve, reject }));
    },
    stop: () => worker.terminate(),
  };
}

async function help({ options, port }) {
  const { checkOffline } = await importCompiled(new URL('check.js', import.meta.url));
  port.postMessage('ready');
  for await (const [inputs] of on(port, 'message')) {
    port.postMessage(await checkOffline(inputs, options));
  }
}

if (!isMainThread) help(workerData);
