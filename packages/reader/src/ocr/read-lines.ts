import type { LineReading } from './alphabet.ts';
import { findLines } from './find-lines.ts';
import { cut, type GreyImage, stretchContrast, type TiltedBox } from './grey-image.ts';
import { COLUMN_WIDTH, type Models } from './models.ts';

export interface ReadLine extends LineReading {
  readonly box: TiltedBox;
}

export interface ReadLines {
  /** The direction of reading. */
  readonly angle: number;
  readonly lines: readonly ReadLine[];
}

const LEAST_CONFIDENCE = 0.5;
const LINE_HEIGHT = 48;
const WIDEST_LINE = 2400;
const TRIAL_LINES = 4;

const flipped = (box: TiltedBox): TiltedBox => ({ ...box, angle: box.angle + Math.PI });

export function cutLine(image: GreyImage, box: TiltedBox, stretch = 1): GreyImage {
  const natural = (stretch * LINE_HEIGHT * box.width) / box.height;
  const width = Math.min(WIDEST_LINE, Math.max(16, COLUMN_WIDTH * Math.round(natural / COLUMN_WIDTH)));
  return stretchContrast(cut(image, box, { width, height: LINE_HEIGHT }));
}

export async function readLines(models: Models, image: GreyImage): Promise<ReadLines> {
  const found = await findLines(models, image);
  const read = (box: TiltedBox): Promise<LineReading> => models.recognise(cutLine(image, box));
  const ratio = (box: TiltedBox): number => Math.abs(box.width / box.height - 8);
  const trial = found.boxes.toSorted((a, b) => ratio(a) - ratio(b)).slice(0, TRIAL_LINES);
  const sureness = async (boxes: readonly TiltedBox[]): Promise<number> =>
    (await Promise.all(boxes.map(read))).reduce((sum, { confidence }) => sum + confidence, 0);
  const upsideDown = (await sureness(trial)) < (await sureness(trial.map(flipped)));
  const boxes = upsideDown ? found.boxes.map(flipped) : found.boxes;
  const lines = await Promise.all(boxes.map(async (box) => ({ ...(await read(box)), box })));
  return {
    angle: found.angle + (upsideDown ? Math.PI : 0),
    lines: lines.filter(({ text, confidence }) => text !== '' && confidence >= LEAST_CONFIDENCE),
  };
}
