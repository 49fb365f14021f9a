// A reader for checking exports. It shares no code with the product, and keeps text as its raw bytes.

export interface PlainSie {
  readonly verifications: { head: string[]; rows: [account: string, ore: number][] }[];
  /** Keyed as "#UB 0 1930". */
  readonly balances: Map<string, number>;
  readonly labels: Set<string>;
}

function ore(amount = ''): number {
  const [kronor = '', decimals = ''] = amount.split('.');
  return Number(kronor + decimals.padEnd(2, '0')) + 0 || 0;
}

export function readPlainly(bytes: Uint8Array): PlainSie {
  const sie: PlainSie = { verifications: [], balances: new Map(), labels: new Set() };
  for (const line of Buffer.from(bytes).toString('latin1').split('\n')) {
    const tokens = line.match(/"(?:\\"|[^"])*"|\{[^}]*\}|[^ \t\r]+/g) ?? [];
    const [label = '', ...fields] = tokens.map((token) => token.replace(/^"(.*)"$/s, '$1').replaceAll('\\"', '"'));
    sie.labels.add(label);
    if (label === '#VER') sie.verifications.push({ head: fields, rows: [] });
    if (label === '#TRANS') sie.verifications.at(-1)?.rows.push([fields[0] ?? '', ore(fields[2])]);
    if (/^#(IB|UB|RES)$/.test(label)) sie.balances.set(`${label} ${fields[0]} ${fields[1]}`, ore(fields[2]));
  }
  return sie;
}

/** The accounts whose opening balance and rows do not give their closing balance. */
export function accountsThatDisagree({ verifications, balances }: PlainSie): string[] {
  const left = new Map<string, number>();
  const add = (account: string, amount: number): unknown => left.set(account, (left.get(account) ?? 0) + amount);
  for (const { rows } of verifications) for (const [account, amount] of rows) add(account, amount);
  for (const [key, amount] of balances) {
    const [label, year, account = ''] = key.split(' ');
    if (year === '0') add(account, label === '#IB' ? amount : -amount);
  }
  return [...left].filter(([, amount]) => amount !== 0).map(([account]) => account);
}
