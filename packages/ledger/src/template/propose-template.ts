import { isIsoDate } from '../dates.ts';
import { difference, type Row, totalDebit } from '../entry/row.ts';
import type { Invoice } from '../invoice/invoice.ts';
import { formatMoney, type Ore } from '../money.ts';
import type { TemplateForm } from '../proposal/form.ts';
import { BANK, SUPPLIERS } from '../proposal/payer.ts';
import type { Proposal, ProposalContext, Warning } from '../proposal/proposal.ts';
import { refuse } from '../proposal/refusals.ts';
import { inBoth } from '../proposal/sentences.ts';
import { isRefusal, type Refusal } from '../refusal.ts';
import type { Answers, Template } from './template.ts';
import { findTemplate } from './templates.ts';

function answersOf({ inputs }: Template, { values, date }: TemplateForm, context: ProposalContext): Answers {
  const given = (id: string): Ore | undefined => {
    const value = values[id];
    return typeof value === 'number' ? value : undefined;
  };
  const choice = (id: string): string => {
    const options = inputs.find((input) => input.id === id)?.options ?? [];
    return (options.find(({ value }) => value === values[id]) ?? options[0])?.value ?? '';
  };
  const { company, chart, today } = context;
  return {
    given,
    choice,
    amount: (id) => given(id) ?? 0,
    company,
    chart,
    date: date && isIsoDate(date) ? date : today,
  };
}

function rowsOf(template: Template, answers: Answers): readonly Row[] | Refusal {
  const missing = template.inputs.find(
    ({ id, type, optional }) => type !== 'choice' && !optional && !answers.amount(id),
  );
  if (missing) return refuse.inputMissing(missing.label);
  const negative = template.inputs.find(({ id, signed }) => !signed && answers.amount(id) < 0);
  if (negative) return refuse.inputNegative(negative.label);
  const rows = template.rows(answers);
  return isRefusal(rows) || rows.some(({ amount }) => amount !== 0) ? rows : refuse.noTotal();
}

/** What was typed as the amount, else what is paid or owed, else the sum of the debits. */
function amountOf(rows: readonly Row[], answers: Answers): Ore {
  const money = rows.find(({ account }) => account === BANK || account === SUPPLIERS)?.amount ?? 0;
  return rows.length === 0 ? 0 : answers.amount('amount') || Math.abs(money) || totalDebit(rows);
}

function billOf(all: readonly Row[], bill: Pick<Invoice, 'date' | 'text' | 'counterparty'>): Invoice | undefined {
  const rows = all.filter(({ account }) => account !== SUPPLIERS);
  const total = difference(rows);
  return total === 0
    ? undefined
    : { ...bill, direction: 'purchase', currency: 'SEK', total, sek: total, rows, kept: false };
}

function duplicateOf(rows: readonly Row[], date: string | null, { nearby }: ProposalContext): Warning[] {
  const print = (some: readonly Row[]): string => some.map(({ account, amount }) => `${account}:${amount}`).join();
  const twin = nearby.find((other) => other.date === date && print(other.rows) === print(rows));
  if (!twin) return [];
  const phrase = {
    sv: `Det här kan redan vara bokfört: verifikation ${twin.label} samma dag har samma rader.`,
    en: `This may be booked already: verification ${twin.label} on the same day has the same rows.`,
  };
  return [{ reason: 'duplicate', phrase, verificationId: twin.id }];
}

export function proposeTemplate(form: TemplateForm, context: ProposalContext): Proposal {
  const { date } = form;
  const template = findTemplate(form.template);
  if (!template || (template.form ?? context.company.form) !== context.company.form) {
    const blocker = refuse.templateUnknown();
    const [lead, why] = [blocker.phrase, blocker.phrase];
    return { date, text: '', counterparty: '', rows: [], lead, why, blockers: [blocker], warnings: [] };
  }
  const answers = answersOf(template, form, context);
  const made = rowsOf(template, answers);
  const rows = isRefusal(made) ? [] : made.filter(({ amount, vatBase }) => amount !== 0 || vatBase);
  const total = amountOf(rows, answers);
  const text = form.text?.trim() || template.name.sv;
  const counterparty = form.counterparty.trim() || (template.counterparty?.(context.company) ?? '');
  return {
    date,
    text,
    counterparty,
    rows,
    lead: inBoth((language) => template.name[language] + (total ? `, ${formatMoney(total)}` : '')),
    why: template.why,
    blockers: isRefusal(made) ? [made] : [],
    warnings: duplicateOf(rows, date, context),
    details: { total },
    invoice: date && template.owes ? billOf(rows, { date, text, counterparty }) : undefined,
  };
}
