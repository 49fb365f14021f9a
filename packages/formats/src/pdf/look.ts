// The product's look, restrained for print. Lengths are in points.

export const PAGE = { width: 595.28, height: 841.89, margin: 48, top: 44, bottom: 778 } as const;
export const TEXT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const COLOURS = {
  ink: '#0C1330',
  muted: '#505975',
  hairline: '#D5DAE6',
  panel: '#EEF1F7',
  sign: '#0B35C7',
  doubt: '#7A4A00',
  fault: '#B3161F',
} as const;

export type Colour = keyof typeof COLOURS;

export interface TextStyle {
  readonly weight: 'regular' | 'bold';
  readonly size: number;
  readonly leading: number;
  readonly colour: Colour;
}

function style(weight: TextStyle['weight'], size: number, leading: number, colour: Colour = 'ink'): TextStyle {
  return { weight, size, leading, colour };
}

export const STYLES = {
  title: style('bold', 24, 28),
  company: style('bold', 11, 14, 'sign'),
  lead: style('regular', 11, 15, 'muted'),
  heading: style('bold', 11, 14),
  body: style('regular', 9.5, 13),
  strong: style('bold', 9.5, 13),
  dense: style('regular', 8.5, 11),
  denseStrong: style('bold', 8.5, 11),
  label: style('bold', 7.5, 10, 'muted'),
  small: style('regular', 7.5, 10, 'muted'),
} as const;
