import { isRefusal } from '@bookkeeping/ledger/refusal';
import { Command } from 'commander';
import { addReadCommand } from './commands/read.ts';
import { addReportCommand } from './commands/report.ts';
import { addServeCommand } from './commands/serve.ts';
import { addSieCommands } from './commands/sie.ts';
import { failureSentence } from './failure.ts';

// Each command imports its work only when it runs, so that all of them start quickly.
const program = new Command('swedish-bookkeeping').description('Open, check and convert Swedish books.');
for (const add of [addServeCommand, addReadCommand, addSieCommands, addReportCommand]) add(program);

// A reader such as `head` may stop listening early, and that is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

try {
  await program.parseAsync();
} catch (error) {
  console.error(isRefusal(error) ? error.message : failureSentence(error));
  process.exitCode = 1;
}
