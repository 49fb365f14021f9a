import { Buffer } from 'buffer/index.js';

// Expo's TextDecoder knows only UTF-8, and fontkit asks for others as soon as it is imported.

const DECODERS: Readonly<Record<string, (bytes: Buffer) => string>> = {
  ascii: (bytes) => bytes.toString('latin1'),
  latin1: (bytes) => bytes.toString('latin1'),
  'utf-16le': (bytes) => bytes.toString('utf16le'),
  'utf-16be': (bytes) => bytes.swap16().toString('utf16le'),
};

function decodesAscii(): boolean {
  try {
    return Boolean(new TextDecoder('ascii'));
  } catch {
    return false;
  }
}

/** Adds the encodings of font files where the platform lacks them. */
export function completeTextDecoder(): void {
  if (decodesAscii()) return;
  globalThis.TextDecoder = new Proxy(TextDecoder, {
    construct(Platform, [encoding = 'utf-8', options]: [string?, TextDecoderOptions?]): object {
      const decode = DECODERS[encoding.toLowerCase()];
      if (!decode) return new Platform(encoding, options);
      return { encoding, decode: (bytes: Uint8Array) => decode(Buffer.from(bytes)) };
    },
  });
}
