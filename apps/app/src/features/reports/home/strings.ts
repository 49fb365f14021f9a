import { defineStrings } from '../../../language/strings';

export const useStrings = defineStrings('reportsHome', {
  vat: { sv: 'Moms', en: 'VAT' },
  noVat: { sv: 'Ingen moms att redovisa', en: 'No VAT to report' },
  noVatWhy: { sv: 'Företaget är inte momsregistrerat.', en: 'The firm is not registered for VAT.' },
  open: { sv: 'Deklarera momsen', en: 'File the VAT' },
  changed: { sv: 'Rätta deklarationen', en: 'Correct the return' },
  seeVat: { sv: 'Se vad som ingår', en: 'See what is in it' },
  vatWaits: { sv: 'Deklarera momsen för {{period}}', en: 'File the VAT for {{period}}' },
  vatChanged: { sv: 'Rätta momsen för {{period}}', en: 'Correct the VAT for {{period}}' },
  vatUnpaid: { sv: 'Betala momsen för {{period}}', en: 'Pay the VAT for {{period}}' },
  'ec-sales': { sv: 'Lämna EU-försäljningen för {{period}}', en: 'Hand in the EU sales for {{period}}' },
  ne: { sv: 'Deklarera firman för {{period}}', en: "File the firm's tax form for {{period}}" },
  ink2: { sv: 'Deklarera bolaget för {{period}}', en: "File the company's tax return for {{period}}" },
  annualReport: { sv: 'Lämna årsredovisningen för {{period}}', en: 'Hand in the annual report for {{period}}' },
  result: { sv: 'Resultat {{year}}', en: 'Result {{year}}' },
  profit: { sv: 'Vinst före skatt', en: 'Profit before tax' },
  loss: { sv: 'Förlust', en: 'Loss' },
  soFar: { sv: 'Intäkter minus kostnader', en: 'Income less costs' },
  income: { sv: 'Intäkter', en: 'Income' },
  costs: { sv: 'Kostnader', en: 'Costs' },
  chart: { sv: 'Intäkter och kostnader per månad', en: 'Income and costs by month' },
  month: {
    sv: '{{month}}: intäkter {{income}}, kostnader {{costs}}',
    en: '{{month}}: income {{income}}, costs {{costs}}',
  },
  setAside: { sv: 'Lägg undan till skatt', en: 'Set aside for tax' },
  setAsideWhy: {
    sv: 'Egenavgifter och inkomstskatt, lite i överkant. Dra av den preliminärskatt som du redan har betalat.',
    en: 'Contributions and income tax, a little on the high side. Take off the preliminary tax that you have paid.',
  },
  about: { sv: 'ca {{amount}} kr', en: 'about {{amount}} kr' },
});
