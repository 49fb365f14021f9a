import { type Connection, fromText, type Reply, type Request, toText } from './messages.ts';

/** The two functions that the app hands to a web view. Both carry text only. */
export interface Bridge {
  /** Resolves with the next request, whenever there is one. */
  takeRequest(): Promise<string>;
  sendReply(text: string): Promise<void>;
}

/** The web view asks for its requests, so none is lost while it loads. */
export function createBridge(onReply: (reply: Reply) => void): Bridge & Pick<Connection, 'send'> {
  const requests: Request[] = [];
  let wake: (() => void) | undefined;
  return {
    send(request) {
      requests.push(request);
      wake?.();
    },
    takeRequest: () =>
      new Promise((resolve) => {
        wake = () => {
          const request = requests.shift();
          if (!request) return;
          wake = undefined;
          resolve(toText(request));
        };
        wake();
      }),
    sendReply: async (text) => onReply(fromText<Reply>(text)),
  };
}
