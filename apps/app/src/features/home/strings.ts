import { defineStrings } from '../../language/strings';

export const useStrings = defineStrings('home', {
  switchCompany: { sv: 'Byt företag', en: 'Switch company' },
  todo: { sv: 'Att göra', en: 'To do' },
  books: { sv: 'Bokföringen', en: 'The books' },
  verifications_one: { sv: '{{shown}} verifikation', en: '{{shown}} verification' },
  verifications_other: { sv: '{{shown}} verifikationer', en: '{{shown}} verifications' },
  firstOne: { sv: 'Ditt första kvitto blir nummer 1.', en: 'Your first receipt will be number 1.' },
  inYear: { sv: '{{shown}} under {{year}}', en: '{{shown}} in {{year}}' },
  quota: { sv: 'Bokfört i {{month}}', en: 'Booked in {{month}}' },
  quotaUsed: { sv: '{{used}} av {{limit}}', en: '{{used}} of {{limit}}' },
  quotaFree: { sv: '{{limit}} i månaden är gratis', en: '{{limit}} a month are free' },
  quotaSpent: {
    sv: 'Månadens gratis är slut. Utkast sparas ändå.',
    en: 'This month’s free ones are used. Drafts are still saved.',
  },
  reports: { sv: 'Rapporter', en: 'Reports' },
  reportsHold: { sv: 'Moms, resultat och deklaration', en: 'VAT, results and tax forms' },
});
