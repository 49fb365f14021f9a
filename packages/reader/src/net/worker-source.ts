import type { Program } from './program.ts';

/** A worker gets one setup, then jobs. It answers each job with the program's output. */
export type WorkerMessage =
  | { readonly code: Uint8Array<ArrayBuffer>; readonly weights: Float32Array }
  | { readonly program: Program; readonly input: Float32Array };

interface Port {
  onmessage: (event: { data: WorkerMessage }) => void;
  postMessage(output: Float32Array, transfer: ArrayBuffer[]): void;
}

/** Travels to its thread as text, so it may use nothing from outside itself. */
function runPrograms(port: Port): void {
  let kernels: WebAssembly.Exports = {};
  const floats = (bytes: number): Float32Array<ArrayBuffer> => {
    const memory = kernels.memory as WebAssembly.Memory;
    const missing = bytes - memory.buffer.byteLength;
    if (missing > 0) memory.grow(Math.ceil(missing / 65_536));
    return new Float32Array(memory.buffer);
  };
  port.onmessage = ({ data }) => {
    if ('code' in data) {
      kernels = new WebAssembly.Instance(new WebAssembly.Module(data.code), { Math: { exp: Math.exp } }).exports;
      floats(data.weights.byteLength).set(data.weights);
      return;
    }
    const { calls, memoryBytes, inputAt, outputAt, outputLength } = data.program;
    const memory = floats(memoryBytes);
    memory.set(data.input, inputAt / 4);
    for (const [name, ...values] of calls) (kernels[name] as (...values: number[]) => void)(...values);
    const output = memory.slice(outputAt / 4, outputAt / 4 + outputLength);
    port.postMessage(output, [output.buffer]);
  };
}

/** The script of a worker. `port` is the expression that gives its end of the channel. */
export const workerSource = (port: string): string => `(${runPrograms})(${port});`;
