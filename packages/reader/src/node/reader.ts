import { availableParallelism } from 'node:os';
import type { DocumentFile, Reader, ReadOptions } from '../document-reader.ts';
import { createReader } from '../engine/create-reader.ts';
import { createEngine, type DocumentText } from '../engine/engine.ts';
import { MOST_THREADS } from '../engine/runtime.ts';
import { inspectFile, isPhoto } from '../file-kind.ts';
import { nodeRuntime } from './runtime.ts';

export interface NodeReader extends Reader {
  /** What the field rules get from a photo or a PDF. Undefined for a document that is only text. */
  readText(file: DocumentFile, options?: ReadOptions): Promise<DocumentText | undefined>;
  close(): Promise<void>;
}

export interface NodeReaderOptions {
  readonly threads?: number;
}

/** Cheap to create: models and libraries load at first need. */
export function createNodeReader(options: NodeReaderOptions = {}): NodeReader {
  const threads =
    options.threads ?? (Number(process.env.READER_THREADS) || Math.min(MOST_THREADS, availableParallelism()));
  const engine = createEngine(nodeRuntime(threads));
  return {
    ...createReader(engine),
    close: engine.release,
    async readText(file, readOptions = {}) {
      const { kind } = inspectFile(file);
      if (isPhoto(kind)) return engine.photoText(file, kind, readOptions);
      if (kind !== 'pdf') return undefined;
      return engine.withPdf(file, readOptions.password, (pdf) => engine.pdfText(pdf, readOptions));
    },
  };
}
