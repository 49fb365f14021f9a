import type { RgbaImage, Size } from '../engine/runtime.ts';

export interface GreyImage extends Size {
  readonly pixels: Uint8Array;
}

/** A rectangle about its centre. The angle is the direction of reading, in radians clockwise from the x axis. */
export interface TiltedBox extends Size {
  readonly x: number;
  readonly y: number;
  readonly angle: number;
}

export function greyFromRgba({ rgba, width, height }: RgbaImage): GreyImage {
  const pixels = new Uint8Array(width * height);
  for (let index = 0, at = 0; index < pixels.length; index++, at += 4) {
    pixels[index] = ((rgba[at] ?? 0) * 77 + (rgba[at + 1] ?? 0) * 150 + (rgba[at + 2] ?? 0) * 29) >> 8;
  }
  return { pixels, width, height };
}

export function wholeOf({ width, height }: Size): TiltedBox {
  return { x: width / 2, y: height / 2, width, height, angle: 0 };
}

/** The box's content, level and at the given size. Beyond the image's edge the edge is repeated. */
export function cut(image: GreyImage, box: TiltedBox, { width, height }: Size): GreyImage {
  // Shrinking averages several samples for each pixel, or thin strokes would fall between them.
  const across = Math.max(1, Math.round(box.width / width));
  const down = Math.max(1, Math.round(box.height / height));
  const [stepX, stepY] = [box.width / (width * across), box.height / (height * down)];
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  const pixels = new Uint8Array(width * height);
  const sums = new Float32Array(width);
  for (let row = 0; row < height; row++) {
    sums.fill(0);
    for (let sample = 0; sample < down; sample++) {
      const u = (stepX - box.width) / 2;
      const v = (row * down + sample + 0.5) * stepY - box.height / 2;
      const start = { x: box.x + u * cos - v * sin - 0.5, y: box.y + u * sin + v * cos - 0.5 };
      addSamples(image, start.x, start.y, stepX * cos, stepX * sin, across, sums);
    }
    for (let column = 0; column < width; column++) {
      pixels[row * width + column] = (sums[column] ?? 0) / (across * down) + 0.5;
    }
  }
  return { pixels, width, height };
}

/** Walks a straight line through the image and adds `each` bilinear samples to every sum. */
function addSamples(
  { pixels, width, height }: GreyImage,
  startX: number,
  startY: number,
  stepX: number,
  stepY: number,
  each: number,
  sums: Float32Array,
): void {
  const [lastX, lastY] = [Math.max(0, width - 1.001), Math.max(0, height - 1.001)];
  let x = startX;
  let y = startY;
  for (let column = 0; column < sums.length; column++) {
    let sum = sums[column] ?? 0;
    for (let sample = 0; sample < each; sample++, x += stepX, y += stepY) {
      const insideX = Math.max(0, Math.min(x, lastX));
      const insideY = Math.max(0, Math.min(y, lastY));
      const left = insideX | 0;
      const top = insideY | 0;
      const at = top * width + left;
      const topLeft = pixels[at] ?? 0;
      const bottomLeft = pixels[at + width] ?? 0;
      const upper = topLeft + ((pixels[at + 1] ?? 0) - topLeft) * (insideX - left);
      const lower = bottomLeft + ((pixels[at + width + 1] ?? 0) - bottomLeft) * (insideX - left);
      sum += upper + (lower - upper) * (insideY - top);
    }
    sums[column] = sum;
  }
}

/** The least range that is stretched in full, so that blank paper does not turn into noise. */
const FAINTEST_INK = 24;

/** Spreads the greys from black to white, leaving out the given share of pixels at each end. */
export function stretchContrast(image: GreyImage, ignored = 0.01): GreyImage {
  const counts = new Uint32Array(256);
  for (const grey of image.pixels) counts[grey] = (counts[grey] ?? 0) + 1;
  const greyAt = (share: number): number => {
    let seen = 0;
    return counts.findIndex((count) => {
      seen += count;
      return seen >= share * image.pixels.length;
    });
  };
  const light = greyAt(1 - ignored);
  const dark = Math.min(greyAt(ignored), light - FAINTEST_INK);
  const table = Uint8ClampedArray.from(counts, (_, grey) => (255 * (grey - dark)) / (light - dark));
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < pixels.length; index++) pixels[index] = table[image.pixels[index] ?? 0] ?? 0;
  return { ...image, pixels };
}
