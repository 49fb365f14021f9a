import { isRefusal, type Refusal } from '@bookkeeping/ledger/refusal';
import { useRef, useState } from 'react';
import { currentLanguage } from '../language/language';
import { toast } from '../ui/toast';
import { explain, logFailure } from './failure';

interface Options {
  /** The screen shows `error` itself, in place of a toast. */
  readonly inline?: boolean;
  /** Returns true when it has dealt with the refusal, which is then not shown. */
  readonly onRefusal?: (refusal: Refusal) => boolean;
}

export interface Action<Args extends unknown[]> {
  /** Never rejects, and does nothing while it is already running. */
  run(...args: Args): Promise<void>;
  readonly busy: boolean;
  /** Why the last run failed. */
  readonly error: string | undefined;
}

/** Wraps what a button does, so that a double tap acts once and a failure becomes a sentence. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  options: Options = {},
): Action<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  function show(failure: unknown): void {
    if (isRefusal(failure) && options.onRefusal?.(failure)) return;
    logFailure(failure);
    const sentence = explain(failure)[currentLanguage()];
    setError(sentence);
    if (!options.inline) toast(sentence, { kind: 'fault' });
  }

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(undefined);
    try {
      await work(...args);
    } catch (failure) {
      show(failure);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, error };
}
