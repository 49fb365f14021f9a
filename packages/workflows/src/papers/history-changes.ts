import type { FieldChange } from '@bookkeeping/books/log/record';
import { seriesCode } from '@bookkeeping/books/queries/series';
import { periodFromKey } from '@bookkeeping/ledger/dates';
import { yearName } from '@bookkeeping/ledger/fiscal-year';
import type { Language, Phrase } from '@bookkeeping/ledger/phrase';

const SETTINGS: Readonly<Record<string, Phrase>> = {
  name: { sv: 'namn', en: 'name' },
  orgNumber: { sv: 'organisationsnummer', en: 'registration number' },
  form: { sv: 'företagsform', en: 'company form' },
  vatPeriod: { sv: 'momsperiod', en: 'VAT period' },
  method: { sv: 'bokföringsmetod', en: 'accounting method' },
  vatRegistered: { sv: 'momsregistrerad', en: 'registered for VAT' },
  vatChanges: { sv: 'ändrad momsregistrering', en: 'changed VAT registration' },
  contact: { sv: 'kontaktperson', en: 'contact' },
  street: { sv: 'adress', en: 'address' },
  postalCode: { sv: 'postnummer', en: 'postal code' },
  town: { sv: 'ort', en: 'town' },
  phone: { sv: 'telefon', en: 'phone' },
  email: { sv: 'e-post', en: 'e-mail' },
  business: { sv: 'verksamhet', en: 'business' },
  type: { sv: 'typ', en: 'type' },
  vatBox: { sv: 'momsruta', en: 'VAT box' },
  neField: { sv: 'ruta i NE', en: 'NE field' },
  ink2Code: { sv: 'kod i INK2R', en: 'INK2R code' },
  hidden: { sv: 'dolt', en: 'hidden' },
};

const VALUES: Readonly<Record<string, Phrase>> = {
  true: { sv: 'ja', en: 'yes' },
  false: { sv: 'nej', en: 'no' },
  null: { sv: 'ingen', en: 'none' },
  sole: { sv: 'enskild firma', en: 'sole trader' },
  ab: { sv: 'aktiebolag', en: 'limited company' },
  month: { sv: 'månad', en: 'month' },
  quarter: { sv: 'kvartal', en: 'quarter' },
  year: { sv: 'år', en: 'year' },
  cash: { sv: 'kontantmetoden', en: 'cash method' },
  invoice: { sv: 'faktureringsmetoden', en: 'invoice method' },
  asset: { sv: 'tillgång', en: 'asset' },
  liability: { sv: 'skuld', en: 'liability' },
  equity: { sv: 'eget kapital', en: 'equity' },
  income: { sv: 'intäkt', en: 'income' },
  expense: { sv: 'kostnad', en: 'cost' },
};

/** What the collections hold that are only named in the history. Any other is called by its stored name. */
const COLLECTIONS: Readonly<Record<string, Phrase>> = {
  documents: { sv: 'underlag', en: 'documents' },
  vendors: { sv: 'leverantörer', en: 'vendors' },
  taxAmounts: { sv: 'belopp i deklarationen', en: 'amounts in the tax return' },
  taxAnswers: { sv: 'svar i deklarationen', en: 'answers in the tax return' },
  euBuyers: { sv: 'EU-köpares momsnummer', en: 'EU buyers’ VAT numbers' },
  handedIn: { sv: 'inlämning till Skatteverket', en: 'a filing with Skatteverket' },
  vatCalendar: { sv: 'första momsperioden', en: 'the first VAT period' },
};

function valueText(value: unknown, language: Language): string {
  if (typeof value === 'object' && value !== null) {
    return Object.values(value)
      .map((part) => valueText(part, language))
      .join(' ');
  }
  const text = String(value);
  return (Object.hasOwn(VALUES, text) && VALUES[text]?.[language]) || text;
}

function settingsChanged(subject: Phrase, { fields, cleared = [] }: FieldChange): Phrase {
  const settings = [...Object.entries(fields), ...cleared.map((field) => [field, null] as const)];
  const text = (language: Language): string => {
    const parts = settings.map(
      ([field, value]) => `${SETTINGS[field]?.[language] ?? field} = ${valueText(value, language)}`,
    );
    return `${subject[language]}: ${parts.join(', ')}.`;
  };
  return { sv: text('sv'), en: text('en') };
}

function yearChanged({ key, fields }: FieldChange): Phrase {
  const name = yearName(periodFromKey(key));
  return fields.exists === false
    ? { sv: `Räkenskapsåret ${name} togs bort.`, en: `The fiscal year ${name} was removed.` }
    : { sv: `Räkenskapsåret ${name} lades upp.`, en: `The fiscal year ${name} was created.` };
}

function describeKnown(change: FieldChange): Phrase | undefined {
  const { collection, key, fields } = change;
  if (collection === 'company') return settingsChanged({ sv: 'Företagets uppgifter', en: 'Company details' }, change);
  if (collection === 'accounts') return settingsChanged({ sv: `Konto ${key}`, en: `Account ${key}` }, change);
  if (collection === 'years') return yearChanged(change);
  if (collection === 'numbering') {
    const code = seriesCode(String(fields.device));
    return { sv: `Enhet ${code} ger verifikationsnumren.`, en: `Device ${code} gives the verification numbers.` };
  }
  if (collection === 'documents' && typeof fields.name === 'string') {
    return { sv: `Underlaget ”${fields.name}” togs emot.`, en: `The document “${fields.name}” was received.` };
  }
  return undefined;
}

/** Changes that affect how the books are kept are told one by one, and the others are counted. */
export function describeChanges(changes: readonly FieldChange[]): Phrase[] {
  const told: Phrase[] = [];
  const counted = new Map<string, number>();
  for (const change of changes) {
    const known = describeKnown(change);
    if (known) told.push(known);
    else counted.set(change.collection, (counted.get(change.collection) ?? 0) + 1);
  }
  for (const [collection, count] of counted) {
    const { sv, en } = COLLECTIONS[collection] ?? { sv: `”${collection}”`, en: `“${collection}”` };
    const many = count > 1 ? ` (${count})` : '';
    told.push({ sv: `Uppgifter om ${sv} sparades${many}.`, en: `Details of ${en} were saved${many}.` });
  }
  return told;
}
