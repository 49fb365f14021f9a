import type { IsoDate } from '@bookkeeping/ledger/dates';
import { sum } from '@bookkeeping/ledger/money';
import { addToChecksum, matchesChecksum } from './checksum.ts';
import { decodeSie } from './encoding.ts';
import { type Field, splitFields, textAt } from './fields.ts';
import { MAX_SIE_VERIFICATIONS, type SieFile, type SieVerification } from './file.ts';
import { readAmount, readDate, readRecord } from './records.ts';
import { checkSieSize, refuse } from './refusals.ts';

const LINES_PER_PAUSE = 20_000;

interface Reading {
  readonly file: SieFile;
  /** A year has few days and many verifications, so each spelling is read once. */
  readonly dates: Map<string, IsoDate | undefined>;
  open?: SieVerification;
  /** Runs between the two #KSUMMA records. */
  checksum?: number;
}

function emptyFile(): SieFile {
  return {
    type: 1,
    program: '',
    companyName: '',
    orgNumber: '',
    companyType: '',
    address: [],
    currency: 'SEK',
    flagged: false,
    years: [],
    accountNames: new Map(),
    accountTypes: new Map(),
    opening: new Map(),
    closingBefore: new Map(),
    closing: new Map(),
    results: new Map(),
    verifications: [],
    addedRows: 0,
    removedRows: 0,
    rowsWithObjects: 0,
    strayLines: [],
    damagedLetters: false,
  };
}

function dateOf({ dates }: Reading, text: string): IsoDate | undefined {
  if (!dates.has(text)) dates.set(text, readDate(text));
  return dates.get(text);
}

function openVerification(reading: Reading, fields: readonly Field[], line: number): void {
  if (reading.open) throw refuse.sieUnclosed(reading.open.line);
  const date = dateOf(reading, textAt(fields, 3));
  if (!date) throw refuse.sieDateInvalid(line, textAt(fields, 3));
  reading.open = {
    line,
    series: textAt(fields, 1),
    number: textAt(fields, 2),
    date,
    text: textAt(fields, 4),
    registeredOn: dateOf(reading, textAt(fields, 5)),
    rows: [],
  };
  if (reading.file.verifications.push(reading.open) > MAX_SIE_VERIFICATIONS) throw refuse.sieTooLarge();
}

function readRow({ file, open }: Reading, fields: readonly Field[], line: number): void {
  if (!open) throw refuse.sieRowAstray(line);
  const objects = fields[2];
  const amountAt = Array.isArray(objects) ? 3 : 2;
  if (amountAt === 3 && objects?.length) file.rowsWithObjects++;
  open.rows.push({
    account: textAt(fields, 1),
    amount: readAmount(textAt(fields, amountAt), line),
    text: textAt(fields, amountAt + 2),
  });
}

function readChecksum(reading: Reading, stated: string): void {
  const { checksum, file } = reading;
  if (stated !== '' && checksum !== undefined) file.checksum = matchesChecksum(checksum, stated) ? 'valid' : 'invalid';
  reading.checksum = stated === '' ? (checksum ?? 0) : undefined;
}

function readLine(reading: Reading, content: string, line: number): void {
  const { file } = reading;
  if (content === '' || content === '{') return;
  if (content === '}') reading.open = undefined;
  else if (content[0] !== '#') file.strayLines.push(line);
  else {
    const fields = splitFields(content);
    const label = fields[0] === '#TRANS' ? '#TRANS' : textAt(fields, 0).toUpperCase();
    if (reading.checksum !== undefined && label !== '#KSUMMA')
      reading.checksum = addToChecksum(reading.checksum, fields);
    if (label === '#TRANS') readRow(reading, fields, line);
    else if (label === '#VER') openVerification(reading, fields, line);
    else if (label === '#RTRANS') file.addedRows++;
    else if (label === '#BTRANS') file.removedRows++;
    else if (label === '#KSUMMA') readChecksum(reading, textAt(fields, 1));
    else if (label === '#FLAGGA' && file.accountNames.size + file.opening.size + file.verifications.length > 0) {
      throw refuse.sieJoined(line);
    } else readRecord(file, label, fields, line);
  }
}

/** Fortnox and many editors write no last line end, so its absence alone does not show a cut. */
function looksWhole(lastLine: string): boolean {
  return /^\}?$|^#KSUMMA\s+-?\d+$|^#(?!VER|TRANS)\w+\s.*(\.\d\d(\s+\S+)?|\S")$/i.test(lastLine.slice(0, 500));
}

/** An amount without decimals may have lost digits, but then the year no longer adds up. */
function addsUp(file: SieFile): boolean {
  const closing = sum(new Map([...file.results, ...file.closing]).values());
  return file.closing.size > 0 && closing === sum(file.opening.values());
}

function readLastLine(reading: Reading, content: string, line: number): void {
  const whole = looksWhole(content);
  if (!whole && !/^#\w+\s.*\s-?\d+(\.\d)?$/.test(content.slice(0, 500))) throw refuse.sieCutOff(line);
  if (!whole && reading.file.type === 4) throw refuse.sieCutOff(line);
  readLine(reading, content, line);
  if (!whole && !addsUp(reading.file)) throw refuse.sieCutOff(line);
}

/** Reads SIE types 1 to 4. `pause` is awaited now and then with the share that is read, and may throw to stop. */
export async function readSie(bytes: Uint8Array, pause?: (share: number) => Promise<void> | void): Promise<SieFile> {
  checkSieSize(bytes.length);
  // Old programs end the file with Ctrl-Z, and pad with NUL.
  const text = decodeSie(bytes)
    .normalize('NFC')
    .replace(/\r(?!\n)/g, '\n')
    .replaceAll('\x1a', '')
    .replaceAll('\0', '');
  if (!/^[ \t]*#(FLAGGA|SIETYP|FNAMN|RAR|VER)[ \t]/im.test(text.slice(0, 10_000))) throw refuse.notSie();
  const reading: Reading = { file: emptyFile(), dates: new Map() };
  let line = 0;
  for (let start = 0; start < text.length; ) {
    const lineEnd = text.indexOf('\n', start);
    const end = lineEnd === -1 ? text.length : lineEnd;
    const content = text.slice(start, end).trim();
    line++;
    if (lineEnd === -1) readLastLine(reading, content, line);
    else readLine(reading, content, line);
    start = end + 1;
    if (line % LINES_PER_PAUSE === 0) await pause?.(end / text.length);
  }
  if (reading.open || reading.checksum !== undefined) throw refuse.sieCutOff(line);
  reading.file.damagedLetters = text.includes('\ufffd');
  return reading.file;
}
