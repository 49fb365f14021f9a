import { fromDecimal, type Ore } from '@bookkeeping/ledger/money';

export interface Party {
  readonly name?: string;
  readonly country?: string;
  /** Registration, tax and routing numbers, the most official first. */
  readonly identifiers: readonly string[];
  readonly vatNumbers: readonly string[];
}

export interface TaxLine {
  /** UNTDID 5305: S is standard, AE reverse charge, K a supply within the EU. */
  readonly category?: string;
  readonly rate?: string;
  readonly amount?: string;
  readonly net?: string;
}

/** What the e-invoice syntaxes have in common (EN 16931), as the file spells it. */
export interface EInvoice {
  /** UNTDID 1001. */
  readonly typeCode?: string;
  readonly number?: string;
  readonly date?: string;
  readonly dueDate?: string;
  readonly currency?: string;
  readonly seller: Party;
  readonly buyer: Party;
  readonly taxLines: readonly TaxLine[];
  readonly vatInSek?: string;
  /** Before rounding and prepayments. */
  readonly withVat?: string;
  readonly rounding?: string;
  readonly payable?: string;
  readonly items: readonly string[];
}

/** An xsd:decimal, which may have a plus sign, no leading zero and trailing zeros. */
export function amountOf(text: string | undefined): Ore | undefined {
  const match = /^\+?(-?)(\d*)(\.\d{0,2})?0*$/.exec(text?.slice(0, 40) ?? '');
  return text && match ? fromDecimal(`${match[1]}${match[2] || '0'}${match[3] ?? ''}`) : undefined;
}
