import { readFile } from 'node:fs/promises';
import { formatAmount, toDecimal } from '@bookkeeping/ledger/money';
import type { Reading } from '@bookkeeping/reader/document-reader';
import type { Command } from 'commander';
import { failureSentence } from '../failure.ts';
import { printable, printJson, printTable } from '../output.ts';

function asJson(file: string, { vendor, date, total, currency, vatLines, doubtful, steps }: Reading): object {
  return {
    file,
    vendor,
    date,
    total: total === null ? null : toDecimal(total),
    currency,
    vatLines: vatLines.map(({ rate, amount }) => ({ rate, amount: toDecimal(amount) })),
    doubtful,
    steps: steps.map(({ text }) => text.en),
  };
}

function asRow(file: string, { vendor, date, total, currency, vatLines, doubtful }: Reading): string[] {
  const vat = vatLines.map(({ amount }) => formatAmount(amount)).join(' + ');
  return [
    file,
    vendor ?? '',
    date ?? '',
    total === null ? '' : formatAmount(total),
    currency ?? '',
    vat,
    doubtful.join(', '),
  ];
}

async function read(files: readonly string[], { json }: { json?: boolean }): Promise<void> {
  const reader = (await import('@bookkeeping/reader/node/reader')).createNodeReader();
  const rows: string[][] = [];
  for (const file of files) {
    try {
      const reading = await reader.read({ name: file, bytes: await readFile(file) });
      if (json) printJson(asJson(file, reading));
      else rows.push(asRow(file, reading));
    } catch (error) {
      console.error(printable(`${file}: ${failureSentence(error)}`));
      process.exitCode = 1;
    }
  }
  await reader.close();
  if (rows.length > 0) printTable(['File', 'Vendor', 'Date', 'Total', 'Currency', 'VAT', 'Doubtful'], rows, [3, 5]);
}

export function addReadCommand(program: Command): void {
  program
    .command('read')
    .description('read receipts and invoices')
    .argument('<file...>', 'photos, PDFs, e-invoices, mail or text')
    .option('--json', 'print a line of JSON for each file')
    .action(read);
}
