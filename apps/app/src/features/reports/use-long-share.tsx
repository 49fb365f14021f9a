import { type ReactElement, useRef, useState } from 'react';
import { useAction } from '../../data/use-action';
import { shareFile } from '../../platform/share';
import type { SharedFile } from '../../platform/shared-file';
import { Button } from '../../ui/button';
import { Progress } from '../../ui/progress';
import { useCommonStrings } from '../../ui/strings';

interface Watching {
  readonly signal: AbortSignal;
  onProgress(done: number, total: number): void;
}

interface LongShare {
  run(): Promise<void>;
  readonly busy: boolean;
  /** A bar with a way to cancel, once the work has told how far it has come. */
  readonly progress: ReactElement | null;
}

/** Makes a file that can take a while, and shares it. */
export function useLongShare(label: string, make: (watching: Watching) => Promise<SharedFile>): LongShare {
  const t = useCommonStrings();
  const running = useRef<AbortController>(undefined);
  const [value, setValue] = useState<number>();
  const { run, busy } = useAction(async () => {
    running.current = new AbortController();
    const { signal } = running.current;
    try {
      await shareFile(await make({ signal, onProgress: (done, total) => setValue(done / total) }));
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setValue(undefined);
    }
  });
  const progress =
    value === undefined ? null : (
      <>
        <Progress label={label} value={value} />
        <Button kind="plain" label={t('cancel')} onPress={() => running.current?.abort()} />
      </>
    );
  return { run, busy, progress };
}
