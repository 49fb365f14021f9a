import type { Program } from './program.ts';
import type { WorkerMessage } from './worker-source.ts';

export interface Thread {
  send(message: WorkerMessage): void;
  /** The next message from the thread. Rejects if the thread fails. */
  answer(): Promise<Float32Array>;
  stop(): void;
}

export interface Pool {
  run(program: Program, input: Float32Array): Promise<Float32Array>;
  close(): void;
}

/** Each thread has its own copy of the weights, so they need no shared memory, which a phone's web view lacks. */
export function createPool(threads: readonly Thread[], code: Uint8Array<ArrayBuffer>, weights: Float32Array): Pool {
  for (const thread of threads) thread.send({ code, weights });
  const busy = new Set<Thread>();
  const waiting: ((thread: Thread) => void)[] = [];

  // Always the first that is free, so that only one thread's memory grows to hold a whole page.
  async function take(): Promise<Thread> {
    const free = threads.find((thread) => !busy.has(thread));
    if (!free) return new Promise((resolve) => waiting.push(resolve));
    busy.add(free);
    return free;
  }

  return {
    async run(program, input) {
      const thread = await take();
      try {
        thread.send({ program, input });
        return await thread.answer();
      } finally {
        const next = waiting.shift();
        if (next) next(thread);
        else busy.delete(thread);
      }
    },
    close() {
      for (const thread of threads) thread.stop();
    },
  };
}
