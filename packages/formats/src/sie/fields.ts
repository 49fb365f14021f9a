const TAB = 9;
const SPACE = 32;
const QUOTE = 34;
const BACKSLASH = 92;
const OPENING_BRACE = 123;
const CLOSING_BRACE = 125;
const NO_BREAK_SPACE = 160;

/** An object list is one field. */
export type Field = string | string[];

function isBlank(code: number): boolean {
  return code === SPACE || code === TAB || code === NO_BREAK_SPACE;
}

/**
 * Real files have bare quotes inside texts, paths that end in a backslash, and texts with no closing quote.
 * So only a quote that a separator follows ends a text, and an escaped one does when no other can.
 */
function closingQuote(line: string, from: number, inList: boolean): number {
  let escaped = line.length;
  for (let at = line.indexOf('"', from); at !== -1; at = line.indexOf('"', at + 1)) {
    const next = line.charCodeAt(at + 1);
    if (at + 1 < line.length && !isBlank(next) && !(inList && next === CLOSING_BRACE)) continue;
    if (line.charCodeAt(at - 1) !== BACKSLASH) return at;
    escaped = at;
  }
  return escaped;
}

function wordEnd(line: string, from: number, inList: boolean): number {
  let at = from + 1;
  for (; at < line.length; at++) {
    const code = line.charCodeAt(at);
    if (isBlank(code) || (inList && code === CLOSING_BRACE)) break;
  }
  return at;
}

/** A record's label and fields. */
export function splitFields(line: string): Field[] {
  const fields: Field[] = [];
  let list: string[] | undefined;
  for (let at = 0; at < line.length; ) {
    const code = line.charCodeAt(at);
    if (isBlank(code)) at++;
    else if (code === (list ? CLOSING_BRACE : OPENING_BRACE)) {
      list = list ? undefined : [];
      if (list) fields.push(list);
      at++;
    } else if (code === QUOTE) {
      const end = closingQuote(line, at + 1, list !== undefined);
      const text = line.slice(at + 1, end);
      (list ?? fields).push(text.includes('\\"') ? text.replaceAll('\\"', '"') : text);
      at = end + 1;
    } else {
      const end = wordEnd(line, at, list !== undefined);
      (list ?? fields).push(line.slice(at, end));
      at = end;
    }
  }
  return fields;
}

/** A field as text, empty when it is missing. */
export function textAt(fields: readonly Field[], index: number): string {
  const field = fields[index];
  return typeof field === 'string' ? field.trim() : '';
}
