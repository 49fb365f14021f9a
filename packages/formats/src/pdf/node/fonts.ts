import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { PdfFonts } from '../fonts.ts';

function readWeight(weight: string): Promise<Uint8Array> {
  const file = `@expo-google-fonts/familjen-grotesk/${weight}/FamiljenGrotesk_${weight}.ttf`;
  return readFile(createRequire(import.meta.url).resolve(file));
}

export async function loadPdfFonts(): Promise<PdfFonts> {
  return { regular: await readWeight('400Regular'), bold: await readWeight('700Bold') };
}
