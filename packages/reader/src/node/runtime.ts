import { createRequire } from 'node:module';
import type { Sharp } from 'sharp';
import { JPEG_QUALITY, type Picture, type RgbaImage, type Runtime, type Size } from '../engine/runtime.ts';
import { LIMITS, refuseFile } from '../file-refusals.ts';
import { loadAsset } from './assets.ts';
import { nodeThread } from './thread.ts';

function damaged(): never {
  throw refuseFile.fileDamaged();
}

async function picture(source: Uint8Array | RgbaImage): Promise<Picture> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const open = (): Sharp =>
    'rgba' in source
      ? sharp(source.rgba, { raw: { width: source.width, height: source.height, channels: 4 } })
      : sharp(source, { autoOrient: true, failOn: 'truncated', limitInputPixels: LIMITS.megapixels * 1e6 });
  const resized = ({ width, height }: Size): Sharp =>
    open().flatten({ background: 'white' }).resize(width, height, { fit: 'fill' });
  const { autoOrient } = await open().metadata().catch(damaged);
  return {
    ...autoOrient,
    grey: async (size) => ({ ...size, pixels: await resized(size).greyscale().raw().toBuffer().catch(damaged) }),
    jpeg: (size, rotation) => resized(size).rotate(rotation).jpeg({ quality: JPEG_QUALITY }).toBuffer().catch(damaged),
    close: () => undefined,
  };
}

export function nodeRuntime(threads: number): Runtime {
  return {
    asset: loadAsset,
    picture,
    startThreads: async () => Array.from({ length: threads }, nodeThread),
    async heif() {
      const createLibrary = createRequire(import.meta.url)('libheif-js/libheif-wasm/libheif.js');
      return createLibrary({ wasmBinary: await loadAsset('libheif.wasm') });
    },
  };
}
