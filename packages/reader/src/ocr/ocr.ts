import { once } from '../engine/once.ts';
import type { Runtime } from '../engine/runtime.ts';
import type { PageText, SecondLook, TextSpan } from '../page-text.ts';
import type { GreyImage, TiltedBox } from './grey-image.ts';
import { lendLetters } from './lend-letters.ts';
import { loadModels } from './models.ts';
import { pageLayout } from './page-layout.ts';
import { cutLine, readLines } from './read-lines.ts';
import { loadSpeller } from './speller.ts';

/** The reading of one document. It keeps the pages' pixels for second looks. */
export interface OcrSession extends SecondLook {
  readPage(image: GreyImage, page: number): Promise<PageText>;
}

export interface Ocr {
  warm(): Promise<void>;
  session(): OcrSession;
  release(): Promise<void>;
}

interface Source {
  readonly image: GreyImage;
  readonly box: TiltedBox;
  spelt?: string;
  reread?: readonly string[];
}

/** Other cuts of a line: how much wider and higher the box is, and how much the text is stretched. */
const OTHER_CUTS = [
  { sideMargin: 0.6, height: 1.15, stretch: 1.25 },
  { sideMargin: 0.3, height: 0.9, stretch: 0.7 },
] as const;

const keyOf = (span: TextSpan): string => `${span.place?.page}:${span.left}:${span.top}`;

export function createOcr(runtime: Runtime): Ocr {
  let loaded = false;
  const models = once(async () => {
    const result = await loadModels(runtime);
    loaded = true;
    return result;
  });
  const speller = once(() => loadSpeller(runtime));

  async function otherReadings({ image, box }: Source): Promise<readonly string[]> {
    const texts = new Set<string>();
    for (const { sideMargin, height, stretch } of OTHER_CUTS) {
      const other = { ...box, width: box.width + sideMargin * box.height, height: box.height * height };
      texts.add((await (await models()).recognise(cutLine(image, other, stretch))).text);
    }
    return [...texts].filter((text) => text !== '');
  }

  function session(): OcrSession {
    const sources = new Map<string, Source>();
    return {
      async readPage(image, page) {
        const read = await readLines(await models(), image);
        const text = pageLayout(read, image, page);
        text.spans.forEach((span, index) => {
          const box = read.lines[index]?.box;
          if (box) sources.set(keyOf(span), { image, box });
        });
        return text;
      },
      async spell(spans) {
        const texts: string[] = [];
        for (const span of spans) {
          const source = sources.get(keyOf(span));
          if (source) source.spelt ??= (await speller())(cutLine(source.image, source.box));
          texts.push(source?.spelt ? lendLetters(span.text, source.spelt) : span.text);
        }
        return texts;
      },
      async reread(spans) {
        const readings: (readonly string[])[] = [];
        for (const span of spans) {
          const source = sources.get(keyOf(span));
          if (source) source.reread ??= await otherReadings(source);
          readings.push(source?.reread ?? []);
        }
        return readings;
      },
    };
  }

  return {
    session,
    async warm() {
      await models();
      await speller();
    },
    async release() {
      if (loaded) (await models()).release();
    },
  };
}
