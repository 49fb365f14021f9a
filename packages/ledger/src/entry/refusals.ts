import type { IsoDate, Period } from '../dates.ts';
import { yearName } from '../fiscal-year.ts';
import { formatMoney, type Ore } from '../money.ts';
import { defineRefusals } from '../refusal.ts';

export const refuse = defineRefusals({
  dateInvalid: () => ({ sv: 'Datumet saknas eller finns inte.', en: 'The date is missing or does not exist.' }),
  noYear: (date: IsoDate) => ({
    sv: `${date} ligger utanför dina räkenskapsår.`,
    en: `${date} is outside your fiscal years.`,
  }),
  noRows: () => ({
    sv: 'Det behövs minst två rader med belopp.',
    en: 'At least two rows with amounts are needed.',
  }),
  accountInvalid: (account: number) => ({
    sv: `${account} är inget kontonummer. Ett konto har fyra siffror.`,
    en: `${account} is not an account number. An account has four digits.`,
  }),
  amountInvalid: () => ({
    sv: 'Ett belopp är större än tio miljarder kronor eller inte i hela ören.',
    en: 'An amount is above ten billion kronor or not in whole öre.',
  }),
  unbalanced: (difference: Ore) => ({
    sv: `Det skiljer ${formatMoney(Math.abs(difference))} mellan debet och kredit.`,
    en: `Debit and credit differ by ${formatMoney(Math.abs(difference))}.`,
  }),
  yearClosed: (year: Period) => ({
    sv: `Räkenskapsåret ${yearName(year)} är stängt. Välj ett datum i ett öppet år.`,
    en: `The fiscal year ${yearName(year)} is closed. Choose a date in an open year.`,
  }),
  correctsUnknown: () => ({
    sv: 'Verifikationen som ska rättas finns inte i bokföringen.',
    en: 'The verification to correct is not in the books.',
  }),
  reversesReversal: () => ({
    sv: 'En vändning kan inte vändas. Bokför händelsen på nytt i stället.',
    en: 'A reversal cannot be reversed. Book the event again instead.',
  }),
  alreadyCorrected: () => ({
    sv: 'Verifikationen är redan rättad.',
    en: 'The verification has already been corrected.',
  }),
  alreadyBooked: () => ({ sv: 'Det här är redan bokfört.', en: 'This has already been booked.' }),
  yearOverlapsBooked: (other: Period) => ({
    sv: `Året krockar med räkenskapsåret ${yearName(other)}, som redan har verifikationer.`,
    en: `The year overlaps the fiscal year ${yearName(other)}, which already has verifications.`,
  }),
  periodClashes: () => ({
    sv: 'Något i perioden är bokfört på två enheter. Rätta det först.',
    en: 'Something in the period has been booked on two devices. Mend that first.',
  }),
  periodChanged: () => ({
    sv: 'Perioden har ändrats sedan siffrorna togs fram. Gå igenom dem igen.',
    en: 'The period has changed since the figures were made. Go through them again.',
  }),
});
