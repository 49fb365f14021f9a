import { verifyBooks } from '@bookkeeping/books/verify';
import { withBooks } from '../open-books.ts';
import { printJson } from '../output.ts';

export interface VerifyOptions {
  readonly books: string;
  readonly json?: boolean;
}

export async function runVerify({ books, json }: VerifyOptions): Promise<void> {
  const { ok, findings, records, verifications, originals } = await withBooks(books, verifyBooks);
  if (!ok) process.exitCode = 1;
  if (json)
    return printJson({ ok, findings: findings.map(({ reason, phrase }) => ({ code: reason, message: phrase.en })) });
  for (const { phrase } of findings) console.log(phrase.en);
  const checked = `${records} records, ${verifications} verifications and ${originals} originals`;
  console.log(ok ? `The books are sound: ${checked}.` : `Faults found among ${checked}: ${findings.length}.`);
}
