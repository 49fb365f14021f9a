import { formatKronor } from '@bookkeeping/ledger/money';
import { defineRefusals } from '@bookkeeping/ledger/refusal';
import { MAX_SIE_MEGABYTES, MAX_SIE_VERIFICATIONS } from './file.ts';

const AGAIN = {
  sv: 'Exportera filen på nytt från det andra programmet.',
  en: 'Export the file again from the other program.',
};

const shown = (value: string): string => value.slice(0, 40).replace(/\p{Cc}/gu, ' ');

export const refuse = defineRefusals({
  sieTooLarge: () => ({
    sv: `En SIE-fil får vara högst ${MAX_SIE_MEGABYTES} MB och ha högst ${formatKronor(MAX_SIE_VERIFICATIONS)} verifikationer. Exportera en kortare period åt gången.`,
    en: `An SIE file may be at most ${MAX_SIE_MEGABYTES} MB and hold at most ${formatKronor(MAX_SIE_VERIFICATIONS)} verifications. Export a shorter period at a time.`,
  }),
  notSie: () => ({
    sv: 'Det här är ingen SIE-fil av typ 1–4. Välj SIE 4 när du exporterar; filnamnet slutar oftast på .se eller .si.',
    en: 'This is not an SIE file of type 1–4. Choose SIE 4 when you export; the name usually ends in .se or .si.',
  }),
  sieCutOff: (line: number) => ({
    sv: `Filen är avklippt: den tar slut för tidigt, på rad ${line}. ${AGAIN.sv}`,
    en: `The file is cut off: it ends too early, on line ${line}. ${AGAIN.en}`,
  }),
  sieUnclosed: (line: number) => ({
    sv: `Verifikationen som börjar på rad ${line} saknar sitt slut. ${AGAIN.sv}`,
    en: `The verification that starts on line ${line} has no end. ${AGAIN.en}`,
  }),
  sieRowAstray: (line: number) => ({
    sv: `Rad ${line} hör inte till någon verifikation. ${AGAIN.sv}`,
    en: `Line ${line} belongs to no verification. ${AGAIN.en}`,
  }),
  sieAmountInvalid: (line: number, value: string) => ({
    sv: `På rad ${line} är ”${shown(value)}” inget belopp. Det ska stå som -1249.50 och vara högst tio miljarder.`,
    en: `On line ${line}, “${shown(value)}” is not an amount. It must be written as -1249.50 and be at most ten billion.`,
  }),
  sieDateInvalid: (line: number, value: string) => ({
    sv: `På rad ${line} är ”${shown(value)}” inget datum. Det ska stå som 20260304.`,
    en: `On line ${line}, “${shown(value)}” is not a date. It must be written as 20260304.`,
  }),
  sieJoined: (line: number) => ({
    sv: `På rad ${line} börjar en ny SIE-fil inuti den första. Läs in filerna en i taget.`,
    en: `On line ${line} a second SIE file starts inside the first. Import the files one at a time.`,
  }),
});

export function checkSieSize(bytes: number): void {
  if (bytes > MAX_SIE_MEGABYTES * 2 ** 20) throw refuse.sieTooLarge();
}
