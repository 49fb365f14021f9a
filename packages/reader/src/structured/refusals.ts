import { defineRefusals } from '@bookkeeping/ledger/refusal';

export const refuse = defineRefusals({
  damagedXml: () => ({
    sv: 'XML-filen är skadad och går inte att läsa. Be avsändaren om en ny.',
    en: 'The XML file is damaged and cannot be read. Ask the sender for a new one.',
  }),
  notAnInvoice: () => ({
    sv: 'XML-filen är ingen e-faktura. Appen läser Peppol, Svefaktura och Factur-X.',
    en: 'The XML file is not an e-invoice. The app reads Peppol, Svefaktura and Factur-X.',
  }),
  damagedMail: () => ({
    sv: 'Mejlet är skadat och går inte att läsa. Spara bilagan och ta in den i stället.',
    en: 'The e-mail is damaged and cannot be read. Save its attachment and bring that in instead.',
  }),
  nestedTooDeep: () => ({
    sv: 'Filen har fler nivåer än något kvitto har och läses inte.',
    en: 'The file is nested deeper than any receipt and is not read.',
  }),
  tooMuchText: (limit: number) => ({
    sv: `Filen har mer än ${limit / 1000} 000 tecken text, långt mer än ett kvitto eller en faktura.`,
    en: `The file has more than ${limit / 1000},000 characters of text, far more than a receipt or an invoice.`,
  }),
});
