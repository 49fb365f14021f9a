import Table from 'cli-table3';

/** Users' text must not move the cursor or recolour the terminal. */
export function printable(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ');
}

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value));
}

const NO_BORDERS = Object.fromEntries(
  'top top-mid top-left top-right bottom bottom-mid bottom-left bottom-right left left-mid mid mid-mid right right-mid'
    .split(' ')
    .map((border) => [border, '']),
);

/** The library's layout slows down sharply on long tables, so they are set a screenful at a time. */
const ROWS_PER_TABLE = 200;

export function printTable(
  head: readonly string[],
  rows: readonly (readonly string[])[],
  rightAligned: readonly number[] = [],
): void {
  for (let first = 0; first === 0 || first < rows.length; first += ROWS_PER_TABLE) {
    const table = new Table({
      head: [...head],
      colAligns: head.map((_, column) => (rightAligned.includes(column) ? 'right' : 'left')),
      chars: { ...NO_BORDERS, middle: '  ' },
      style: { head: [], border: [], 'padding-left': 0, 'padding-right': 0 },
    });
    table.push(...rows.slice(first, first + ROWS_PER_TABLE).map((row) => row.map(printable)));
    console.log(table.toString());
  }
}
