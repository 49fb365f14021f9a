/** Shorthand for writing WebAssembly text. A bare name stands for a local, and a number for a constant. */
export type Term = string | number;

const term = (value: Term): string =>
  typeof value === 'number' ? `(i32.const ${value})` : value.startsWith('(') ? value : `(local.get $${value})`;

export const op = (name: string, ...operands: Term[]): string => `(${name} ${operands.map(term).join(' ')})`;
export const set = (local: string, value: Term): string => op(`local.set $${local}`, value);
export const plus = (a: Term, b: Term): string => op('i32.add', a, b);
export const times = (a: Term, b: Term): string => op('i32.mul', a, b);
export const advance = (local: string, by: Term): string => set(local, plus(local, by));
export const load = (address: Term, offset = 0): string => op(`v128.load offset=${offset}`, address);
export const splat = (address: Term, offset = 0): string => op(`v128.load32_splat offset=${offset}`, address);
export const store = (address: Term, value: Term, offset = 0): string =>
  op(`v128.store offset=${offset}`, address, value);

/** The lines for each index, written out one after another. */
export const unrolled = (count: number, lines: (index: number) => string | string[]): string =>
  Array.from({ length: count }, (_, index) => lines(index))
    .flat()
    .join('\n');

/** A loop that runs at least once. */
export const loop = (counter: string, end: Term, step: number, ...body: string[]): string =>
  `${set(counter, 0)} (loop ${body.join('\n')} ${advance(counter, step)} ${op('br_if 0', op('i32.lt_s', counter, end))})`;

/** Locals are declared from their use: a name that starts with `v_` is a vector, with `f_` a float, else an integer. */
export function func(name: string, parameters: readonly string[], ...lines: string[]): string {
  const body = lines.join('\n');
  const typeOf = (local: string): string => (local.startsWith('v_') ? 'v128' : local.startsWith('f_') ? 'f32' : 'i32');
  const used = new Set(Array.from(body.matchAll(/local\.set \$(\w+)/g), ([, local = '']) => local));
  const locals = [...used].filter((local) => !parameters.includes(local));
  const declare = (keyword: string, names: readonly string[]): string =>
    names.map((local) => `(${keyword} $${local} ${typeOf(local)})`).join(' ');
  return `(func (export "${name}") ${declare('param', parameters)} ${declare('local', locals)}\n${body})`;
}
