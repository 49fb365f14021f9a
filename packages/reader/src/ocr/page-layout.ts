import type { PageShape, Place } from '../document-reader.ts';
import { type Size, turned } from '../engine/runtime.ts';
import type { PageText, TextSpan } from '../page-text.ts';
import type { TiltedBox } from './grey-image.ts';
import type { ReadLines } from './read-lines.ts';

const ROTATIONS = [0, 270, 180, 90] as const;
/** The share of a line's box that its letters fill, so that the boxes of close rows do not overlap. */
const LETTER_SHARE = 0.75;

/** The clockwise turn that makes text of the given direction run from left to right. */
export function uprightRotation(angle: number): PageShape['rotation'] {
  return ROTATIONS[Math.round(angle / (Math.PI / 2)) & 3] ?? 0;
}

/** The box after the image is turned about its centre, which then lies at the centre of `shape`. */
function turnBox(box: TiltedBox, image: Size, by: number, shape: Size): TiltedBox {
  const [x, y] = [box.x - image.width / 2, box.y - image.height / 2];
  return {
    ...box,
    x: x * Math.cos(by) - y * Math.sin(by) + shape.width / 2,
    y: x * Math.sin(by) + y * Math.cos(by) + shape.height / 2,
    angle: box.angle + by,
  };
}

function placeOf(box: TiltedBox, page: number, shape: Size): Place {
  const [cos, sin] = [Math.abs(Math.cos(box.angle)), Math.abs(Math.sin(box.angle))];
  const [width, height] = [box.width * cos + box.height * sin, box.width * sin + box.height * cos];
  const share = (position: number, whole: number): number => Math.min(1, Math.max(0, position / whole));
  const [x, y] = [share(box.x - width / 2, shape.width), share(box.y - height / 2, shape.height)];
  const [right, bottom] = [share(box.x + width / 2, shape.width), share(box.y + height / 2, shape.height)];
  return { page, x, y, width: right - x, height: bottom - y };
}

/** Perspective and curl tilt each part of the paper its own way: the long lines near a box tell how. */
function slopeNear(box: TiltedBox, long: readonly TiltedBox[]): number {
  let [sum, weights] = [0, 1];
  for (const other of long) {
    const rowsAway = (other.y - box.y) / other.height;
    const weight = (other.width / other.height) ** 2 / (1 + (rowsAway / 3) ** 4);
    sum += weight * Math.tan(other.angle);
    weights += weight;
  }
  return sum / weights;
}

/** Lays the lines out on the upright page. The spans come in the order of the lines. */
export function pageLayout({ angle, lines }: ReadLines, image: Size, page: number): PageText {
  const rotation = uprightRotation(angle);
  const shape = turned(image, rotation);
  const level = (box: TiltedBox): TiltedBox => turnBox(box, image, -angle, shape);
  const long = lines.map(({ box }) => level(box)).filter((box) => box.width > 4 * box.height);
  const middle = lines.reduce((sum, { box }) => sum + level(box).x, 0) / lines.length;
  const spans = lines.map(({ text, confidence, box: found }): TextSpan => {
    const box = level(found);
    const height = box.height * LETTER_SHARE;
    const width = Math.max(box.width / 2, box.width - (box.height - height));
    const top = box.y - (box.x - middle) * slopeNear(box, long) - height / 2;
    const place = placeOf(turnBox(found, image, (rotation * Math.PI) / 180, shape), page, shape);
    return { text, confidence, left: box.x - width / 2, top, width, height, place };
  });
  return { ...shape, rotation, origin: 'pixels', spans };
}
