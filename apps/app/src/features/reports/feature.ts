import type { Period } from '@bookkeeping/ledger/dates';
import type { HandIn } from '@bookkeeping/workflows/filing/deadlines';
import type { ReportName } from '@bookkeeping/workflows/reports/kinds';
import type { Feature } from '../../navigation/feature';
import { later } from '../../navigation/later';
import { VatSign } from './home/vat-sign';

declare module '../../navigation/routes' {
  interface Screens {
    Report: { readonly name: ReportName } & Period;
    VatFiling: Period;
    HandIn: { readonly kind: HandIn } & Period;
    TaxInputs: Period;
    EuSales: { readonly buyer?: string } & Period;
  }
}

// One module for all of it, since whatever two lazy modules share is loaded before Home.
const parts = (): Promise<typeof import('./lazy')> => import('./lazy');

export const reports: Feature = {
  tabs: { Reports: { Component: later(async () => (await parts()).ReportsScreen) } },
  screens: {
    Report: { path: 'report/:name/:start/:end', Component: later(async () => (await parts()).ReportScreen) },
    VatFiling: { path: 'vat/:start/:end', Component: later(async () => (await parts()).VatFilingScreen) },
    HandIn: { path: 'hand-in/:kind/:start/:end', Component: later(async () => (await parts()).HandInScreen) },
    TaxInputs: { path: 'tax-inputs/:start/:end', Component: later(async () => (await parts()).TaxInputsScreen) },
    EuSales: { path: 'eu-sales/:start/:end', Component: later(async () => (await parts()).EuSalesScreen) },
  },
  slots: {
    homeSign: [{ order: 10, Component: VatSign }],
    homeTodo: [{ order: 50, Component: later(async () => (await parts()).DeadlineRows) }],
    homeBlocks: [{ order: 10, Component: later(async () => (await parts()).YearSoFarSection) }],
    verificationSections: [{ order: 50, Component: later(async () => (await parts()).VerificationPdfSection) }],
  },
};
