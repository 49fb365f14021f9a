import { expect, it } from 'vitest';
import { writeReportCsv } from './report-csv.ts';

function csvOf(lines, heading) {
  const columns = [
    { heading: 'Text', kind: 'text' },
    { heading: { sv: 'Belopp', en: 'Amount' }, kind: 'ore' },
  ];
  const report = { title: { sv: '', en: '' }, period: {}, columns, sections: [{ heading, lines }], notes: [] };
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(writeReportCsv(report, 'sv'));
}

it('writes amounts as a Swedish spreadsheet reads numbers', () => {
  const lines = [{ cells: ['Kött; "fint"', -124950], parts: [{ cells: ['Varor', 5] }] }];
  expect(csvOf(lines, 'Inköp')).toBe(
    '\ufeffAvsnitt;Text;Belopp\r\nInköp;"Kött; ""fint""";-1249,50\r\nInköp;varav Varor;0,05\r\n',
  );
});

it.each(['=1+1', '+46 8', '-2+3', '@SUM(A1)', '\t=1', ' =1', '=1\n+2', '-1\n=2'])(
  'keeps %j from being a formula',
  (text) => {
    expect(csvOf([{ cells: [text, null] }])).toContain(`"'${text}";`);
  },
);
