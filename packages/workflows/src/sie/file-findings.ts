import type { Gap, Mismatch, SieFigures } from '@bookkeeping/formats/sie/figures';
import type { SieVerification } from '@bookkeeping/formats/sie/file';
import { nameOf } from '@bookkeeping/ledger/imported/verification';
import { formatAmount, formatMoney } from '@bookkeeping/ledger/money';
import { defineFindings, type Finding, listed } from '../finding.ts';
import type { SieSource } from './source.ts';

const stop = defineFindings('stop', {
  unbalanced: (faults: SieFigures['unbalanced']) => {
    const list = (line: string, differs: string): string =>
      listed(
        faults,
        ({ verification, difference }) =>
          `${nameOf(verification)} (${line} ${verification.line}, ${differs} ${formatMoney(Math.abs(difference))})`,
      );
    return {
      sv: `Debet och kredit går inte jämnt ut i verifikation ${list('rad', 'skiljer')}. Rätta det i det andra programmet och exportera igen.`,
      en: `Debit and credit differ in verification ${list('line', 'off by')}. Mend that in the other program and export again.`,
    };
  },
  currency: (currency: string) => ({
    sv: `Filens belopp är i ${currency}, och här förs bokföringen i kronor. Exportera den i SEK.`,
    en: `The file’s amounts are in ${currency}, and these books are kept in kronor. Export it in SEK.`,
  }),
});

const warning = defineFindings('warning', {
  balancesDisagree: (mismatches: readonly Mismatch[]) => {
    const list = listed(mismatches, (one) => `${one.account} (${formatAmount(one.computed - one.stated)})`);
    return {
      sv: `Verifikationerna ger andra saldon än de som står i filen, på konto ${list}. Filen kan vara avklippt eller bara innehålla vissa serier. Exportera hela året om du kan; annars gäller verifikationerna.`,
      en: `The verifications give other balances than the file states, on account ${list}. The file may be cut off or hold only some series. Export the whole year if you can; otherwise the verifications count.`,
    };
  },
  checksum: () => ({
    sv: 'Filens kontrollsumma stämmer inte, så filen har ändrats efter exporten. Exportera den på nytt om du inte vet varför.',
    en: 'The file’s checksum is wrong, so it was changed after the export. Export it again unless you know why.',
  }),
  damagedLetters: () => ({
    sv: 'Å, ä och ö är redan förstörda i filen. Beloppen påverkas inte, men en ny export kan ge hela texter.',
    en: 'Å, ä and ö are already damaged in the file. Amounts are not affected, but a new export may give whole texts.',
  }),
  outsideYear: (verifications: readonly SieVerification[]) => ({
    sv: `Datumet ligger utanför filens räkenskapsår i ${listed(verifications, nameOf)}. De bokförs i det år som datumet hör till.`,
    en: `The date is outside the file’s fiscal year in ${listed(verifications, nameOf)}. They are booked in the year that their date belongs to.`,
  }),
  strayLines: (lines: readonly number[]) => ({
    sv: `Rad ${listed(lines, String)} är inte SIE och hoppas över.`,
    en: `Line ${listed(lines, String)} is not SIE and is passed over.`,
  }),
});

const gapName = ({ series, first, last }: Gap): string =>
  `${series} ${first}${last > first ? `–${last}` : ''}`.trimStart();

const note = defineFindings('note', {
  empty: (verifications: readonly SieVerification[]) => ({
    sv: `Utan rader: ${listed(verifications, nameOf)}. De följer med som tomma, så att inget nummer fattas.`,
    en: `Without rows: ${listed(verifications, nameOf)}. They come along empty, so that no number is missing.`,
  }),
  gaps: (gaps: readonly Gap[]) => ({
    sv: `Filen hoppar över nummer ${listed(gaps, gapName)}. Här får alla nya nummer i följd, och de gamla går att söka på.`,
    en: `The file skips number ${listed(gaps, gapName)}. Here all get new numbers in a row, and the old ones can be searched for.`,
  }),
  repeatedNumbers: (verifications: readonly SieVerification[]) => {
    const list = listed([...new Set(verifications.map(nameOf))], String);
    return {
      sv: `Samma nummer används flera gånger: ${list}. Alla läses in och får egna nummer här.`,
      en: `The same number is used more than once: ${list}. All are imported and get numbers of their own here.`,
    };
  },
  unnumbered: (count: number) => ({
    sv: `Verifikationer utan nummer i filen: ${count}. De får nummer här.`,
    en: `Verifications without a number in the file: ${count}. They get numbers here.`,
  }),
  flagged: () => ({
    sv: 'Filen är märkt som redan inläst i något program. Det hindrar inte, och inget bokförs två gånger här.',
    en: 'The file is marked as already imported by some program. That is no obstacle, and nothing is booked twice here.',
  }),
  notCarried: () => ({
    sv: 'Märkning med kostnadsställe och projekt följer inte med. Spara filen om du behöver den.',
    en: 'Cost centres and projects on rows do not come along. Keep the file if you need them.',
  }),
  editedRows: () => ({
    sv: 'Några verifikationer har ändrats i det andra programmet. De läses in som de ser ut nu, utan de strukna raderna.',
    en: 'Some verifications were edited in the other program. They are imported as they now stand, without the struck rows.',
  }),
});

/** What is worth saying of a file whatever books it goes into. */
export function fileFindings({ file, figures }: SieSource): Finding[] {
  const { unbalanced, mismatches = [], outsideYear, empty, gaps, repeated, unnumbered } = figures;
  return [
    unbalanced.length > 0 && stop.unbalanced(unbalanced),
    file.currency !== 'SEK' && stop.currency(file.currency),
    mismatches.length > 0 && warning.balancesDisagree(mismatches),
    file.checksum === 'invalid' && warning.checksum(),
    file.damagedLetters && warning.damagedLetters(),
    outsideYear.length > 0 && warning.outsideYear(outsideYear),
    file.strayLines.length > 0 && warning.strayLines(file.strayLines),
    empty.length > 0 && note.empty(empty),
    gaps.length > 0 && note.gaps(gaps),
    repeated.length > 0 && note.repeatedNumbers(repeated),
    unnumbered > 0 && note.unnumbered(unnumbered),
    file.flagged && note.flagged(),
    file.rowsWithObjects > 0 && note.notCarried(),
    file.addedRows + file.removedRows > 0 && note.editedRows(),
  ].filter((finding) => finding !== false);
}
