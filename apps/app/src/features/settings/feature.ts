import Settings from 'lucide-react-native/icons/settings';
import type { Feature } from '../../navigation/feature';
import { later } from '../../navigation/later';

declare module '../../navigation/routes' {
  interface Screens {
    Settings: undefined;
    CompanyDetails: undefined;
    Credits: undefined;
  }
}

export const settings: Feature = {
  screens: {
    Settings: { path: 'settings', Component: later(async () => (await import('./settings-screen')).SettingsScreen) },
    CompanyDetails: {
      path: 'settings/company',
      Component: later(async () => (await import('./company-screen')).CompanyScreen),
    },
    Credits: {
      path: 'settings/credits',
      Component: later(async () => (await import('./credits-screen')).CreditsScreen),
    },
  },
  more: [
    {
      group: 'app',
      order: 90,
      icon: Settings,
      title: { sv: 'Inställningar', en: 'Settings' },
      subtitle: { sv: 'Företag, språk och arkivering', en: 'Company, language and archiving' },
      screen: 'Settings',
    },
  ],
};
