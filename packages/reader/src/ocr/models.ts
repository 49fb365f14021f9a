import type { Runtime } from '../engine/runtime.ts';
import { bestKernelCode, PANEL } from '../net/kernels.ts';
import { Operations } from '../net/operations.ts';
import { createPool } from '../net/pool.ts';
import { detector, greyLayers, recogniser, withClasses } from '../net/pp-ocr.ts';
import { packWeights, wholePanels } from '../net/weights.ts';
import { decodeLine, type LineReading, latinAlphabet } from './alphabet.ts';
import type { GreyImage } from './grey-image.ts';
import type { TextMap } from './text-areas.ts';

export interface Models {
  /** The image's sides are multiples of `DETECTOR_STEP`. */
  detect(image: GreyImage): Promise<TextMap>;
  /** The image is one line. Its height is a multiple of 16, and its width of `COLUMN_WIDTH`. */
  recognise(line: GreyImage): Promise<LineReading>;
  release(): void;
}

export const DETECTOR_STEP = 32;
export const COLUMN_WIDTH = 8;

/** The greys that each model was trained to see as zero, and as one unit from it. */
const DETECTOR_LEVELS = { middle: 114.5, unit: 57.6 };
const RECOGNISER_LEVELS = { middle: 127.5, unit: 127.5 };
/** Below these log odds the chance of text is taken as none, which saves computing it. */
const NO_TEXT = -2;

function levelled({ pixels }: GreyImage, { middle, unit }: typeof DETECTOR_LEVELS): Float32Array {
  const input = new Float32Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) input[index] = ((pixels[index] ?? 0) - middle) / unit;
  return input;
}

function textMap(quarters: Float32Array, { width, height }: GreyImage): TextMap {
  const chances = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const quarter = (y >> 2) * width + (x & ~3) + (y & 2) + ((x & 2) >> 1);
      const odds = quarters[quarter * PANEL + (y & 1) * 2 + (x & 1)] ?? NO_TEXT;
      if (odds > NO_TEXT) chances[y * width + x] = 1 / (1 + Math.exp(-odds));
    }
  }
  return { chances, width, height };
}

export async function loadModels(runtime: Runtime): Promise<Models> {
  const alphabet = latinAlphabet(new TextDecoder().decode(await runtime.asset('alphabet.txt')));
  const finding = greyLayers(await runtime.asset('detector.onnx'));
  const reading = withClasses(greyLayers(await runtime.asset('recogniser.onnx')), alphabet.classes);
  const { floats, layers } = packWeights([...finding, ...reading]);
  const pool = createPool(await runtime.startThreads(), bestKernelCode(), floats);
  const [detectorLayers, recogniserLayers] = [layers.slice(0, finding.length), layers.slice(finding.length)];
  const start = floats.byteLength;

  return {
    async detect(image) {
      const net = new Operations(detectorLayers, image.height, image.width);
      return textMap(await pool.run(net.finish(start, detector(net)), levelled(image, DETECTOR_LEVELS)), image);
    },
    async recognise(line) {
      const net = new Operations(recogniserLayers, line.height, line.width);
      const chances = await pool.run(net.finish(start, recogniser(net)), levelled(line, RECOGNISER_LEVELS));
      return decodeLine(chances, wholePanels(alphabet.classes.length), alphabet);
    },
    release: pool.close,
  };
}
