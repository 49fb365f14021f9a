import { findLines } from './find-lines.ts';
import { cut, type GreyImage, stretchContrast, type TiltedBox } from './grey-image.ts';
import { LINE_HEIGHT, type LineReading, type Models } from './models.ts';

export interface ReadLine extends LineReading {
  readonly box: TiltedBox;
}

export interface ReadLines {
  /** The direction of reading. */
  readonly angle: number;
  readonly lines: readonly ReadLine[];
}

const LEAST_CONFIDENCE = 0.5;
const WIDEST_LINE = 2400;
const TRIAL_LINES = 4;

const flipped = (box: TiltedBox): TiltedBox => ({ ...box, angle: box.angle + Math.PI });

export function cutLine(image: GreyImage, box: TiltedBox, stretch = 1): GreyImage {
  const natural = (stretch * LINE_HEIGHT * box.width) / box.height;
  const width = Math.min(WIDEST_LINE, Math.max(16, 8 * Math.round(natural / 8)));
  return stretchContrast(cut(image, box, { width, height: LINE_HEIGHT }));
}

export async function readLines(models: Models, image: GreyImage): Promise<ReadLines> {
  const found = await findLines(models, image);
  const read = (box: TiltedBox): Promise<LineReading> => models.recognise(cutLine(image, box));
  const ratio = (box: TiltedBox): number => Math.abs(box.width / box.height - 8);
  let lead = 0;
  for (const box of [...found.boxes].sort((a, b) => ratio(a) - ratio(b)).slice(0, TRIAL_LINES)) {
    lead += (await read(box)).confidence - (await read(flipped(box))).confidence;
  }
  const lines: ReadLine[] = [];
  for (const box of lead < 0 ? found.boxes.map(flipped) : found.boxes) {
    const reading = await read(box);
    if (reading.text !== '' && reading.confidence >= LEAST_CONFIDENCE) lines.push({ ...reading, box });
  }
  return { angle: found.angle + (lead < 0 ? Math.PI : 0), lines };
}
