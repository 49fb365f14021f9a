import { Refusal } from '@bookkeeping/ledger/refusal';
import type { Reader, ReadOptions } from '../document-reader.ts';
import { createQueue } from '../engine/queue.ts';
import type { Call, Connect, Connection, Reply } from './messages.ts';

/** An idle reader is closed, since only that gives WebAssembly's memory back. */
export const IDLE_SECONDS = 60;
/** A reader that has said nothing for this long is taken for dead. */
export const SILENT_SECONDS = 120;

interface Waiting {
  resolve(result: never): void;
  reject(error: Error): void;
  readonly onStep?: ReadOptions['onStep'];
}

/** A reader that starts another thread's at first need, and again after a crash or a rest. */
export function createRemoteReader(connect: Connect): Reader {
  const waiting = new Map<number, Waiting>();
  const [readInTurn, drawInTurn] = [createQueue(), createQueue()];
  let running: { readonly connection: Connection; readonly clock: ReturnType<typeof setInterval> } | undefined;
  let [lastId, quietSeconds] = [0, 0];

  function stop(why: string): void {
    clearInterval(running?.clock);
    running?.connection.close();
    running = undefined;
    for (const { reject } of waiting.values()) reject(new Error(`The reader stopped: ${why}`));
    waiting.clear();
  }

  function receive(reply: Reply): void {
    quietSeconds = 0;
    if (reply.type === 'crash') stop(reply.message);
    else if (reply.type === 'step') waiting.get(reply.id)?.onStep?.(reply.step);
    else {
      if (reply.type === 'result') waiting.get(reply.id)?.resolve(reply.result as never);
      else waiting.get(reply.id)?.reject(new Refusal(reply.reason, reply.phrase));
      waiting.delete(reply.id);
    }
  }

  function start(): Connection {
    const connection = connect((reply) => {
      if (running?.connection === connection) receive(reply);
    });
    // Ticks are counted, not time, so that a phone's sleep does not pass for silence.
    const clock = setInterval(() => {
      if (++quietSeconds >= (waiting.size > 0 ? SILENT_SECONDS : IDLE_SECONDS)) stop('no answer');
    }, 1000);
    running = { connection, clock };
    return connection;
  }

  function ask<Result>(call: Call, onStep?: ReadOptions['onStep']): Promise<Result> {
    return new Promise((resolve, reject) => {
      const id = ++lastId;
      quietSeconds = 0;
      (running?.connection ?? start()).send({ id, call });
      waiting.set(id, { resolve, reject, onStep });
    });
  }

  return {
    warm: () => readInTurn(() => ask({ name: 'warm' })),
    read: ({ name, bytes }, { password, onStep } = {}) =>
      readInTurn(() => ask({ name: 'read', file: { name, bytes }, password }, onStep)),
    pages: ({ name, bytes }, password) => drawInTurn(() => ask({ name: 'pages', file: { name, bytes }, password })),
    render: ({ name, bytes }, options) => drawInTurn(() => ask({ name: 'render', file: { name, bytes }, options })),
  };
}
