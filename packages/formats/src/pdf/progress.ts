/** For work that can take a while. */
export interface Watching {
  readonly onProgress?: (done: number, total: number) => void;
  /** Cancels the work, which then rejects with an error named "AbortError". */
  readonly signal?: AbortSignal;
}

/** Reports progress and lets the screen draw, so that a tap on Cancel is heard. */
export async function breathe({ onProgress, signal }: Watching, done: number, total: number): Promise<void> {
  onProgress?.(done, total);
  await new Promise((resolve) => setTimeout(resolve));
  // React Native's signals have neither throwIfAborted nor a reason.
  if (signal?.aborted) throw Object.assign(new Error('The work was cancelled.'), { name: 'AbortError' });
}
