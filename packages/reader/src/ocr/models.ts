import type { Runtime } from '../engine/runtime.ts';
import type { GreyImage } from './grey-image.ts';
import type { TextMap } from './text-areas.ts';

export interface LineReading {
  readonly text: string;
  readonly confidence: number;
}

export interface Models {
  /** The image's sides are multiples of `DETECTOR_STEP`. */
  detect(image: GreyImage): Promise<TextMap>;
  /** The image is one line, `LINE_HEIGHT` high. */
  recognise(line: GreyImage): Promise<LineReading>;
  release(): Promise<void>;
}

export const DETECTOR_STEP = 32;
export const LINE_HEIGHT = 48;

type Levels = readonly (readonly [mean: number, deviation: number])[];
const DETECTOR_LEVELS: Levels = [
  [0.485, 0.229],
  [0.456, 0.224],
  [0.406, 0.225],
];
const RECOGNISER_LEVELS: Levels = [
  [0.5, 0.5],
  [0.5, 0.5],
  [0.5, 0.5],
];

export async function loadModels(runtime: Runtime): Promise<Models> {
  const { InferenceSession, Tensor } = await runtime.onnx();
  const detector = await InferenceSession.create(await runtime.asset('detector.onnx'));
  const recogniser = await InferenceSession.create(await runtime.asset('recogniser.onnx'));
  const alphabet = ['', ...new TextDecoder().decode(await runtime.asset('alphabet.txt')).split('\n'), ' '].map((c) =>
    c.normalize('NFKC'),
  );
  const allowed = alphabet.flatMap((c, index) => (/^[ -~À-ÿ£€]?$/.test(c) ? [index] : []));

  async function run(session: typeof detector, image: GreyImage, levels: Levels): Promise<Float32Array> {
    await runtime.pause();
    const { pixels, width, height } = image;
    const input = new Float32Array(levels.length * pixels.length);
    levels.forEach(([mean, deviation], channel) => {
      for (let index = 0; index < pixels.length; index++) {
        input[channel * pixels.length + index] = ((pixels[index] ?? 0) / 255 - mean) / deviation;
      }
    });
    const outputs = await session.run({ x: new Tensor('float32', input, [1, levels.length, height, width]) });
    return Object.values(outputs)[0]?.data as Float32Array;
  }

  return {
    async detect(image) {
      return { width: image.width, height: image.height, chances: await run(detector, image, DETECTOR_LEVELS) };
    },
    async recognise(line) {
      const chances = await run(recogniser, line, RECOGNISER_LEVELS);
      let [text, sum, count, previous] = ['', 0, 0, 0];
      for (let at = 0; at < chances.length; at += alphabet.length) {
        let best = 0;
        for (const index of allowed) if ((chances[at + index] ?? 0) > (chances[at + best] ?? 0)) best = index;
        if (best !== 0 && best !== previous) {
          text += alphabet[best];
          sum += chances[at + best] ?? 0;
          count++;
        }
        previous = best;
      }
      return { text: text.trim(), confidence: count === 0 ? 0 : sum / count };
    },
    async release() {
      await detector.release();
      await recogniser.release();
    },
  };
}
