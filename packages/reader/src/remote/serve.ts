import { isRefusal } from '@bookkeeping/ledger/refusal';
import type { Reader } from '../document-reader.ts';
import type { Reply, Request } from './messages.ts';

function perform(reader: Reader, { id, call }: Request, reply: (reply: Reply) => void): Promise<unknown> {
  if (call.name === 'warm') return reader.warm();
  if (call.name === 'render') return reader.render(call.file, call.options);
  if (call.name === 'pages') return reader.pages(call.file, call.password);
  return reader.read(call.file, { password: call.password, onStep: (step) => reply({ type: 'step', id, step }) });
}

/** Any error but a refusal counts as a crash, since WebAssembly that has failed once cannot be trusted. */
export async function serve(reader: Reader, request: Request, reply: (reply: Reply) => void): Promise<void> {
  const { id } = request;
  try {
    reply({ type: 'result', id, result: await perform(reader, request, reply) });
  } catch (error) {
    if (isRefusal(error)) reply({ type: 'refusal', id, reason: error.reason, phrase: error.phrase });
    else reply({ type: 'crash', message: String(error) });
  }
}
