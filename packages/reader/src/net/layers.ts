import type { OnnxNode } from './onnx-file.ts';

/** `(x · gain + level) · clamp(x · slope + offset, 0, 1) + shift`, which covers all but the smooth activations. */
export type Activation = [gain: number, level: number, slope: number, offset: number, shift: number];

/** A layer with the normalisation, scaling and activation that follow it in the file folded in. */
export interface Layer {
  readonly kind: 'dense' | 'depthwise' | 'norm';
  readonly inputs: number;
  readonly outputs: number;
  /** Height and width. */
  readonly kernel: readonly [number, number];
  readonly stride: readonly [number, number];
  /** Before `scale`. The taps of the kernel are counted row by row. */
  weight(output: number, tap: number, input: number): number;
  readonly scale: Float32Array;
  readonly bias: Float32Array;
  activation?: Activation;
}

export const NO_ACTIVATION: Activation = [1, 0, 0, 1, 0];
const STEEP = 1e20;

function layer(kind: Layer['kind'], inputs: number, outputs: number, weight: Layer['weight']): Layer {
  const [scale, bias] = [new Float32Array(outputs).fill(1), new Float32Array(outputs)];
  return { kind, inputs, outputs, kernel: [1, 1], stride: [1, 1], weight, scale, bias };
}

function startLayer({ operator, constants: [weights, bias], attributes }: OnnxNode): Layer | undefined {
  if (!weights) return undefined;
  const { values, dims } = weights;
  const [first = 1, second = 1, height = 1, width = 1] = dims;
  const taps = height * width;
  if (operator === 'MatMul') return layer('dense', first, second, (out, _, input) => values[input * second + out] ?? 0);
  if (operator === 'ConvTranspose') {
    // Its stride equals its kernel, so it is a dense layer whose outputs are the new pixels, one after another.
    const at = (out: number, input: number): number =>
      (input * second + (out % second)) * taps + Math.floor(out / second);
    return layer('dense', first, second * taps, (out, _, input) => values[at(out, input)] ?? 0);
  }
  if (operator !== 'Conv') return undefined;
  const [down = 1, across = 1] = attributes.get('strides')?.integers ?? [];
  const kind = attributes.get('group')?.integers[0] === 1 ? 'dense' : 'depthwise';
  const made = layer(kind, second, first, (out, tap, input) => values[(out * second + input) * taps + tap] ?? 0);
  made.bias.set(bias?.values ?? []);
  return { ...made, kernel: [height, width], stride: [down, across] };
}

function foldAffine(into: Layer, factor: (output: number) => number, term: (output: number) => number): void {
  if (into.activation) {
    const [gain, level, slope, offset, shift] = into.activation;
    into.activation = [gain * factor(0), level * factor(0), slope, offset, shift * factor(0) + term(0)];
    return;
  }
  into.bias.forEach((bias, output) => {
    into.bias[output] = bias * factor(output) + term(output);
    into.scale[output] = (into.scale[output] ?? 0) * factor(output);
  });
}

/** Folds the node into the layer before it, and returns how many nodes that used: none if it is not of that kind. */
function fold(into: Layer, { operator, constants, attributes }: OnnxNode, next: OnnxNode | undefined): number {
  const constant = (index: number, output: number): number => {
    const values = constants[index]?.values ?? [];
    return values[output % values.length] ?? 0;
  };
  const attribute = (name: string): number => attributes.get(name)?.float ?? 0;
  if (operator === 'Add' && next?.operator === 'Clip') {
    // Hard swish is written as Add, Clip, Mul and Div.
    into.activation = [1, 0, 1 / 6, 0.5, 0];
    return 4;
  }
  if (operator === 'Relu') into.activation = [1, 0, STEEP, 0, 0];
  else if (operator === 'HardSigmoid') into.activation = [0, 1, attribute('alpha'), attribute('beta'), 0];
  else if (operator === 'BatchNormalization') {
    const factor = (output: number): number =>
      constant(0, output) / Math.sqrt(constant(3, output) + attribute('epsilon'));
    foldAffine(into, factor, (output) => constant(1, output) - constant(2, output) * factor(output));
  } else if (constants.length === 0) return 0;
  else if (operator === 'Mul')
    foldAffine(
      into,
      (output) => constant(0, output),
      () => 0,
    );
  else if (operator === 'Add')
    foldAffine(
      into,
      () => 1,
      (output) => constant(0, output),
    );
  else return 0;
  return 1;
}

/** The layers that have weights, in the file's order. How they are wired is told by `pp-ocr.ts`. */
export function layersOf(nodes: readonly OnnxNode[]): Layer[] {
  const layers: Layer[] = [];
  let open: Layer | undefined;
  let skipTo = 0;
  nodes.forEach((node, index) => {
    if (index < skipTo) return;
    const next = nodes[index + 1];
    const used = open ? fold(open, node, next) : 0;
    skipTo = index + used;
    if (used > 0) return;
    const normalised = nodes[index - 1]?.operator === 'Sqrt' ? next?.constants[0]?.values.length : undefined;
    open = normalised ? layer('norm', 1, normalised, () => 1) : startLayer(node);
    if (open) layers.push(open);
  });
  return layers;
}
