import type { Command } from 'commander';
import type { ReportOptions } from '../report/run-report.ts';

const KINDS = `
Kinds:
  income, balance, trial-balance            statements, for any days of a fiscal year
  vat, ec-sales                             for a VAT period, or a month or quarter
  ne, ne-page2                              a sole trader's NE form
  ink2, ink2r, ink2s                        a limited company's return
  journal, ledger, history, documentation   the records that the law asks for`;

export function addReportCommand(program: Command): void {
  program
    .command('report')
    .description('show a report, or write it as a PDF, a spreadsheet or the file that Skatteverket takes')
    .argument('<kind>', 'which report')
    .requiredOption('--books <folder>', 'the books to read')
    .option('--from <date>', 'the first day (default: the latest period of that kind)')
    .option('--to <date>', 'the last day')
    .option('--json', 'print the figures as JSON')
    .option('--pdf <file>', 'write a PDF')
    .option('--csv <file>', 'write a file for spreadsheets')
    .option('--tax-file <path>', "write Skatteverket's file; for NE and INK2, a folder for the two SRU files")
    .option('--language <sv|en>', 'by default English in the terminal and Swedish in files')
    .option('--contact <name>', 'for the tax file, where the books lack it')
    .option('--phone <number>', 'likewise')
    .option('--postal-code <code>', 'likewise')
    .option('--town <name>', 'likewise')
    .addHelpText('after', KINDS)
    .action(async (kind: string, options: ReportOptions) => {
      const { runReport } = await import('../report/run-report.ts');
      await runReport(kind, options);
    });
}
