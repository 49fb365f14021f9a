import { contains, isIsoDate } from '../dates.ts';
import { checkRows } from '../entry/check.ts';
import { refuse as refuseEntry } from '../entry/refusals.ts';
import { type Row, totalDebit } from '../entry/row.ts';
import { yearOf, yearToCreate } from '../fiscal-year.ts';
import { proposePayment } from '../invoice/payment.ts';
import { formatMoney } from '../money.ts';
import type { Refusal } from '../refusal.ts';
import { proposeTemplate } from '../template/propose-template.ts';
import { holdsCost } from '../year-end/assets.ts';
import { proposeEvent } from './event.ts';
import type { Form, FreeForm } from './form.ts';
import type { Proposal, ProposalContext, Warning } from './proposal.ts';
import { refuse } from './refusals.ts';
import { BECAUSE, inBoth } from './sentences.ts';

/** Marks a verification that buys or sells something for the equipment register. */
export const EQUIPMENT_TAG = 'equipment';

function proposeFree({ date, counterparty, text = '', rows }: FreeForm): Proposal {
  const name = { sv: 'Egna rader', en: 'Your own rows' };
  return {
    date,
    rows,
    text: text.trim(),
    counterparty: counterparty.trim(),
    lead: inBoth((language) => `${text.trim() || name[language]}, ${formatMoney(totalDebit(rows))}`),
    why: BECAUSE.byHand,
    blockers: text.trim() === '' ? [refuse.noText()] : [],
    warnings: [],
  };
}

function proposeByKind(form: Form, context: ProposalContext): Proposal {
  if (form.kind === 'event') return proposeEvent(form, context);
  if (form.kind === 'template') return proposeTemplate(form, context);
  return form.kind === 'payment' ? proposePayment(form, context) : proposeFree(form);
}

function rowBlocker(rows: readonly Row[]): Refusal | undefined {
  return rows.some(({ account }) => !account) ? refuse.noAccount() : checkRows(rows);
}

function dateBlocker(date: string | null, { years }: ProposalContext): Refusal | undefined {
  if (!date || !isIsoDate(date)) return refuseEntry.dateInvalid();
  const year = yearOf(date, years);
  if (!year) return refuseEntry.noYear(date);
  return year.closed ? refuseEntry.yearClosed(year) : undefined;
}

function dateWarnings({ date, rows, invoice }: Proposal, { today, filedPeriods }: ProposalContext): Warning[] {
  if (!date) return [];
  if (date > today) {
    return [{ reason: 'futureDate', phrase: { sv: `${date} ligger i framtiden.`, en: `${date} is in the future.` } }];
  }
  const changesReturn = !invoice?.kept && rows.some(({ vatBox }) => vatBox);
  if (!changesReturn || !filedPeriods.some((period) => contains(period, date))) return [];
  const phrase = {
    sv: 'Momsen för den här perioden är redan deklarerad. Bokför du det här behöver du lämna deklarationen på nytt.',
    en: 'VAT for this period has been filed. If you book this, you will need to file the return again.',
  };
  return [{ reason: 'filedPeriod', phrase }];
}

export function equipmentTags(rows: readonly Row[]): string[] | undefined {
  return rows.some(({ account }) => holdsCost(account)) ? [EQUIPMENT_TAG] : undefined;
}

/** What a form would book, and what stands in the way. It is quick enough to run at every keystroke. */
export function propose(form: Form, context: ProposalContext): Proposal {
  const proposal = proposeByKind(form, context);
  const rows = proposal.rows.filter(({ amount, vatBase }) => amount !== 0 || vatBase);
  const byDate = dateBlocker(proposal.date, context);
  const byRows = rows.length === 0 && proposal.blockers.length > 0 ? undefined : rowBlocker(rows);
  const outsideYears = byDate?.reason === 'noYear' && proposal.date;
  return {
    ...proposal,
    rows,
    blockers: [...proposal.blockers, byRows, byDate].filter((blocker) => blocker !== undefined),
    warnings: [...proposal.warnings, ...dateWarnings(proposal, context)],
    ...(outsideYears && { yearToCreate: yearToCreate(outsideYears, context.years, context.company.form) }),
    tags: equipmentTags(rows),
  };
}
