import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { Runtime } from '../engine/runtime.ts';

export type Pdfium = WrappedPdfiumModule;

export async function loadPdfium(runtime: Runtime): Promise<Pdfium> {
  const { init } = await import('@embedpdf/pdfium');
  const wasmBinary = await runtime.asset('pdfium.wasm');
  const pdfium = await init({ wasmBinary, locateFile: (name: string) => name });
  pdfium.PDFiumExt_Init();
  return pdfium;
}

/** A view that holds only until PDFium next allocates. */
export function heap({ pdfium }: Pdfium): Uint8Array<ArrayBuffer> {
  return (pdfium as unknown as { HEAPU8: Uint8Array<ArrayBuffer> }).HEAPU8;
}

export function withMemory<Result>(pdfium: Pdfium, bytes: number, use: (pointer: number) => Result): Result {
  const pointer = pdfium.pdfium.wasmExports.malloc(bytes);
  if (pointer === 0) throw new Error('PDFium is out of memory');
  try {
    return use(pointer);
  } finally {
    pdfium.pdfium.wasmExports.free(pointer);
  }
}

/** The floats that a call writes to the pointer that it is given. */
export function floatsFrom(pdfium: Pdfium, count: number, call: (pointer: number) => unknown): number[] {
  return withMemory(pdfium, 4 * count, (pointer) => {
    heap(pdfium).fill(0, pointer, pointer + 4 * count);
    call(pointer);
    return [...new Float32Array(heap(pdfium).buffer, pointer, count)];
  });
}
