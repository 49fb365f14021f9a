import type { PictureAddress } from './picture';

/** An image that has only begun to load would fail if its address went at once. */
const LINGER_MS = 5000;

export function addressOfJpeg(jpeg: Uint8Array): PictureAddress {
  const uri = URL.createObjectURL(new Blob([jpeg as Uint8Array<ArrayBuffer>], { type: 'image/jpeg' }));
  return { uri, release: () => setTimeout(() => URL.revokeObjectURL(uri), LINGER_MS) };
}
