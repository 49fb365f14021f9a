import { join } from 'node:path';
import { type Command, InvalidArgumentError } from 'commander';
import { PACKAGE_ROOT } from '../package-root.ts';

const DEFAULT_PORT = 7430;

function parsePort(text: string): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65535)
    throw new InvalidArgumentError('Give a port from 1 to 65535.');
  return port;
}

export function addServeCommand(program: Command): void {
  program
    .command('serve', { isDefault: true })
    .description('serve the app to this computer only')
    .option('--port <number>', 'the browser keeps separate books for each port', parsePort, DEFAULT_PORT)
    .action(async ({ port }: { port: number }) => {
      const { serveLocally } = await import('@bookkeeping/server/local');
      await serveLocally({ port, webRoot: join(PACKAGE_ROOT, 'apps/app/dist') });
      console.log(`The app is at http://localhost:${port}`);
    });
}
