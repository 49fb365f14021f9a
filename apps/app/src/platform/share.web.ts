import { type SharedFile, safeFileName } from './shared-file';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile({ name, bytes, mime }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mime }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
