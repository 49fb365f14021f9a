/** `ver('A 1 20260304 "Pärmar"', { 6110: 80, 1930: -80 })`, in kronor. */
export function ver(head: string, amounts: Record<string, number> | [number, number][] = {}): string {
  const rows = Array.isArray(amounts) ? amounts : Object.entries(amounts);
  return [`#VER ${head}`, '{', ...rows.map(([account, amount]) => `#TRANS ${account} {} ${amount}`), '}'].join('\n');
}

/** A small SIE 4 file for the example company, for 2026 unless a line names another year. */
export function sieText(...lines: string[]): string {
  const year = lines.some((line) => line.startsWith('#RAR')) ? [] : ['#RAR 0 20260101 20261231'];
  const head = ['#FLAGGA 0', '#PROGRAM "Provbok" 1', '#FORMAT PC8', '#SIETYP 4', '#ORGNR 556000-0175'];
  return [...head, '#FNAMN "Exempelbolaget AB"', ...year, ...lines, ''].join('\n');
}
