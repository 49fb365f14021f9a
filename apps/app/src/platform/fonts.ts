import { FamiljenGrotesk_400Regular } from '@expo-google-fonts/familjen-grotesk/400Regular';
import { FamiljenGrotesk_600SemiBold } from '@expo-google-fonts/familjen-grotesk/600SemiBold';
import { FamiljenGrotesk_700Bold } from '@expo-google-fonts/familjen-grotesk/700Bold';
import { loadAsync } from 'expo-font';
import { assetBytes } from './asset-bytes';

export function loadFonts(): Promise<void> {
  return loadAsync({ FamiljenGrotesk_400Regular, FamiljenGrotesk_600SemiBold, FamiljenGrotesk_700Bold });
}

/** The bundled TrueType files, for PDFs. */
export async function fontBytes(): Promise<Record<'regular' | 'semibold' | 'bold', Uint8Array>> {
  const [regular, semibold, bold] = await Promise.all([
    assetBytes(FamiljenGrotesk_400Regular),
    assetBytes(FamiljenGrotesk_600SemiBold),
    assetBytes(FamiljenGrotesk_700Bold),
  ]);
  return { regular, semibold, bold };
}
