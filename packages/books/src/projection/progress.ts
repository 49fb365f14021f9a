/** Told how much of a long write is done. Throwing from it undoes the write. */
export type OnProgress = (done: number, total: number) => void;

/** One half of a job in two equal passes. */
export function half(onProgress: OnProgress | undefined, which: 'first' | 'second'): OnProgress | undefined {
  return onProgress && ((done, total) => onProgress(Math.ceil((which === 'first' ? done : total + done) / 2), total));
}
