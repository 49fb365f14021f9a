import iconv from 'iconv-lite';
import { detect } from 'jschardet';

// Every file claims code page 437, whatever its bytes are.
const ENCODINGS = ['cp437', 'utf-8', 'utf-8-sig', 'utf-16', 'windows-1252'];

export function decodeSie(bytes: Uint8Array): string {
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  return iconv.decode(bytes, encoding?.replace(/-sig$/i, '') ?? 'cp437');
}
