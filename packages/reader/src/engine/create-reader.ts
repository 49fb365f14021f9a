import type { DocumentFile, PageShape, Reader, Reading, ReadOptions, ReadStep } from '../document-reader.ts';
import { readFields } from '../fields/read-fields.ts';
import { inspectFile, isPhoto } from '../file-kind.ts';
import type { PdfDocument } from '../pdf/pdf-document.ts';
import { readInvoiceXml, readStructured } from '../structured/read-structured.ts';
import type { DocumentText, Engine } from './engine.ts';
import { createQueue } from './queue.ts';
import { createRenderer } from './renderer.ts';

const shapeOf = ({ width, height, rotation }: PageShape): PageShape => ({ width, height, rotation });

async function fieldsOf({ pages, look }: DocumentText, { onStep }: ReadOptions): Promise<Reading> {
  return { ...(await readFields(pages, { look, onStep })), pages: pages.map(shapeOf) };
}

async function readPdf(engine: Engine, pdf: PdfDocument, options: ReadOptions): Promise<Reading> {
  for (const xml of pdf.xmlAttachments()) {
    const fields = readInvoiceXml(xml, options);
    if (fields) return { ...fields, pages: pdf.pageSizes.map((size) => ({ ...size, rotation: 0 })) };
  }
  return fieldsOf(await engine.pdfText(pdf, options), options);
}

async function readFile(engine: Engine, file: DocumentFile, options: ReadOptions): Promise<Reading> {
  const { kind } = inspectFile(file);
  if (isPhoto(kind)) return fieldsOf(await engine.photoText(file, kind, options), options);
  if (kind === 'pdf') return engine.withPdf(file, options.password, (pdf) => readPdf(engine, pdf, options));
  return readStructured(file, kind, {
    onStep: options.onStep,
    readAttachment: (attachment) => readFile(engine, attachment, options),
  });
}

/** Reads one document at a time, which bounds the memory. A page can be drawn in the meantime. */
export function createReader(engine: Engine): Reader {
  const inTurn = createQueue();
  return {
    ...createRenderer(engine),
    warm: () => inTurn(engine.warm),
    read: (file, options = {}) =>
      inTurn(async () => {
        const steps: ReadStep[] = [];
        const onStep = (step: ReadStep): void => {
          steps.push(step);
          options.onStep?.(step);
        };
        return { ...(await readFile(engine, file, { password: options.password, onStep })), steps };
      }),
  };
}
