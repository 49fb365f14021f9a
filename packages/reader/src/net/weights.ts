import { PANEL } from './kernels.ts';
import { type Layer, NO_ACTIVATION } from './layers.ts';

/** A layer whose numbers lie in memory as the kernels want them. Addresses are in bytes. */
export interface PackedLayer extends Pick<Layer, 'kind' | 'inputs' | 'outputs' | 'kernel' | 'stride'> {
  readonly weights: number;
  /** The activation's five numbers lie just before it. */
  readonly bias: number;
}

export const FLOAT_BYTES = 4;
const WIDEST_LAYER = 1024;
/** The addresses of a row of ones and a row of zeros. The zeros are also the bias of a plain matrix product. */
export const ONES = 0;
export const ZEROS = WIDEST_LAYER * FLOAT_BYTES;

export const wholePanels = (channels: number): number => Math.ceil(channels / PANEL) * PANEL;

const weightCount = ({ inputs, outputs, kernel }: Layer): number =>
  inputs * kernel[0] * kernel[1] * wholePanels(outputs);

/** Dense weights are stored a panel of outputs at a time, so that a kernel reads straight through them. */
function writeWeights(layer: Layer, target: Float32Array): void {
  const { kind, inputs, outputs, kernel, weight, scale } = layer;
  const taps = kernel[0] * kernel[1];
  const panel = kind === 'dense' ? PANEL : wholePanels(outputs);
  for (let output = 0; output < outputs; output++) {
    const factor = scale[output] ?? 0;
    let at = Math.floor(output / panel) * panel * taps * inputs + (output % panel);
    for (let tap = 0; tap < taps; tap++) {
      for (let input = 0; input < inputs; input++, at += panel) target[at] = weight(output, tap, input) * factor;
    }
  }
}

export interface Weights {
  /** The start of every worker's memory. */
  readonly floats: Float32Array<ArrayBuffer>;
  readonly layers: readonly PackedLayer[];
}

export function packWeights(unpacked: readonly Layer[]): Weights {
  const size = (layer: Layer): number => PANEL + wholePanels(layer.outputs) + weightCount(layer);
  let next = 2 * WIDEST_LAYER;
  const floats = new Float32Array(unpacked.reduce((sum, layer) => sum + size(layer), next));
  floats.fill(1, 0, WIDEST_LAYER).set(NO_ACTIVATION, WIDEST_LAYER - NO_ACTIVATION.length);
  const layers = unpacked.map((layer): PackedLayer => {
    const { kind, inputs, outputs, kernel, stride, activation = NO_ACTIVATION } = layer;
    const bias = next + PANEL;
    const weights = bias + wholePanels(outputs);
    floats.set(activation, bias - activation.length);
    floats.set(layer.bias, bias);
    writeWeights(layer, floats.subarray(weights));
    next += size(layer);
    return { kind, inputs, outputs, kernel, stride, bias: bias * FLOAT_BYTES, weights: weights * FLOAT_BYTES };
  });
  return { floats, layers };
}
