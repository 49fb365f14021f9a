import { defineRefusals } from '@bookkeeping/ledger/refusal';

export const LIMITS = { megabytes: 100, megapixels: 120, pages: 300 } as const;

export const refuseFile = defineRefusals({
  fileEmpty: () => ({
    sv: 'Filen är tom. Spara eller fota underlaget en gång till.',
    en: 'The file is empty. Save or photograph the document again.',
  }),
  fileDamaged: () => ({
    sv: 'Filen är skadad och går inte att öppna. Hämta eller fota underlaget en gång till.',
    en: 'The file is damaged and cannot be opened. Download or photograph the document again.',
  }),
  fileTooLarge: () => ({
    sv: `Filen är större än ${LIMITS.megabytes} MB. Spara en mindre kopia och försök igen.`,
    en: `The file is larger than ${LIMITS.megabytes} MB. Save a smaller copy and try again.`,
  }),
  tooManyPixels: () => ({
    sv: `Bilden är större än ${LIMITS.megapixels} megapixel. Fota igen med lägre upplösning.`,
    en: `The picture is larger than ${LIMITS.megapixels} megapixels. Take it again at a lower resolution.`,
  }),
  tooManyPages: (pages: number) => ({
    sv: `Dokumentet har ${pages} sidor och gränsen är ${LIMITS.pages}. Spara fakturans sidor i en egen fil.`,
    en: `The document has ${pages} pages and the limit is ${LIMITS.pages}. Save the invoice's pages as a separate file.`,
  }),
  fileUnknown: () => ({
    sv: 'Den här sortens fil går inte att läsa. Använd ett foto (JPEG, PNG, WebP, HEIC), en PDF, ett mejl eller en e-faktura.',
    en: 'This kind of file cannot be read. Use a photo (JPEG, PNG, WebP, HEIC), a PDF, an e-mail or an e-invoice.',
  }),
  passwordNeeded: () => ({
    sv: 'PDF-filen är låst. Skriv lösenordet för att öppna den.',
    en: 'The PDF is locked. Enter its password to open it.',
  }),
  passwordWrong: () => ({
    sv: 'Lösenordet stämmer inte. Försök igen.',
    en: 'The password is not right. Try again.',
  }),
  noSuchPage: (pageNumber: number) => ({
    sv: `Dokumentet har ingen sida ${pageNumber} att visa.`,
    en: `The document has no page ${pageNumber} to show.`,
  }),
});
