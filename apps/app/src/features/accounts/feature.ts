import ListTree from 'lucide-react-native/icons/list-tree';
import type { Feature } from '../../navigation/feature';
import { later } from '../../navigation/later';

declare module '../../navigation/routes' {
  interface Screens {
    Accounts: undefined;
    /** Without a number, a new account. */
    Account: { readonly number?: number } | undefined;
  }
}

export const accounts: Feature = {
  screens: {
    Accounts: { path: 'accounts', Component: later(async () => (await import('./accounts-screen')).AccountsScreen) },
    Account: {
      path: 'account',
      json: ['number'],
      Component: later(async () => (await import('./account-screen')).AccountScreen),
    },
  },
  more: [
    {
      group: 'books',
      order: 10,
      icon: ListTree,
      title: { sv: 'Kontoplan', en: 'Chart of accounts' },
      subtitle: { sv: 'BAS 2026 och dina egna konton', en: 'BAS 2026 and your own accounts' },
      screen: 'Accounts',
    },
  ],
};
