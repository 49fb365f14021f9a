import { defineStrings } from '../../language/strings';

export const useStrings = defineStrings('years', {
  years: { sv: 'Räkenskapsår', en: 'Fiscal years' },
  noSuchYear: { sv: 'Det här räkenskapsåret finns inte.', en: 'There is no such fiscal year.' },
  open: { sv: 'Öppet', en: 'Open' },
  closed: { sv: 'Stängt', en: 'Closed' },
  verifications_one: { sv: '1 verifikation', en: '1 verification' },
  verifications_other: { sv: '{{shown}} verifikationer', en: '{{shown}} verifications' },
  severalOpen: {
    sv: 'Flera år kan vara öppna samtidigt. Det nya året börjar där det förra slutar, och följer med tills du stänger det.',
    en: 'Several years can be open at once. The new year starts where the last one ends, and follows it until you close that.',
  },
  create: { sv: 'Skapa {{year}}', en: 'Create {{year}}' },
  created: { sv: 'Räkenskapsåret {{year}} är skapat', en: 'The fiscal year {{year}} is created' },
  createHint: { sv: 'Det behövs för att bokföra i år', en: 'It is needed to book this year' },
  startsOn: { sv: 'Året börjar den {{date}}.', en: 'The year starts on {{date}}.' },
  lastDay: { sv: 'Sista dag', en: 'Last day' },
  lastDayHelp: {
    sv: 'Ändra bara om företaget lägger om sitt räkenskapsår.',
    en: 'Change it only if the company is changing its fiscal year.',
  },
  createYear: { sv: 'Skapa året', en: 'Create the year' },
  importRow: { sv: 'Läs in ett år från en SIE-fil', en: 'Import a year from an SIE file' },

  opening: { sv: 'Ingående balanser', en: 'Opening balances' },
  openingOf: { sv: 'Ingående balanser {{year}}', en: 'Opening balances {{year}}' },
  enterOpening: { sv: 'Fyll i ingående balanser för {{year}}', en: 'Enter opening balances for {{year}}' },
  enterOpeningHint: {
    sv: 'Vad företaget hade och var skyldigt när året började',
    en: 'What the firm had and owed when the year began',
  },
  none: { sv: 'Inte ifyllda', en: 'Not entered' },
  computed: { sv: 'Följer förra året', en: 'Follow the year before' },
  stated: { sv: 'Ifyllda eller inlästa', en: 'Typed or imported' },
  assetsWere: { sv: 'Tillgångar vid årets början: {{amount}}', en: 'Assets at the start of the year: {{amount}}' },
  difference: { sv: 'Det skiljer {{amount}}', en: 'Off by {{amount}}' },
  differenceRow: {
    sv: 'Ingående balanser för {{year}} går inte jämnt ut',
    en: 'Opening balances for {{year}} do not sum to zero',
  },
  moveTo: { sv: 'Flytta skillnaden till', en: 'Move the difference to' },
  move: { sv: 'Flytta skillnaden', en: 'Move the difference' },
  moved: { sv: 'Skillnaden är flyttad', en: 'The difference is moved' },
  drift: { sv: 'Året börjar inte där förra året slutar', en: 'The year does not start where the last one ends' },
  driftLine: {
    sv: '{{account}}: {{from}} här, {{to}} i förra året',
    en: '{{account}}: {{from}} here, {{to}} last year',
  },
  driftMore: { sv: 'och {{count}} konton till', en: 'and {{count}} more accounts' },
  follow: { sv: 'Låt dem följa förra året', en: 'Let them follow the year before' },
  following: { sv: 'Balanserna följer nu förra året', en: 'The balances now follow the year before' },
  openingHelp: {
    sv: 'Skriv av förra årets balansräkning: vad företaget hade och var skyldigt den {{date}}.',
    en: 'Copy last year’s balance sheet: what the firm had and owed on {{date}}.',
  },
  computedHelp: {
    sv: 'Beloppen räknas fram ur förra året. Sparar du egna slutar de att följa med när det året ändras.',
    en: 'The amounts are computed from the year before. If you save your own, they stop following when that year changes.',
  },
  assets: { sv: 'Det här hade företaget', en: 'What the firm had' },
  debts: { sv: 'Skulder och eget kapital', en: 'Debts and equity' },
  addAccount: { sv: 'Lägg till konto', en: 'Add an account' },
  restOn: { sv: 'Lägg resten på {{account}}', en: 'Put the rest on {{account}}' },
  fromNothing: { sv: 'Företaget startade från noll', en: 'The firm started from nothing' },
  openingSaved: { sv: 'Ingående balanser är sparade', en: 'Opening balances are saved' },

  handOver: { sv: 'Till revisorn', en: 'For your accountant' },
  export: { sv: 'Exportera som SIE-fil', en: 'Export as an SIE file' },
  exportHint: {
    sv: 'Hela året, i formatet som svenska bokföringsprogram läser',
    en: 'The whole year, in the format that Swedish bookkeeping programs read',
  },
  exporting: { sv: 'Skapar filen', en: 'Making the file' },

  closing: { sv: 'Stäng året', en: 'Close the year' },
  closingHelp: {
    sv: 'Ett stängt år går att läsa och exportera men aldrig att ändra. Stäng det när deklarationen är lämnad.',
    en: 'A closed year can be read and exported but never changed. Close it once the tax return is filed.',
  },
  readyToClose: { sv: 'Inget återstår att göra före stängningen.', en: 'Nothing is left to do before closing.' },
  close: { sv: 'Stäng {{year}}', en: 'Close {{year}}' },
  closeQuestion: { sv: 'Stänga {{year}} för gott?', en: 'Close {{year}} for good?' },
  closeWarning: {
    sv: 'Det går inte att ångra. Fel som du hittar senare rättas i ett öppet år.',
    en: 'This cannot be undone. Errors that you find later are corrected in an open year.',
  },
  closeAction: { sv: 'Stäng året', en: 'Close the year' },
  closedNow: { sv: '{{year}} är stängt', en: '{{year}} is closed' },
  keepUntil: {
    sv: 'Året är stängt och kan inte ändras. Spara bokföringen till och med den {{date}}.',
    en: 'The year is closed and cannot be changed. Keep the books through {{date}}.',
  },
});
