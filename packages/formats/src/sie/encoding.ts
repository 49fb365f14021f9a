import iconv from 'iconv-lite';
import { detect } from 'jschardet';

// Every file claims code page 437, whatever its bytes are.
const ENCODINGS = ['cp437', 'utf-8', 'utf-16', 'windows-1252'];

/** The detector goes by language, and a small file of labels and figures has too little of it. */
const SOME_SWEDISH = new TextEncoder().encode(
  ' bokforing och verifikationer med moms till skatteverket under detta rakenskapsar ',
);

/** More than the detector reads, so that it does the cutting and knows of it. */
const SAMPLE_BYTES = 300_000;
const LEAD_BYTES = 1000;

export function decodeSie(bytes: Uint8Array): string {
  const firstLetter = bytes.findIndex((byte) => byte > 127);
  const start = Math.max(0, firstLetter - LEAD_BYTES);
  const part = bytes.subarray(start, start + SAMPLE_BYTES);
  const sample = new Uint8Array(part.length + SOME_SWEDISH.length);
  sample.set(part);
  sample.set(SOME_SWEDISH, part.length);
  const { encoding } = detect(sample, { detectEncodings: ENCODINGS });
  return iconv.decode(bytes, encoding ?? 'cp437');
}
