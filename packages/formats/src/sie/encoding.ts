import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

// Every file claims code page 437, whatever its bytes are.
const ENCODINGS = ['cp437', 'utf-8', 'utf-16', 'windows-1252'];

/** The detector goes by language, and a small file of labels and figures has too little of it. */
const SOME_SWEDISH = new TextEncoder().encode(
  ' bokforing och verifikationer med moms till skatteverket under detta rakenskapsar ',
);

export function decodeSie(bytes: Uint8Array): string {
  const sample = new Uint8Array(bytes.length + SOME_SWEDISH.length);
  sample.set(bytes);
  sample.set(SOME_SWEDISH, bytes.length);
  const { encoding } = chardet.detect(sample, { includeEncodings: ENCODINGS, maxBytes: sample.length });
  return iconv.decode(bytes, encoding ?? 'cp437');
}
