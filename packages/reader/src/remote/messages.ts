import type { Phrase } from '@bookkeeping/ledger/phrase';
import { fromByteArray, toByteArray } from 'base64-js';
import type { DocumentFile, ReadStep, RenderOptions } from '../document-reader.ts';

export type Call =
  | { readonly name: 'warm' }
  | { readonly name: 'read' | 'pages'; readonly file: DocumentFile; readonly password?: string }
  | { readonly name: 'render'; readonly file: DocumentFile; readonly options: RenderOptions };

export interface Request {
  readonly id: number;
  readonly call: Call;
}

/** Any number of steps answer a request, then one of the others. A crash ends every request. */
export type Reply =
  | { readonly type: 'step'; readonly id: number; readonly step: ReadStep }
  | { readonly type: 'result'; readonly id: number; readonly result: unknown }
  | { readonly type: 'refusal'; readonly id: number; readonly reason: string; readonly phrase: Phrase }
  | { readonly type: 'crash'; readonly message: string };

/** A running reader in another thread or process. */
export interface Connection {
  send(request: Request): void;
  close(): void;
}

export type Connect = (onReply: (reply: Reply) => void) => Connection;

/** For a bridge that carries only text. */
export function toText(message: Request | Reply): string {
  return JSON.stringify(message, (_, value) =>
    value instanceof Uint8Array ? { base64: fromByteArray(value) } : value,
  );
}

export function fromText<Message extends Request | Reply>(text: string): Message {
  return JSON.parse(text, (_, value) => (typeof value?.base64 === 'string' ? toByteArray(value.base64) : value));
}
