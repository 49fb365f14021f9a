import type { Direction, Form } from '@bookkeeping/ledger/proposal/form';
import FileClock from 'lucide-react-native/icons/file-clock';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { Feature } from '../../navigation/feature';
import { later } from '../../navigation/later';
import { NewEntryButton, NewEntryRow } from './ways-in';

declare module '../../navigation/routes' {
  interface Screens {
    NewEntry: undefined;
    /** With `start`, the draft is made only once the user has filled something in. */
    EntryDraft: { readonly draftId: string; readonly start?: Form };
    Invoices: { readonly direction?: Direction } | undefined;
    Invoice: { readonly id: string };
  }
}

export const entries: Feature = {
  screens: {
    NewEntry: { path: 'new', Component: later(async () => (await import('./screens')).NewEntryScreen) },
    EntryDraft: {
      path: 'entries/:draftId',
      json: ['start'],
      Component: later(async () => (await import('./screens')).EntryDraftScreen),
    },
    Invoices: { path: 'invoices', Component: later(async () => (await import('./screens')).InvoicesScreen) },
    Invoice: { path: 'invoices/:id', Component: later(async () => (await import('./screens')).InvoiceScreen) },
  },
  more: [
    {
      group: 'everyday',
      order: 10,
      icon: SquarePen,
      title: { sv: 'Ny händelse', en: 'New entry' },
      subtitle: { sv: 'Försäljning, uttag, skatt och lön', en: 'Sales, withdrawals, tax and salary' },
      screen: 'NewEntry',
    },
    {
      group: 'everyday',
      order: 20,
      icon: FileClock,
      title: { sv: 'Obetalda fakturor', en: 'Unpaid invoices' },
      subtitle: { sv: 'Att betala och att få betalt', en: 'To pay and to be paid' },
      screen: 'Invoices',
    },
  ],
  slots: {
    homeActions: [{ order: 30, Component: NewEntryButton }],
    captureWays: [{ order: 10, Component: NewEntryRow }],
    homeTodo: [{ order: 30, Component: later(async () => (await import('./invoices/home-rows')).InvoiceRows) }],
  },
};
