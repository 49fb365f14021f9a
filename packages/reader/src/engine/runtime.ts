import type { PageShape } from '../document-reader.ts';
import type { Thread } from '../net/pool.ts';
import type { GreyImage } from '../ocr/grey-image.ts';
import type { HeifLibrary } from './heic.ts';

export const ASSET_NAMES = [
  'detector.onnx',
  'recogniser.onnx',
  'alphabet.txt',
  'pdfium.wasm',
  'tesseract.wasm',
  'swe.traineddata.gz',
  'libheif.js',
  'libheif.wasm',
] as const;

export type AssetName = (typeof ASSET_NAMES)[number];

export const MOST_THREADS = 4;
export const JPEG_QUALITY = 85;

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface RgbaImage extends Size {
  readonly rgba: Uint8ClampedArray<ArrayBuffer>;
}

/** A photo with its own orientation applied, on white where it is transparent. */
export interface Picture extends Size {
  grey(size: Size): Promise<GreyImage>;
  /** The size is the one before turning. */
  jpeg(size: Size, rotation: PageShape['rotation']): Promise<Uint8Array>;
  close(): void;
}

/** All that differs between Node, a browser's worker and a phone's web view. */
export interface Runtime {
  asset(name: AssetName): Promise<Uint8Array<ArrayBuffer>>;
  /** The threads that run the networks: one for each core, up to `MOST_THREADS`. */
  startThreads(): Promise<Thread[]>;
  heif(): Promise<HeifLibrary>;
  /** From the bytes of a JPEG, PNG or WebP, or from pixels. */
  picture(source: Uint8Array | RgbaImage): Promise<Picture>;
}

export function scaled({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function turned({ width, height }: Size, rotation: PageShape['rotation']): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}
