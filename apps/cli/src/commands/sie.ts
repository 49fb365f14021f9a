import { type Command, Option } from 'commander';
import type { ExportOptions } from '../sie/export.ts';
import type { ImportOptions } from '../sie/import.ts';
import type { VerifyOptions } from '../sie/verify.ts';

const collect = (value: string, earlier: readonly string[] = []): string[] => [...earlier, value];

export function addSieCommands(program: Command): void {
  program
    .command('import')
    .description('read an SIE file of type 1-4 into the books, making them if need be')
    .argument('<file>')
    .option('--books <folder>', 'needed unless it is a dry run')
    .option('--dry-run', 'store nothing, and report even on a file that would be refused')
    .addOption(new Option('--form <form>', 'for new books: sole trader or limited company').choices(['sole', 'ab']))
    .addOption(new Option('--method <method>', 'for new books').choices(['cash', 'invoice']))
    .addOption(new Option('--vat-period <period>', 'for new books').choices(['month', 'quarter', 'year']))
    .option('--year <year>', 'for a file that names none: 2026, or 2025-07-01..2026-06-30')
    .option('--account <name=number>', 'book an account that is not four digits on another: FEL=2999', collect)
    .option('--vat-box <account=box>', 'change a proposed VAT box: 3045=40, or 3045=none', collect)
    .addOption(
      new Option('--opening <whose>', 'whose opening balances hold when they differ').choices(['file', 'books']),
    )
    .option('--start-after', 'for a file with balances only: open the next year with its closing balances')
    .option('--correct-changed', 'reverse verifications that the file has changed, and book its versions')
    .option('--same-company', 'the file is this company’s, though its name differs')
    .option('--json')
    .action(async (file: string, options: ImportOptions) =>
      (await import('../sie/import.ts')).runImport(file, options),
    );

  program
    .command('export')
    .description('write a fiscal year as SIE 4')
    .requiredOption('--books <folder>')
    .requiredOption('--year <year>', 'the calendar year that it ends in, or 2025-07-01..2026-06-30')
    .requiredOption('--out <file>')
    .option('--json')
    .action(async (options: ExportOptions) => (await import('../sie/export.ts')).runExport(options));

  program
    .command('verify')
    .description('check hash chains, gaps, balances and originals')
    .requiredOption('--books <folder>')
    .option('--json')
    .action(async (options: VerifyOptions) => (await import('../sie/verify.ts')).runVerify(options));
}
