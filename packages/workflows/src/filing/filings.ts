import type { Company } from '@bookkeeping/ledger/company';
import type { Phrase } from '@bookkeeping/ledger/phrase';

/** What a filing may need to know of the company. */
export const DETAILS = {
  orgNumber: { sv: 'Organisations- eller personnummer', en: 'Organisation or personal number' },
  contact: { sv: 'Ditt namn', en: 'Name of the contact person' },
  phone: { sv: 'Telefonnummer', en: 'Phone number' },
  postalCode: { sv: 'Postnummer', en: 'Postal code' },
  town: { sv: 'Postort', en: 'Town' },
} satisfies Partial<Record<keyof Company, Phrase>>;

export type Detail = keyof typeof DETAILS;

interface Filing {
  readonly needs: readonly Detail[];
  /** How to hand the files in. */
  readonly steps: readonly Phrase[];
}

const SRU_UPLOAD: Phrase = {
  sv: 'Öppna ”Filöverföring” på skatteverket.se och ladda upp båda filerna, med namnen som de är.',
  en: 'Open “Filöverföring” at skatteverket.se and upload both files, with their names as they are.',
};

export const FILINGS = {
  vat: {
    needs: ['orgNumber'],
    steps: [
      {
        sv: 'Logga in på skatteverket.se och öppna ”Lämna momsdeklaration”.',
        en: 'Sign in at skatteverket.se and open “Lämna momsdeklaration”.',
      },
      {
        sv: 'Välj att deklarera via fil och ladda upp filen. Du kan också skriva av rutorna.',
        en: 'Choose to file with a file, and upload it. You can also copy the boxes by hand.',
      },
      { sv: 'Granska och skriv under med e-legitimation.', en: 'Review it and sign with your e-ID.' },
    ],
  },
  'ec-sales': {
    needs: ['orgNumber', 'contact', 'phone'],
    steps: [
      {
        sv: 'Logga in på skatteverket.se och öppna ”Periodisk sammanställning”.',
        en: 'Sign in at skatteverket.se and open “Periodisk sammanställning”.',
      },
      { sv: 'Välj filöverföring och ladda upp filen.', en: 'Choose file transfer and upload the file.' },
      { sv: 'Granska och skicka in.', en: 'Review it and send it in.' },
    ],
  },
  ne: {
    needs: ['orgNumber', 'contact', 'postalCode', 'town'],
    steps: [
      SRU_UPLOAD,
      {
        sv: 'Öppna din egen deklaration, ”Inkomstdeklaration 1”. Kontrollera att NE-bilagan är med och att resultatet står under punkt 10.',
        en: 'Open your own return, “Inkomstdeklaration 1”. Check that the NE form is there and that the result stands under item 10.',
      },
      { sv: 'Skriv under med e-legitimation.', en: 'Sign with your e-ID.' },
    ],
  },
  ink2: {
    needs: ['orgNumber', 'postalCode', 'town'],
    steps: [
      SRU_UPLOAD,
      {
        sv: 'Logga in som företrädare för bolaget och öppna ”Inkomstdeklaration 2”.',
        en: 'Sign in on behalf of the company and open “Inkomstdeklaration 2”.',
      },
      { sv: 'Granska och skriv under med e-legitimation.', en: 'Review it and sign with your e-ID.' },
    ],
  },
} satisfies Record<string, Filing>;

export type FilingKind = keyof typeof FILINGS;

export function isFilingKind(kind: string): kind is FilingKind {
  return Object.hasOwn(FILINGS, kind);
}

/** Whether a detail is good enough for Skatteverket's files. */
export function isUsableDetail(detail: Detail, value = ''): boolean {
  const digits = value.replace(/\D/g, '').length;
  if (detail === 'postalCode') return digits === 5;
  return detail === 'phone' ? digits >= 6 && digits <= 16 : value.trim() !== '';
}

export function missingDetails(kind: FilingKind, company: Company): Detail[] {
  return FILINGS[kind].needs.filter((detail) => !isUsableDetail(detail, company[detail]));
}
