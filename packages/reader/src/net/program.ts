import { KERNELS, type KernelName } from './kernels.ts';

/** Memory for one intermediate result. It gets its address when the whole program is known. */
export interface Block {
  readonly bytes: number;
}

export interface Pointer {
  readonly block: Block;
  readonly offset: number;
}

export type Arguments<Name extends KernelName> = Record<(typeof KERNELS)[Name][number], number | Pointer>;

/** A network for one size of input, as a list of kernel calls that any worker can run. */
export interface Program {
  readonly calls: readonly (readonly [KernelName, ...number[]])[];
  readonly memoryBytes: number;
  readonly inputAt: number;
  readonly outputAt: number;
  readonly outputLength: number;
}

const ALIGNMENT = 64;
const aligned = (bytes: number): number => Math.ceil(bytes / ALIGNMENT) * ALIGNMENT;

export class ProgramWriter {
  readonly #calls: { readonly name: KernelName; readonly values: readonly (number | Pointer)[] }[] = [];
  readonly #lives = new Map<Block, { first: number; last: number }>();

  call<Name extends KernelName>(name: Name, named: Arguments<Name>): void {
    const values = KERNELS[name].map((parameter: keyof Arguments<Name>) => named[parameter]);
    for (const value of values) if (typeof value !== 'number') this.keep(value.block);
    this.#calls.push({ name, values });
  }

  /** The block must hold its content up to this point of the program. */
  keep(block: Block): void {
    const now = this.#calls.length;
    this.#lives.set(block, { first: this.#lives.get(block)?.first ?? now, last: now });
  }

  /** Blocks that are never needed at the same time share memory, from `start` and up. */
  finish(start: number, input: Block, output: Block, outputLength: number): Program {
    this.keep(output);
    const addresses = new Map<Block, number>();
    let live: { at: number; end: number; last: number }[] = [];
    let memoryBytes = start;
    for (const [block, { first, last }] of this.#lives) {
      live = live.filter((other) => other.last >= first).sort((a, b) => a.at - b.at);
      let at = aligned(start);
      for (const other of live) if (at + block.bytes > other.at) at = other.end;
      const end = aligned(at + block.bytes);
      live.push({ at, end, last });
      addresses.set(block, at);
      memoryBytes = Math.max(memoryBytes, end);
    }
    const address = (block: Block): number => addresses.get(block) ?? 0;
    const resolve = (value: number | Pointer): number =>
      typeof value === 'number' ? value : address(value.block) + value.offset;
    const calls = this.#calls.map(({ name, values }) => [name, ...values.map(resolve)] as const);
    return { calls, memoryBytes, inputAt: address(input), outputAt: address(output), outputLength };
  }
}
