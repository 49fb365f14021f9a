import type { PickedFile } from './picked';

/** Takes files that are dropped or pasted in the window, and says whether some hover over it. A phone has neither. */
export function useDroppedFiles(_onFiles: (files: readonly PickedFile[]) => void): boolean {
  return false;
}
