import type { Pause, Stage } from '@bookkeeping/workflows/sie/choices';
import { useEffect, useRef, useState } from 'react';

export interface Pace {
  /** Absent while nothing runs. */
  readonly progress?: { readonly stage: Stage; readonly share: number };
  /** Runs long work with its progress shown. Cancelled work ends quietly. */
  run(first: Stage, work: (pause: Pause) => Promise<void>): Promise<void>;
  cancel(): void;
}

export const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

export function usePace(): Pace {
  const [progress, setProgress] = useState<Pace['progress']>();
  const cancelled = useRef(false);
  const cancel = useRef(() => {
    cancelled.current = true;
  }).current;
  // Leaving the screen cancels too.
  useEffect(() => cancel, [cancel]);

  function pause(stage: Stage, share: number): Promise<void> {
    if (cancelled.current) throw new Error('Cancelled');
    setProgress({ stage, share });
    return nextTurn();
  }

  async function run(first: Stage, work: (pause: Pause) => Promise<void>): Promise<void> {
    cancelled.current = false;
    try {
      await pause(first, 0);
      await work(pause);
    } catch (error) {
      if (!cancelled.current) throw error;
    } finally {
      setProgress(undefined);
    }
  }

  return { progress, run, cancel };
}
