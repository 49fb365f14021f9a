import type { DocumentFile, DocumentRenderer, PagePicture, PageShape } from '../document-reader.ts';
import { type FileKind, inspectFile, isPhoto } from '../file-kind.ts';
import { refuseFile } from '../file-refusals.ts';
import { mainAttachment } from '../structured/email.ts';
import type { Engine } from './engine.ts';
import { createQueue } from './queue.ts';
import { type Picture, type Size, scaled, turned } from './runtime.ts';

const LONGEST_SIDE_PIXELS = 4096;

const unturned = ({ width, height }: Size): PageShape => ({ width, height, rotation: 0 });
const scaleFor = ({ width, height }: Size, longSide: number): number =>
  Math.min(longSide, LONGEST_SIDE_PIXELS) / Math.max(width, height);

/** The file whose pages are shown: for a mail, its attachment. */
async function shownFile(file: DocumentFile): Promise<{ file: DocumentFile; kind: FileKind }> {
  const shown = (inspectFile(file).kind === 'email' && (await mainAttachment(file))) || file;
  return { file: shown, kind: inspectFile(shown).kind };
}

async function draw(picture: Picture, size: Size, rotation: PageShape['rotation']): Promise<PagePicture> {
  return { ...turned(size, rotation), jpeg: await picture.jpeg(size, rotation) };
}

export function createRenderer(engine: Engine): DocumentRenderer {
  const inTurn = createQueue();
  return {
    pages: (original, password) =>
      inTurn(async () => {
        const { file, kind } = await shownFile(original);
        if (isPhoto(kind)) return engine.withPhoto(file, kind, async (photo) => [unturned(photo)]);
        return kind === 'pdf' ? engine.withPdf(file, password, async (pdf) => pdf.pageSizes.map(unturned)) : [];
      }),

    render: (original, { page, rotation, longSidePixels, password }) =>
      inTurn(async () => {
        const { file, kind } = await shownFile(original);
        if (isPhoto(kind) && page === 0) {
          return engine.withPhoto(file, kind, (photo) =>
            draw(photo, scaled(photo, Math.min(1, scaleFor(photo, longSidePixels))), rotation),
          );
        }
        if (kind !== 'pdf') throw refuseFile.noSuchPage(page + 1);
        const pixels = await engine.withPdf(file, password, async (pdf) => {
          const size = pdf.pageSizes[page];
          if (!size) throw refuseFile.noSuchPage(page + 1);
          return pdf.render(page, scaled(size, scaleFor(size, longSidePixels)));
        });
        return engine.withPicture(pixels, (picture) => draw(picture, pixels, rotation));
      }),
  };
}
