import { useEffect, useEffectEvent, useState } from 'react';
import { fromFileList } from './browser-files.web';
import type { PickedFile } from './picked';

function carriesFiles(event: DragEvent): boolean {
  return event.dataTransfer?.types.includes('Files') ?? false;
}

export function useDroppedFiles(onFiles: (files: readonly PickedFile[]) => void): boolean {
  // Entering a child comes before leaving its parent, so the count is zero only outside the window.
  const [depth, setDepth] = useState(0);
  const take = useEffectEvent((event: Event, list: FileList | undefined) => {
    const files = fromFileList(list);
    setDepth(0);
    if (files.length === 0) return;
    event.preventDefault();
    onFiles(files);
  });
  useEffect(() => {
    const stop = new AbortController();
    const options = { signal: stop.signal };
    addEventListener('dragenter', (event) => carriesFiles(event) && setDepth((now) => now + 1), options);
    addEventListener('dragleave', () => setDepth((now) => Math.max(0, now - 1)), options);
    addEventListener('dragover', (event) => carriesFiles(event) && event.preventDefault(), options);
    addEventListener('drop', (event) => take(event, event.dataTransfer?.files), options);
    addEventListener('paste', (event) => take(event, event.clipboardData?.files), options);
    return () => stop.abort();
  }, []);
  return depth > 0;
}
