import { defineStrings } from '../../language/strings';

export const useStrings = defineStrings('onboarding', {
  welcome: { sv: 'Välkommen', en: 'Welcome' },
  another: { sv: 'Lägg till företag', en: 'Add a company' },
  promise: { sv: 'Fota kvittot.\nSen är det bokfört.', en: 'Snap the receipt.\nThen it is booked.' },
  private: { sv: 'Inget konto. Allt stannar på din enhet.', en: 'No account. Everything stays on your device.' },
  step1: { sv: 'Fota eller välj ett kvitto', en: 'Photograph or pick a receipt' },
  step2: { sv: 'Läs en mening och godkänn', en: 'Read one sentence and approve' },
  step3: { sv: 'Moms och bokslut räknas fram', en: 'VAT and year end follow' },
  otherLanguage: { sv: 'English', en: 'Svenska' },
  company: { sv: 'Ditt företag', en: 'Your company' },
  fiscalYear: { sv: 'Räkenskapsår', en: 'Fiscal year' },
  start: { sv: 'Första dag', en: 'First day' },
  end: { sv: 'Sista dag', en: 'Last day' },
  yearHelp: {
    sv: 'Är företaget nystartat? Börja på startdagen. Det första året får vara kortare, eller upp till 18 månader.',
    en: 'A new company? Begin on the day it started. The first year may be shorter, or up to 18 months.',
  },
  otherWays: { sv: 'Har du redan bokföring?', en: 'Already have books?' },
  begin: { sv: 'Kom igång', en: 'Get started' },
});
