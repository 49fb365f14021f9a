import type { DocumentFile, ReadOptions, ReadStep } from '../document-reader.ts';
import type { PhotoKind } from '../file-kind.ts';
import { type GreyImage, greyFromRgba } from '../ocr/grey-image.ts';
import { createOcr, type OcrSession } from '../ocr/ocr.ts';
import type { PageText, SecondLook } from '../page-text.ts';
import { openPdf, type PdfDocument } from '../pdf/pdf-document.ts';
import { loadPdfium } from '../pdf/pdfium.ts';
import { hasSoundText, textLayer } from '../pdf/text-layer.ts';
import { decodeHeic } from './heic.ts';
import { once } from './once.ts';
import { type Picture, type RgbaImage, type Runtime, type Size, scaled } from './runtime.ts';
import { STEPS } from './steps.ts';

export interface DocumentText {
  /** One for each page of the document. A page that was skipped has no spans. */
  readonly pages: readonly PageText[];
  readonly look: SecondLook;
}

/** Opens photos and PDFs and gets their text. It knows nothing of fields. */
export interface Engine {
  withPicture<Result>(source: Uint8Array | RgbaImage, use: (picture: Picture) => Promise<Result>): Promise<Result>;
  withPhoto<Result>(file: DocumentFile, kind: PhotoKind, use: (photo: Picture) => Promise<Result>): Promise<Result>;
  withPdf<Result>(
    file: DocumentFile,
    password: string | undefined,
    use: (pdf: PdfDocument) => Promise<Result>,
  ): Promise<Result>;
  photoText(file: DocumentFile, kind: PhotoKind, options: ReadOptions): Promise<DocumentText>;
  pdfText(pdf: PdfDocument, options: ReadOptions): Promise<DocumentText>;
  warm(): Promise<void>;
  release(): Promise<void>;
}

/** By area and not by side, so that a long receipt keeps its width. */
const WORKING_PIXELS = 3_500_000;
/** Of a longer scan, the first pages and the last are read. */
const MOST_SCANNED_PAGES = 8;

const workingScale = ({ width, height }: Size): number => Math.sqrt(WORKING_PIXELS / (width * height));

async function readPixels(
  session: OcrSession,
  image: GreyImage,
  page: number,
  onStep?: (step: ReadStep) => void,
): Promise<PageText> {
  const text = await session.readPage(image, page);
  if (text.rotation !== 0) onStep?.(STEPS.turned());
  onStep?.(STEPS.linesRead(text.spans.length));
  return text;
}

export function createEngine(runtime: Runtime): Engine {
  const ocr = createOcr(runtime);
  const pdfium = once(() => loadPdfium(runtime));

  const withPicture: Engine['withPicture'] = async (source, use) => {
    const picture = await runtime.picture(source);
    try {
      return await use(picture);
    } finally {
      picture.close();
    }
  };

  // A new HEIC decoder for each file, since its memory cannot shrink.
  const withPhoto: Engine['withPhoto'] = async ({ bytes }, kind, use) =>
    withPicture(kind === 'heic' ? await decodeHeic(await runtime.heif(), bytes) : bytes, use);

  return {
    withPicture,
    withPhoto,
    warm: ocr.warm,
    release: ocr.release,

    async withPdf({ bytes }, password, use) {
      const pdf = openPdf(await pdfium(), bytes, password);
      try {
        return await use(pdf);
      } finally {
        pdf.close();
      }
    },

    async photoText(file, kind, { onStep }) {
      const image = await withPhoto(file, kind, (photo) => photo.grey(scaled(photo, Math.min(1, workingScale(photo)))));
      onStep?.(STEPS.photo());
      const look = ocr.session();
      return { pages: [await readPixels(look, image, 0, onStep)], look };
    },

    async pdfText(pdf, { onStep }) {
      const look = ocr.session();
      const layers = pdf.pageSizes.map((_, page) => {
        const content = pdf.content(page);
        return hasSoundText(content) ? textLayer(content, page) : undefined;
      });
      const scanned = layers.flatMap((layer, page) => (layer ? [] : [page]));
      const skipped = scanned.slice(MOST_SCANNED_PAGES - 1, -1);
      if (scanned.length < layers.length) onStep?.(STEPS.textPages(layers.length - scanned.length));
      const pages: PageText[] = [];
      for (const [page, size] of pdf.pageSizes.entries()) {
        const layer = layers[page];
        if (layer || skipped.includes(page)) {
          pages.push(layer ?? { ...size, rotation: 0, origin: 'pixels', spans: [] });
          continue;
        }
        onStep?.(STEPS.scannedPage(page));
        const image = greyFromRgba(pdf.render(page, scaled(size, workingScale(size))));
        pages.push(await readPixels(look, image, page, onStep));
      }
      if (skipped.length > 0) onStep?.(STEPS.pagesSkipped(skipped.length));
      return { pages, look };
    },
  };
}
