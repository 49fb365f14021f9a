import compile from 'watr/compile';
import { advance, func, load, loop, op, plus, set, splat, store, type Term, times, unrolled } from './wat.ts';

/** A dense layer makes this many outputs of this many pixels at a time: all that fits in the registers. */
export const PANEL = 8;
export const TILE = 5;
const DEPTHWISE_TILE = 4;

/** Each kernel's parameters. Addresses, steps and sizes are in bytes; pixels and rows are counts. */
export const KERNELS = {
  dense: [
    'to',
    'toStep',
    'from',
    'fromStep',
    'pixels',
    'rows',
    'rowStep',
    'run',
    'weights',
    'weightStep',
    'panelStep',
    'bias',
    'size',
  ],
  depthwise3: ['to', 'from', 'fromStep', 'pixels', 'rows', 'rowStep', 'weights', 'bias', 'size'],
  depthwise5: ['to', 'from', 'fromStep', 'pixels', 'rows', 'rowStep', 'weights', 'bias', 'size'],
  combine: ['to', 'toStep', 'from', 'fromStep', 'pixels', 'size', 'factors', 'f_gain', 'terms', 'termStep'],
  pad: ['to', 'from', 'rows', 'size', 'margin'],
  transpose: ['to', 'toStep', 'from', 'fromStep', 'pixels', 'size'],
  swish: ['to', 'size'],
  softmax: ['to', 'toStep', 'pixels', 'size', 'f_gain'],
  normalise: ['to', 'from', 'fromStep', 'pixels', 'size'],
} as const;

export type KernelName = keyof typeof KERNELS;
type MultiplyAdd = (a: Term, b: Term, sum: Term) => string;

const kernel = (name: KernelName, ...lines: string[]): string => func(name, KERNELS[name], ...lines);
const vector = (value: number): string => `(v128.const f32x4 ${value} ${value} ${value} ${value})`;
const float = (value: number): string => `(f32.const ${value})`;
const exp = (value: Term): string => op('f32.demote_f64', op('call $exp', op('f64.promote_f32', value)));

function activated(value: string, madd: MultiplyAdd): string {
  const [gain, level, slope, offset, shift] = [0, 4, 8, 12, 16].map((at) => splat(plus('bias', -20), at));
  const gate = op('f32x4.pmin', op('f32x4.pmax', madd(value, slope ?? '', offset ?? ''), vector(0)), vector(1));
  return madd(madd(value, gain ?? '', level ?? ''), gate, shift ?? '');
}

/** A matrix product. Each pixel's inputs are `rows` runs of memory, which makes it a convolution too. */
function dense(madd: MultiplyAdd): string {
  const eachSum = (line: (sum: string, pixel: number, half: number) => string): string =>
    unrolled(TILE, (pixel) => unrolled(2, (half) => line(`v_sum${pixel}_${half}`, pixel, half)));
  const multiply = [
    unrolled(2, (half) => set(`v_weight${half}`, load('weight', 16 * half))),
    unrolled(TILE, (pixel) => [
      set('v_input', splat(pixel === 0 ? 'input' : plus('input', times('fromStep', pixel)))),
      unrolled(2, (half) => set(`v_sum${pixel}_${half}`, madd('v_input', `v_weight${half}`, `v_sum${pixel}_${half}`))),
    ]),
    advance('weight', 'weightStep'),
    advance('input', 4),
  ].join('\n');
  const panel = [
    eachSum((sum, _, half) => set(sum, load(plus('bias', 'output'), 16 * half))),
    set('weight', plus('weights', times(op('i32.div_u', 'output', 4 * PANEL), 'panelStep'))),
    loop(
      'row',
      'rows',
      1,
      set('input', plus('from', times('row', 'rowStep'))),
      set('end', plus('input', 'run')),
      `(loop ${multiply} ${op('br_if 0', op('i32.lt_u', 'input', 'end'))})`,
    ),
    eachSum((sum, pixel, half) =>
      store(plus(plus('to', 'output'), times('toStep', pixel)), activated(sum, madd), 16 * half),
    ),
  ];
  const nextTile = [advance('from', times('fromStep', TILE)), advance('to', times('toStep', TILE))];
  return kernel('dense', loop('pixel', 'pixels', TILE, loop('output', 'size', 4 * PANEL, ...panel), ...nextTile));
}

/** One row of a convolution in which each channel is filtered on its own. */
function depthwise(width: 3 | 5, madd: MultiplyAdd): string {
  const tap = (column: number): string[] => [
    set('v_weight', load('weight')),
    advance('weight', 'size'),
    set('tap', plus('input', times('size', column))),
    unrolled(DEPTHWISE_TILE, (pixel) =>
      set(`v_sum${pixel}`, madd(load(plus('tap', times('fromStep', pixel))), 'v_weight', `v_sum${pixel}`)),
    ),
  ];
  const fourChannels = [
    unrolled(DEPTHWISE_TILE, (pixel) => set(`v_sum${pixel}`, load(plus('bias', 'channel')))),
    set('weight', plus('weights', 'channel')),
    set('input', plus('from', 'channel')),
    loop('row', 'rows', 1, unrolled(width, tap), advance('input', 'rowStep')),
    unrolled(DEPTHWISE_TILE, (pixel) =>
      store(plus(plus('to', 'channel'), times('size', pixel)), activated(`v_sum${pixel}`, madd)),
    ),
  ];
  const nextTile = [advance('from', times('fromStep', DEPTHWISE_TILE)), advance('to', times('size', DEPTHWISE_TILE))];
  return kernel(
    `depthwise${width}`,
    loop('pixel', 'pixels', DEPTHWISE_TILE, loop('channel', 'size', 16, ...fourChannels), ...nextTile),
  );
}

/** `to = from · factors · gain + terms`, which also copies, sums, pools and enlarges, given the right steps. */
function combine(madd: MultiplyAdd): string {
  const factor = op('f32x4.mul', load(plus('factors', 'at')), op('f32x4.splat', 'f_gain'));
  const channels = loop(
    'at',
    'size',
    16,
    store(plus('to', 'at'), madd(load(plus('from', 'at')), factor, load(plus('terms', 'at')))),
  );
  const next = [advance('to', 'toStep'), advance('from', 'fromStep'), advance('terms', 'termStep')];
  return kernel('combine', loop('pixel', 'pixels', 1, channels, ...next));
}

const eachFloat = (...lines: string[]): string => loop('at', 'size', 4, ...lines);
const floatIn = (row: string): string => op('f32.load', plus(row, 'at'));
const write = (value: Term): string => op('f32.store', plus('to', 'at'), value);
const sumOf = (value: Term): string =>
  `${set('f_sum', float(0))} ${eachFloat(set('f_sum', op('f32.add', 'f_sum', value)))}`;

function scalarKernels(): string[] {
  const zeros = [op('memory.fill', 'to', 0, 'margin'), advance('to', 'margin')];
  const row = [op('memory.copy', 'to', 'from', 'size'), advance('to', 'size'), advance('from', 'size')];
  const mean = op('f32.div', 'f_sum', op('f32.convert_i32_u', op('i32.div_u', 'size', 4)));
  const centred = op('f32.sub', floatIn('from'), 'f_mean');
  return [
    kernel('pad', loop('row', 'rows', 1, ...zeros, ...row, ...zeros)),
    kernel(
      'transpose',
      loop(
        'pixel',
        'pixels',
        1,
        eachFloat(op('f32.store', plus('to', times(op('i32.div_u', 'at', 4), 'toStep')), floatIn('from'))),
        advance('to', 4),
        advance('from', 'fromStep'),
      ),
    ),
    kernel(
      'swish',
      eachFloat(write(op('f32.div', floatIn('to'), op('f32.add', float(1), exp(op('f32.neg', floatIn('to'))))))),
    ),
    kernel(
      'softmax',
      loop(
        'pixel',
        'pixels',
        1,
        set('f_largest', op('f32.load', 'to')),
        eachFloat(set('f_largest', op('f32.max', 'f_largest', floatIn('to')))),
        eachFloat(write(exp(op('f32.mul', op('f32.sub', floatIn('to'), 'f_largest'), 'f_gain')))),
        sumOf(floatIn('to')),
        eachFloat(write(op('f32.div', floatIn('to'), 'f_sum'))),
        advance('to', 'toStep'),
      ),
    ),
    kernel(
      'normalise',
      loop(
        'pixel',
        'pixels',
        1,
        sumOf(floatIn('from')),
        set('f_mean', mean),
        sumOf(op('f32.mul', centred, centred)),
        set('f_spread', op('f32.sqrt', op('f32.add', mean, float(1e-5)))),
        eachFloat(write(op('f32.div', centred, 'f_spread'))),
        advance('to', 'fromStep'),
        advance('from', 'fromStep'),
      ),
    ),
  ];
}

export function kernelCode(fused: boolean): Uint8Array<ArrayBuffer> {
  const madd: MultiplyAdd = (a, b, sum) =>
    fused ? op('f32x4.relaxed_madd', a, b, sum) : op('f32x4.add', op('f32x4.mul', a, b), sum);
  const kernels = [dense(madd), depthwise(3, madd), depthwise(5, madd), combine(madd), ...scalarKernels()];
  const head = '(import "Math" "exp" (func $exp (param f64) (result f64))) (memory (export "memory") 1)';
  return new Uint8Array(compile(`(module ${head} ${kernels.join('\n')})`));
}

/** Safari has no fused multiply-add. */
export function bestKernelCode(): Uint8Array<ArrayBuffer> {
  const fused = kernelCode(true);
  return WebAssembly.validate(fused) ? fused : kernelCode(false);
}
