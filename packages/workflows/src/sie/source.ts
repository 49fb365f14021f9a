import { figuresOf, type SieFigures } from '@bookkeeping/formats/sie/figures';
import type { SieFile } from '@bookkeeping/formats/sie/file';
import type { Pause } from './choices.ts';

/** A file that has been read, and can be previewed any number of times. */
export interface SieSource {
  readonly fileName: string;
  readonly file: SieFile;
  readonly figures: SieFigures;
}

export async function openSie(fileName: string, bytes: Uint8Array, pause?: Pause): Promise<SieSource> {
  const { readSie } = await import('@bookkeeping/formats/sie/read');
  const file = await readSie(bytes, (share) => pause?.('reading', share));
  return { fileName, file, figures: figuresOf(file) };
}
