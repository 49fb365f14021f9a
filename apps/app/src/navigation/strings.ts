import { defineStrings } from '../language/strings';

export const useShellStrings = defineStrings('shell', {
  Home: { sv: 'Hem', en: 'Home' },
  Inbox: { sv: 'Inkorg', en: 'Inbox' },
  Verifications: { sv: 'Verifikat', en: 'Entries' },
  Reports: { sv: 'Rapporter', en: 'Reports' },
  More: { sv: 'Mer', en: 'More' },
  waiting: { sv: '{{tab}}, {{count}} väntar', en: '{{tab}}, {{count}} waiting' },
  failed: { sv: 'Det här gick inte att visa', en: 'This could not be shown' },
  cannotOpen: { sv: 'Bokföringen gick inte att öppna', en: 'The books could not be opened' },
  otherWindow: { sv: 'Öppen i ett annat fönster', en: 'Open in another window' },
  otherWindowWhy: {
    sv: 'Bokföringen kan bara vara öppen i ett fönster åt gången. Stäng det andra, eller fortsätt här.',
    en: 'The books can be open in only one window at a time. Close the other one, or continue here.',
  },
  continueHere: { sv: 'Fortsätt här', en: 'Continue here' },
  leaveTitle: { sv: 'Lämna utan att spara?', en: 'Leave without saving?' },
  leaveMessage: { sv: 'Det du har skrivit här försvinner.', en: 'What you have typed here will be lost.' },
  leave: { sv: 'Lämna', en: 'Leave' },
  stay: { sv: 'Stanna kvar', en: 'Stay' },
});
