import type { Runtime } from '../engine/runtime.ts';
import type { GreyImage } from './grey-image.ts';

interface TesseractApi {
  Init(dataPath: null, language: string, engine: number): number;
  SetPageSegMode(mode: number): void;
  SetVariable(name: string, value: string): void;
  SetImage(pixels: number, width: number, height: number, bytesPerPixel: number, bytesPerLine: number): void;
  GetUTF8Text(): string;
}

interface Tesseract {
  readonly FS: { writeFile(path: string, bytes: Uint8Array): void; unlink(path: string): void };
  readonly TessBaseAPI: new () => TesseractApi;
  _malloc(bytes: number): number;
  _free(pointer: number): void;
}

/** Reads one line with Tesseract's Swedish model, which knows the letters that the main model lacks. */
export type Speller = (line: GreyImage) => string;

const LSTM_ONLY = 1;
const SINGLE_LINE = 7;
const MARGIN = 10;
const LANGUAGE_FILE = 'swe.traineddata';

export async function loadSpeller(runtime: Runtime): Promise<Speller> {
  const { default: createTesseract } = await import('tesseract.js-core/tesseract-core-simd-lstm.js');
  const code = await WebAssembly.compile(await runtime.asset('tesseract.wasm'));
  let memory: WebAssembly.Memory | undefined;
  const tesseract = (await createTesseract({
    instantiateWasm: async (imports: WebAssembly.Imports, done: (instance: WebAssembly.Instance) => void) => {
      const instance = await WebAssembly.instantiate(code, imports);
      memory = Object.values(instance.exports).find((value) => value instanceof WebAssembly.Memory);
      done(instance);
    },
    printErr: () => undefined,
  })) as Tesseract;
  const packed = new Blob([await runtime.asset('swe.traineddata.gz')]).stream();
  const language = await new Response(packed.pipeThrough(new DecompressionStream('gzip'))).arrayBuffer();
  tesseract.FS.writeFile(LANGUAGE_FILE, new Uint8Array(language));
  const api = new tesseract.TessBaseAPI();
  if (api.Init(null, 'swe', LSTM_ONLY) !== 0) throw new Error('Tesseract could not load its Swedish model');
  tesseract.FS.unlink(LANGUAGE_FILE);
  api.SetPageSegMode(SINGLE_LINE);
  api.SetVariable('tessedit_do_invert', '0');

  return (line) => {
    const [width, height] = [line.width + 2 * MARGIN, line.height + 2 * MARGIN];
    const pointer = tesseract._malloc(width * height);
    const framed = new Uint8Array(memory?.buffer ?? new ArrayBuffer(0), pointer, width * height).fill(255);
    for (let row = 0; row < line.height; row++) {
      framed.set(line.pixels.subarray(row * line.width, (row + 1) * line.width), (row + MARGIN) * width + MARGIN);
    }
    api.SetImage(pointer, width, height, 1, width);
    tesseract._free(pointer);
    return api.GetUTF8Text().trim();
  };
}
