import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { sieText, ver } from '../../../../test-support/sie-text.ts';
import { splitFields } from './fields.ts';
import { figuresOf } from './figures.ts';
import { readSie } from './read.ts';

const read = (text: string) => readSie(iconv.encode(text, 'cp437'));
const PURCHASE = ver('A 1 20260304 "Inköp"', { 6110: 80, 1930: -80 });

describe('fields', () => {
  it.each([
    ['#TRANS\t1930 {1\t"10"}  -5.00', ['#TRANS', '1930', ['1', '10'], '-5.00']],
    ['#KONTO 1480 "F"rskott"', ['#KONTO', '1480', 'F"rskott']],
    ['#FNAMN "Åkeri \\"Ö\\" AB" x', ['#FNAMN', 'Åkeri "Ö" AB', 'x']],
    ['#FNR "C:\\bok\\" 2', ['#FNR', 'C:\\bok\\', '2']],
    ['#PROSA "utan slut', ['#PROSA', 'utan slut']],
    ['#VER "" "" 20260101', ['#VER', '', '', '20260101']],
  ])('splits %s', (line, fields) => expect(splitFields(line)).toEqual(fields));
});

describe('readSie', () => {
  it('reads a small file in code page 437', async () => {
    expect((await read(sieText(PURCHASE))).verifications[0]?.text).toBe('Inköp');
  });

  it('passes over NUL padding', async () => {
    const padded = await read(sieText(PURCHASE.replace('"Inköp"', '"Inköp" 20260305\0')));
    expect(padded.verifications[0]?.registeredOn).toBe('2026-03-05');
  });

  it('books #TRANS only', async () => {
    const rows = '#TRANS 1930 {} -100\n#BTRANS 5410 {} 100\n#RTRANS 6110 {} 100\n#TRANS 6110 {} 100';
    const file = await read(sieText(`#VER A 1 20260304\n{\n${rows}\n}`));
    expect(file.verifications[0]?.rows.map(({ account }) => account)).toEqual(['1930', '6110']);
  });

  it('checks #KSUMMA', async () => {
    const signed = (name: string) => `#FLAGGA 0\n#KSUMMA\n#FNAMN "${name}"\n#KSUMMA 1\n`;
    expect((await read(signed('A'))).checksum).toBe('invalid');
    await expect(read('#FLAGGA 0\n#KSUMMA\n#FNAMN "A"\n')).rejects.toMatchObject({ reason: 'sieCutOff' });
  });

  it('refuses a cut anywhere inside a verification, and names the line', async () => {
    const whole = sieText(PURCHASE);
    for (let length = whole.indexOf('#VER') + 1; length <= whole.lastIndexOf('}'); length++) {
      await expect(read(whole.slice(0, length))).rejects.toThrow(/cut off.*line \d+/);
    }
  });

  it('refuses a balance that has lost digits', async () => {
    const balances = '#FLAGGA 0\n#SIETYP 1\n#UB 0 1930 7000\n#UB 0 2010 -7000';
    expect((await read(balances)).closing.get('2010')).toBe(-700000);
    await expect(read(balances.slice(0, -1))).rejects.toMatchObject({ reason: 'sieCutOff' });
  });

  it.each([
    ['sieAmountInvalid', sieText(PURCHASE.replace('-80', '-80.001'))],
    ['sieDateInvalid', sieText(PURCHASE.replace('20260304', '20260230'))],
    ['sieUnclosed', sieText(PURCHASE.slice(0, -1), PURCHASE)],
    ['sieRowAstray', sieText('#TRANS 1930 {} 5')],
    ['sieJoined', sieText(PURCHASE) + sieText(PURCHASE)],
    ['notSie', 'Datum;Belopp\n'],
    ['notSie', ''],
  ])('refuses with %s', (reason, text) => expect(read(text)).rejects.toMatchObject({ reason }));

  it('refuses a file past the limit', async () => {
    await expect(readSie(new Uint8Array(64 * 2 ** 20 + 1))).rejects.toMatchObject({ reason: 'sieTooLarge' });
  });

  it('reports a huge jump in numbers as one gap', async () => {
    const { gaps } = figuresOf(await read(sieText(ver('A 1 20260101'), ver('A 9000000000000 20260101'))));
    expect(gaps).toEqual([{ series: 'A', first: 2, last: 8999999999999 }]);
  });
});
