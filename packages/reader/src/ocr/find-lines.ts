import { cut, type GreyImage, wholeOf } from './grey-image.ts';
import { type LineBoxes, lineBoxes } from './line-boxes.ts';
import { DETECTOR_STEP, type Models } from './models.ts';
import { textAreas } from './text-areas.ts';

const DETECTOR_PIXELS = 1_000_000;

export async function findLines(models: Models, image: GreyImage): Promise<LineBoxes> {
  const scale = Math.min(1.5, Math.sqrt(DETECTOR_PIXELS / (image.width * image.height)));
  const fit = (side: number): number => Math.ceil((side * scale) / DETECTOR_STEP) * DETECTOR_STEP;
  const size = { width: fit(image.width), height: fit(image.height) };
  const frame = wholeOf({ width: size.width / scale, height: size.height / scale });
  const { angle, boxes } = lineBoxes(textAreas(await models.detect(cut(image, frame, size))));
  return {
    angle,
    boxes: boxes.map((box) => ({
      x: box.x / scale,
      y: box.y / scale,
      width: box.width / scale,
      height: box.height / scale,
      angle: box.angle,
    })),
  };
}
