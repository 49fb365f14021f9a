import { defineRefusals } from '@bookkeeping/ledger/refusal';

export const refuse = defineRefusals({
  folderFull: () => ({
    sv: 'Det finns inte plats i molnmappen. Frigör utrymme, så kopieras resten.',
    en: 'There is no room in the cloud folder. Free some space, and the rest will be copied.',
  }),
  folderDenied: () => ({
    sv: 'Appen får inte längre använda mappen. Ge den tillgång igen.',
    en: 'The app may no longer use the folder. Give it access again.',
  }),
  folderUnreachable: () => ({
    sv: 'Mappen går inte att nå just nu. Allt finns kvar på den här enheten.',
    en: 'The folder cannot be reached just now. Everything is still on this device.',
  }),
});
