import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileInput from 'lucide-react-native/icons/file-input';
import type { Feature } from '../../navigation/feature';
import { later } from '../../navigation/later';

declare module '../../navigation/routes' {
  interface Screens {
    Years: undefined;
    /** A year is named by its first day. */
    Year: { readonly start: string };
    Opening: { readonly start: string };
    SieImport: { readonly newCompany?: boolean } | undefined;
  }
}

export const years: Feature = {
  screens: {
    Years: { path: 'years', Component: later(async () => (await import('./years-screen')).YearsScreen) },
    Year: { path: 'years/:start', Component: later(async () => (await import('./year-screen')).YearScreen) },
    Opening: {
      path: 'years/:start/opening',
      Component: later(async () => (await import('./opening-screen')).OpeningScreen),
    },
    SieImport: {
      path: 'import',
      json: ['newCompany'],
      withoutBooks: true,
      Component: later(async () => (await import('./import/import-screen')).ImportScreen),
    },
  },
  more: [
    {
      group: 'books',
      order: 20,
      icon: CalendarRange,
      title: { sv: 'Räkenskapsår', en: 'Fiscal years' },
      subtitle: { sv: 'Ingående balanser, SIE-export och stängning', en: 'Opening balances, SIE export and closing' },
      screen: 'Years',
    },
    {
      group: 'books',
      order: 25,
      icon: FileInput,
      title: { sv: 'Läs in bokföring', en: 'Import books' },
      subtitle: { sv: 'En SIE-fil från ett annat program', en: 'An SIE file from another program' },
      screen: 'SieImport',
    },
  ],
  slots: {
    onboarding: [{ order: 10, Component: later(async () => (await import('./onboarding-row')).OnboardingRow) }],
    homeTodo: [{ order: 40, Component: later(async () => (await import('./home-rows')).HomeRows) }],
  },
};
