import type { Canvas } from './canvas.ts';
import { type Colour, PAGE, TEXT_WIDTH, type TextStyle } from './look.ts';

/** Runs content down the pages, starting a new one when it is full. */
export class Flow {
  readonly canvas: Canvas;
  /** Where the next thing goes, from the page's top. */
  y: number = PAGE.top;
  /** Drawn on each new page, under its head: the heads of a table that goes on. */
  repeat: (() => void) | undefined;
  private readonly drawHead: (flow: Flow) => void;
  /** Where this page's own content starts. */
  private start: number = PAGE.top;

  constructor(canvas: Canvas, drawHead: (flow: Flow) => void) {
    this.canvas = canvas;
    this.drawHead = drawHead;
    this.newPage();
  }

  newPage(): void {
    const { repeat } = this;
    this.repeat = undefined;
    this.canvas.addPage();
    this.y = PAGE.top;
    this.drawHead(this);
    repeat?.();
    this.repeat = repeat;
    this.start = this.y;
  }

  /** Starts a new page unless so much is left of this one, or nothing is on it yet. */
  need(height: number): void {
    if (this.y + height > PAGE.bottom && this.y > this.start) this.newPage();
  }

  /** Space that is dropped at the top of a page. */
  gap(height: number): void {
    if (this.y > this.start) this.y += height;
  }

  rule(thickness: number, colour: Colour): void {
    this.canvas.fill({ x: PAGE.margin, y: this.y, width: TEXT_WIDTH, height: thickness }, colour);
  }

  /** With a bar, the text is set in beside a stroke of that colour. */
  paragraph(text: string, style: TextStyle, bar?: Colour): void {
    const indent = bar ? 10 : 0;
    for (const line of this.canvas.lines(text, style, TEXT_WIDTH - indent)) {
      this.need(style.leading);
      if (bar) this.canvas.fill({ x: PAGE.margin, y: this.y, width: 2.5, height: style.leading + 0.2 }, bar);
      this.canvas.text(line, style, PAGE.margin + indent, this.y);
      this.y += style.leading;
    }
  }
}
