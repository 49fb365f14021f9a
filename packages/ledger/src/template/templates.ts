import type { CompanyForm } from '../company.ts';
import type { IsoDate } from '../dates.ts';
import type { TemplateForm, TemplateValues } from '../proposal/form.ts';
import { searchByWords } from '../proposal/search.ts';
import { BANK_TEMPLATES } from './bank.ts';
import { OWNER_TEMPLATES } from './owner.ts';
import { SALES_TEMPLATES } from './sales.ts';
import { STAFF_TEMPLATES } from './staff.ts';
import { TAX_TEMPLATES } from './tax.ts';
import type { Template } from './template.ts';

export const TEMPLATES: readonly Template[] = [
  ...SALES_TEMPLATES,
  ...OWNER_TEMPLATES,
  ...TAX_TEMPLATES,
  ...BANK_TEMPLATES,
  ...STAFF_TEMPLATES,
];

export function findTemplate(id: string): Template | undefined {
  return TEMPLATES.find((template) => template.id === id);
}

export function searchTemplates(form: CompanyForm, query: string): Template[] {
  return searchByWords(
    TEMPLATES.filter((template) => (template.form ?? form) === form),
    query,
  );
}

export function templateForm(template: string, date: IsoDate, values: TemplateValues = {}): TemplateForm {
  return { kind: 'template', template, date, counterparty: '', values };
}
