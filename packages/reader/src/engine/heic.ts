import { LIMITS, refuseFile } from '../file-refusals.ts';
import type { RgbaImage } from './runtime.ts';

interface Pixels {
  readonly data: Uint8ClampedArray<ArrayBuffer>;
  readonly width: number;
  readonly height: number;
}

interface HeifImage {
  get_width(): number;
  get_height(): number;
  display(target: Pixels, done: (result: Pixels | null) => void): void;
}

/** The part of libheif-js that is used here. */
export interface HeifLibrary {
  readonly HeifDecoder: new () => { decode(bytes: Uint8Array): HeifImage[] };
}

export async function decodeHeic(library: HeifLibrary, bytes: Uint8Array): Promise<RgbaImage> {
  const [image] = new library.HeifDecoder().decode(bytes);
  if (!image) throw refuseFile.fileDamaged();
  const [width, height] = [image.get_width(), image.get_height()];
  if (width * height > LIMITS.megapixels * 1e6) throw refuseFile.tooManyPixels();
  const data = new Uint8ClampedArray(width * height * 4);
  const decoded = await new Promise((done) => image.display({ data, width, height }, done));
  if (!decoded) throw refuseFile.fileDamaged();
  return { rgba: data, width, height };
}
