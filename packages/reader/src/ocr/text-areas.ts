import type { Size } from '../engine/runtime.ts';
import type { TiltedBox } from './grey-image.ts';

/** For each pixel, the chance that it lies in the core of a line of text. */
export interface TextMap extends Size {
  readonly chances: Float32Array;
}

/** The pixels of one line's core. */
export interface TextArea {
  readonly xs: readonly number[];
  readonly ys: readonly number[];
}

const EDGE_CHANCE = 0.3;
const MEAN_CHANCE = 0.55;
const FEWEST_PIXELS = 10;
/** The detector marks a shrunken core; this gives back the margin that its training took away. */
const GROWTH = 1.6;

export function textAreas({ chances, width, height }: TextMap): TextArea[] {
  const seen = new Uint8Array(chances.length);
  const areas: TextArea[] = [];
  for (let start = 0; start < chances.length; start++) {
    if (seen[start] || (chances[start] ?? 0) <= EDGE_CHANCE) continue;
    const xs: number[] = [];
    const ys: number[] = [];
    let sum = 0;
    const visit = (x: number, y: number): void => {
      const at = y * width + x;
      if (x < 0 || y < 0 || x >= width || y >= height || seen[at] || (chances[at] ?? 0) <= EDGE_CHANCE) return;
      seen[at] = 1;
      sum += chances[at] ?? 0;
      xs.push(x);
      ys.push(y);
    };
    visit(start % width, Math.floor(start / width));
    for (let next = 0; next < xs.length; next++) {
      const x = xs[next] ?? 0;
      const y = ys[next] ?? 0;
      visit(x - 1, y);
      visit(x + 1, y);
      visit(x, y - 1);
      visit(x, y + 1);
    }
    if (xs.length >= FEWEST_PIXELS && sum / xs.length >= MEAN_CHANCE) areas.push({ xs, ys });
  }
  return areas;
}

/** The direction in which the area is longest, from -π/2 to π/2. */
export function mainAxis({ xs, ys }: TextArea): number {
  const mean = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;
  const [meanX, meanY] = [mean(xs), mean(ys)];
  let [xx, yy, xy] = [0, 0, 0];
  for (let index = 0; index < xs.length; index++) {
    const x = (xs[index] ?? 0) - meanX;
    const y = (ys[index] ?? 0) - meanY;
    xx += x * x;
    yy += y * y;
    xy += x * y;
  }
  return Math.atan2(2 * xy, xx - yy) / 2;
}

/** The smallest box at the given angle that holds the area. */
export function coreBox({ xs, ys }: TextArea, angle: number): TiltedBox {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (let index = 0; index < xs.length; index++) {
    const x = (xs[index] ?? 0) + 0.5;
    const y = (ys[index] ?? 0) + 0.5;
    left = Math.min(left, x * cos + y * sin);
    right = Math.max(right, x * cos + y * sin);
    top = Math.min(top, y * cos - x * sin);
    bottom = Math.max(bottom, y * cos - x * sin);
  }
  const [u, v] = [(left + right) / 2, (top + bottom) / 2];
  return { x: u * cos - v * sin, y: u * sin + v * cos, width: right - left + 1, height: bottom - top + 1, angle };
}

export function grown(core: TiltedBox): TiltedBox {
  const margin = (GROWTH * core.width * core.height) / (2 * (core.width + core.height));
  return { ...core, width: core.width + 2 * margin, height: core.height + 2 * margin };
}
