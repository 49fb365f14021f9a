/** What the user has told an income-tax form beyond the books. */
export interface TaxInputs {
  /** Whole kronor by field: "R16" on NE, the code "7753" on INK2. */
  readonly amounts: Readonly<Record<string, number>>;
  readonly answers: TaxAnswers;
}

export interface TaxAnswers {
  /** NE: the owner does not work in the business to any real extent. */
  readonly passive?: boolean;
  /** A paid consultant helped with the accounts. */
  readonly consultant?: boolean;
  /** INK2: the annual report was audited. */
  readonly audited?: boolean;
}
