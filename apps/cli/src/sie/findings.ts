import type { Finding } from '@bookkeeping/workflows/finding';
import { printable } from '../output.ts';

export function findingsJson(findings: readonly Finding[]): object[] {
  return findings.map(({ code, severity, message }) => ({ code, severity, message: message.en }));
}

export function printFindings(findings: readonly Finding[]): void {
  for (const { severity, message } of findings) console.log(`${severity}: ${printable(message.en)}`);
}
