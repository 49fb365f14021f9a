import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Thread } from '../net/pool.ts';
import { workerSource } from '../net/worker-source.ts';

/** A thread that keeps the process alive only while it works. */
export function nodeThread(): Thread {
  const worker = new Worker(workerSource('require("node:worker_threads").parentPort'), { eval: true, execArgv: [] });
  let failure: unknown;
  worker.on('error', (error) => {
    failure = error;
  });
  worker.unref();
  return {
    send: (message) => worker.postMessage(message),
    async answer() {
      if (failure) throw failure;
      worker.ref();
      const [output] = await once(worker, 'message');
      worker.unref();
      return output;
    },
    stop: () => void worker.terminate(),
  };
}
