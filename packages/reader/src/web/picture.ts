import type { PageShape } from '../document-reader.ts';
import { JPEG_QUALITY, type Picture, type RgbaImage, type Size, turned } from '../engine/runtime.ts';
import { refuseFile } from '../file-refusals.ts';
import { greyFromRgba } from '../ocr/grey-image.ts';

function draw(bitmap: ImageBitmap, size: Size, rotation: PageShape['rotation']): OffscreenCanvasRenderingContext2D {
  const { width, height } = turned(size, rotation);
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas to draw on');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.rotate((rotation * Math.PI) / 180);
  context.drawImage(bitmap, -size.width / 2, -size.height / 2, size.width, size.height);
  return context;
}

export async function webPicture(source: Uint8Array | RgbaImage): Promise<Picture> {
  const image =
    'rgba' in source
      ? new ImageData(source.rgba, source.width, source.height)
      : new Blob([source as Uint8Array<ArrayBuffer>]);
  const bitmap = await createImageBitmap(image).catch(() => {
    throw refuseFile.fileDamaged();
  });
  return {
    width: bitmap.width,
    height: bitmap.height,
    async grey(size) {
      const context = draw(bitmap, size, 0);
      const rgba = context.getImageData(0, 0, size.width, size.height).data;
      // Frees the canvas now and not at the next collection.
      context.canvas.width = 0;
      return greyFromRgba({ ...size, rgba });
    },
    async jpeg(size, rotation) {
      const { canvas } = draw(bitmap, size, rotation);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY / 100 });
      canvas.width = 0;
      return new Uint8Array(await blob.arrayBuffer());
    },
    close: () => bitmap.close(),
  };
}
