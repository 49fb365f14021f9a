import type { Thread } from '../net/pool.ts';

export function webThread(scriptUrl: string): Thread {
  const worker = new Worker(scriptUrl);
  let failure: Error | undefined;
  let fail: ((error: Error) => void) | undefined;
  worker.onerror = (event) => {
    failure = new Error(event.message ?? 'A thread did not start');
    fail?.(failure);
  };
  return {
    send: (message) => worker.postMessage(message),
    answer: () =>
      new Promise((resolve, reject) => {
        if (failure) reject(failure);
        fail = reject;
        worker.onmessage = ({ data }) => resolve(data);
      }),
    stop: () => worker.terminate(),
  };
}
