import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

export interface PictureAddress {
  readonly uri: string;
  release(): void;
}

/** An address that an `Image` can show a JPEG from. */
export function addressOfJpeg(jpeg: Uint8Array): PictureAddress {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.writeSync(jpeg);
  return { uri: file.uri, release: () => file.exists && file.delete() };
}
