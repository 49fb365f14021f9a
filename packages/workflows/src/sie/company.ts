import type { SieFile } from '@bookkeeping/formats/sie/file';
import type { Company, CompanyForm } from '@bookkeeping/ledger/company';
import { formatIdentityNumber, parseIdentityNumber } from '@bookkeeping/ledger/identity';
import { textSkeleton } from '@bookkeeping/ledger/imported/texts';
import { between } from '@bookkeeping/ledger/imported/verification';
import { vendorKey } from '@bookkeeping/ledger/text';
import { defineFindings, type Finding } from '../finding.ts';
import type { SieSource } from './source.ts';

const stop = defineFindings('stop', {
  otherCompany: (theirs: string, ours: string) => ({
    sv: `Filen gäller ${theirs}, men det här är bokföringen för ${ours}. Läs in den som ett eget företag.`,
    en: `The file belongs to ${theirs}, but these are the books of ${ours}. Import it as a company of its own.`,
  }),
  otherName: (theirs: string, ours: string) => ({
    sv: `Filen gäller ${theirs}, men det här är bokföringen för ${ours}. Bekräfta att det är samma företag, eller läs in den som ett eget.`,
    en: `The file belongs to ${theirs}, but these are the books of ${ours}. Confirm that it is the same company, or import it as one of its own.`,
  }),
});

const warning = defineFindings('warning', {
  otherForm: (type: string) => ({
    sv: `Filen anger företagsformen ${type}. Appens deklarationer gäller bara enskild firma och aktiebolag.`,
    en: `The file gives the company form ${type}. The app’s tax returns are for sole traders and limited companies only.`,
  }),
});

const note = defineFindings('note', {
  noOrgNumber: () => ({
    sv: 'Filen har inget giltigt organisationsnummer. Det behövs först när du ska deklarera.',
    en: 'The file has no valid organisation number. It is not needed until you file a return.',
  }),
});

const FORMS: Readonly<Record<string, CompanyForm>> = { E: 'sole', EF: 'sole', AB: 'ab' };

function usesAny({ file, figures }: SieSource, first: number, last: number): boolean {
  return [figures.movements, file.opening, file.closing, file.results].some((amounts) =>
    [...amounts.keys()].some((account) => between(Number(account), first, last)),
  );
}

function guessForm(source: SieSource): CompanyForm {
  const { companyType, orgNumber, companyName } = source.file;
  const stated = FORMS[companyType];
  if (stated) return stated;
  if (/\b(ab|aktiebolag(et)?)\b/i.test(companyName) || usesAny(source, 2080, 2099)) return 'ab';
  if (parseIdentityNumber(orgNumber, 'sole')) return 'sole';
  return parseIdentityNumber(orgNumber, 'ab') || !usesAny(source, 2010, 2019) ? 'ab' : 'sole';
}

/** A firm that sells at home and has never touched a VAT account is not registered. */
function guessVatRegistered(source: SieSource): boolean {
  return usesAny(source, 2610, 2659) || usesAny(source, 3105, 3399) || !usesAny(source, 3000, 3099);
}

function addressOf({ address }: SieFile): Partial<Company> {
  const [contact, street, postal = '', phone] = address;
  const [, postalCode, town] = /^(\d{3} ?\d\d) +(.+)$/.exec(postal) ?? [];
  // Some programs shift the fields, and then only a postal code in its place shows that they can be trusted.
  return postalCode ? { contact, street, postalCode: postalCode.replace(' ', ''), town, phone } : {};
}

/** The company that new books get. SIE says nothing of VAT period or method, so those are guesses to confirm. */
export function proposeCompany(source: SieSource, given: Partial<Company> = {}): Company {
  const { file, fileName } = source;
  const form = given.form ?? guessForm(source);
  const proposed: Company = {
    name: file.companyName || fileName.replace(/\.\w+$/, ''),
    orgNumber: parseIdentityNumber(file.orgNumber, form),
    form,
    vatPeriod: 'quarter',
    method: form === 'ab' && (usesAny(source, 1510, 1519) || usesAny(source, 2440, 2449)) ? 'invoice' : 'cash',
    vatRegistered: guessVatRegistered(source),
  };
  const known = [addressOf(file), given]
    .flatMap(Object.entries)
    .filter(([, value]) => value !== undefined && value !== '');
  return { ...proposed, ...Object.fromEntries(known) };
}

export function newCompanyFindings({ companyType }: SieFile, company: Company): Finding[] {
  return [
    ...(companyType && !FORMS[companyType] ? [warning.otherForm(companyType)] : []),
    ...(company.orgNumber ? [] : [note.noOrgNumber()]),
  ];
}

function sameName(one: string, other: string): boolean {
  return vendorKey(one) === vendorKey(other) || textSkeleton(one) === textSkeleton(other);
}

/** By number where both have one, else by name. */
export function checkSameCompany(file: SieFile, company: Company, confirmed = false): Finding | undefined {
  const number = parseIdentityNumber(file.orgNumber);
  if (number && company.orgNumber) {
    // A personal number of ten digits leaves its century to a guess.
    if (number.slice(2) === company.orgNumber.slice(2)) return undefined;
    const theirs = `${file.companyName} (${formatIdentityNumber(number)})`.trim();
    return stop.otherCompany(theirs, `${company.name} (${formatIdentityNumber(company.orgNumber)})`);
  }
  if (confirmed || file.companyName === '' || sameName(file.companyName, company.name)) return undefined;
  return stop.otherName(file.companyName, company.name);
}
