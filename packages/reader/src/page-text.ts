import type { PageShape, Place } from './document-reader.ts';

/** A run of text on one baseline with no wide gap in it: a label, an amount or a whole line. */
export interface TextSpan {
  readonly text: string;
  /** With the page's skew taken out, so that spans of one row share a height. Units of the page's shape. */
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
  /** Where to highlight it. */
  readonly place?: Place;
  /** From 0 to 1; 1 for text that was not read from pixels. */
  readonly confidence: number;
}

/** What the field rules get for each page, in no particular order of spans. */
export interface PageText extends PageShape {
  readonly origin: 'pixels' | 'textLayer' | 'plainText';
  readonly spans: readonly TextSpan[];
}

/** Slow, closer looks that the field rules may ask for on spans that were read from pixels. */
export interface SecondLook {
  /** Each span's text with Å, Ä, Ö, € and spaces restored, in the same order. */
  spell(spans: readonly TextSpan[]): Promise<readonly string[]>;
  /** Other readings of each span, from another cut and contrast, in the same order. */
  reread(spans: readonly TextSpan[]): Promise<readonly (readonly string[])[]>;
}
