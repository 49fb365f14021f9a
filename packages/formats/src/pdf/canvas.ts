import { PDFDocument, PDFName, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';
import { strToU8, zlibSync } from 'fflate';
import type { PdfFonts } from './fonts.ts';
import { COLOURS, type Colour, PAGE, type TextStyle } from './look.ts';
import { embedTypeface, type Typeface } from './typeface.ts';
import { wrapText } from './wrap.ts';

/** From the page's top left corner. */
export interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

const BASELINE_FROM_MIDDLE = 0.33;

function fillOperator(hex: string): string {
  const channels = [1, 3, 5].map((at) => (Number.parseInt(hex.slice(at, at + 2), 16) / 255).toFixed(3));
  return `${channels.join(' ')} rg`;
}

const FILLS = Object.fromEntries(Object.entries(COLOURS).map(([name, hex]) => [name, fillOperator(hex)]));

const round = (length: number): number => Math.round(length * 100) / 100;

/**
 * Draws on A4 pages. pdf-lib keeps an object per operator until it saves, which a long journal cannot afford,
 * so each page's operators are written as text and compressed as soon as the page is left.
 */
export class Canvas {
  readonly document: PDFDocument;
  readonly pages: PDFPage[] = [];
  private readonly faces: Readonly<Record<TextStyle['weight'], Typeface>>;
  private page: PDFPage | undefined;
  private operators: string[] = [];

  private constructor(document: PDFDocument, regular: Typeface, bold: Typeface) {
    this.document = document;
    this.faces = { regular, bold };
  }

  static async open(fonts: PdfFonts): Promise<Canvas> {
    const document = await PDFDocument.create({ updateMetadata: false });
    return new Canvas(
      document,
      await embedTypeface(document, fonts.regular),
      await embedTypeface(document, fonts.bold),
    );
  }

  addPage(): void {
    const page = this.document.addPage([PAGE.width, PAGE.height]);
    for (const [weight, face] of Object.entries(this.faces)) page.node.setFontDictionary(PDFName.of(weight), face.ref);
    this.pages.push(page);
    this.turnTo(page);
  }

  /** Stores what was drawn, and goes on drawing on the given page. */
  turnTo(page: PDFPage | undefined): void {
    if (this.page && this.operators.length > 0) {
      const { context } = this.document;
      const packed = zlibSync(strToU8(this.operators.join('\n')), { level: 3, mem: 2 });
      this.page.node.addContentStream(context.register(context.stream(packed, { Filter: 'FlateDecode' })));
    }
    this.operators = [];
    this.page = page;
  }

  /** The text as the lines that `text` takes. Without a width, only line breaks part it. */
  lines(text: string, style: TextStyle, width = Number.POSITIVE_INFINITY): string[] {
    const face = this.faces[style.weight];
    return wrapText(face.printable(text), width, (piece) => face.width(piece, style.size));
  }

  width(line: string, style: TextStyle): number {
    return this.faces[style.weight].width(line, style.size);
  }

  /** One line, whose top is at `y`. */
  text(line: string, style: TextStyle, x: number, y: number, align: 'left' | 'right' = 'left'): void {
    if (line === '') return;
    const left = align === 'right' ? x - this.width(line, style) : x;
    const baseline = PAGE.height - y - style.leading / 2 - style.size * BASELINE_FROM_MIDDLE;
    const glyphs = this.faces[style.weight].encode(line);
    this.operators.push(
      `BT ${FILLS[style.colour]} /${style.weight} ${style.size} Tf ${round(left)} ${round(baseline)} Td ${glyphs} Tj ET`,
    );
  }

  fill({ x, y, width, height }: Box, colour: Colour): void {
    const bottom = PAGE.height - y - height;
    this.operators.push(`${FILLS[colour]} ${round(x)} ${round(bottom)} ${round(width)} ${round(height)} re f`);
  }

  picture(image: PDFRef, { x, y, width, height }: Box): void {
    this.page?.node.setXObject(PDFName.of('picture'), image);
    const bottom = PAGE.height - y - height;
    this.operators.push(`q ${round(width)} 0 0 ${round(height)} ${round(x)} ${round(bottom)} cm /picture Do Q`);
  }

  save(): Promise<Uint8Array> {
    this.turnTo(undefined);
    return this.document.save({ objectsPerTick: 2000 });
  }
}
