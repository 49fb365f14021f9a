// One module, so that what the screens share is fetched with them and not before Home.
export { EntryDraftScreen } from './draft/draft-screen';
export { InvoiceScreen } from './invoices/invoice-screen';
export { InvoicesScreen } from './invoices/invoices-screen';
export { NewEntryScreen } from './new-entry-screen';
