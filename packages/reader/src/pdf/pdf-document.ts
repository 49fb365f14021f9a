import type { RgbaImage, Size } from '../engine/runtime.ts';
import { LIMITS, refuseFile } from '../file-refusals.ts';
import { type PageContent, pageContent } from './page-content.ts';
import { floatsFrom, heap, type Pdfium, withMemory } from './pdfium.ts';

export interface PdfDocument {
  /** In points, as each page is shown. */
  readonly pageSizes: readonly Size[];
  content(page: number): PageContent;
  render(page: number, size: Size): RgbaImage;
  /** The embedded files whose names end in .xml, where Factur-X and ZUGFeRD keep the invoice. */
  xmlAttachments(): Uint8Array[];
  close(): void;
}

const PASSWORD_ERROR = 4;
const FOUR_BYTES_A_PIXEL = 4;
const WITH_ANNOTATIONS = 0x01;
const RGBA_ORDER = 0x10;
const NAME_BYTES = 1024;
const LARGEST_XML_BYTES = 20e6;

export function openPdf(pdfium: Pdfium, bytes: Uint8Array, password = ''): PdfDocument {
  const { malloc, free } = pdfium.pdfium.wasmExports;
  const pointer = malloc(bytes.length);
  heap(pdfium).set(bytes, pointer);
  const document = pdfium.FPDF_LoadMemDocument(pointer, bytes.length, password);
  if (document === 0) {
    const locked = pdfium.FPDF_GetLastError() === PASSWORD_ERROR;
    free(pointer);
    if (!locked) throw refuseFile.fileDamaged();
    throw password === '' ? refuseFile.passwordNeeded() : refuseFile.passwordWrong();
  }
  const close = (): void => {
    pdfium.FPDF_CloseDocument(document);
    free(pointer);
  };

  function withPage<Result>(index: number, use: (page: number) => Result): Result {
    const page = pdfium.FPDF_LoadPage(document, index);
    if (page === 0) throw refuseFile.fileDamaged();
    try {
      return use(page);
    } finally {
      pdfium.FPDF_ClosePage(page);
    }
  }

  try {
    return {
      pageSizes: pageSizes(pdfium, document),
      content: (index) => withPage(index, (page) => pageContent(pdfium, page)),
      render: (index, size) => withPage(index, (page) => render(pdfium, page, size)),
      xmlAttachments: () => xmlAttachments(pdfium, document),
      close,
    };
  } catch (error) {
    close();
    throw error;
  }
}

function pageSizes(pdfium: Pdfium, document: number): Size[] {
  const length = pdfium.FPDF_GetPageCount(document);
  if (length < 1) throw refuseFile.fileDamaged();
  if (length > LIMITS.pages) throw refuseFile.tooManyPages(length);
  return Array.from({ length }, (_, index) => {
    const [width, height] = floatsFrom(pdfium, 2, (out) => pdfium.FPDF_GetPageSizeByIndexF(document, index, out));
    if (!width || !height) throw refuseFile.fileDamaged();
    return { width, height };
  });
}

function render(pdfium: Pdfium, page: number, { width, height }: Size): RgbaImage {
  const bytes = width * height * 4;
  return withMemory(pdfium, bytes, (pointer) => {
    heap(pdfium).fill(255, pointer, pointer + bytes);
    const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, FOUR_BYTES_A_PIXEL, pointer, width * 4);
    pdfium.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS | RGBA_ORDER);
    pdfium.FPDFBitmap_Destroy(bitmap);
    return { width, height, rgba: new Uint8ClampedArray(heap(pdfium).buffer.slice(pointer, pointer + bytes)) };
  });
}

function xmlAttachments(pdfium: Pdfium, document: number): Uint8Array[] {
  const files: Uint8Array[] = [];
  for (let index = 0; index < pdfium.FPDFDoc_GetAttachmentCount(document); index++) {
    const attachment = pdfium.FPDFDoc_GetAttachment(document, index);
    withMemory(pdfium, NAME_BYTES, (out) => {
      const nameBytes = pdfium.FPDFAttachment_GetName(attachment, out, NAME_BYTES);
      if (nameBytes === 0 || nameBytes > NAME_BYTES || !/\.xml$/i.test(pdfium.pdfium.UTF16ToString(out))) return;
      if (!pdfium.FPDFAttachment_GetFile(attachment, 0, 0, out)) return;
      const length: number = pdfium.pdfium.getValue(out, 'i32');
      if (length <= 0 || length > LARGEST_XML_BYTES) return;
      withMemory(pdfium, length, (pointer) => {
        pdfium.FPDFAttachment_GetFile(attachment, pointer, length, out);
        files.push(heap(pdfium).slice(pointer, pointer + length));
      });
    });
  }
  return files;
}
