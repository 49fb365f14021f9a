import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { type SharedFile, safeFileName } from './shared-file';

/** Opens the share sheet on a phone, and saves the file on a computer. */
export async function shareFile({ name, bytes, mime }: SharedFile): Promise<void> {
  const folder = new Directory(Paths.cache, 'shared');
  folder.create({ idempotent: true });
  const file = new File(folder, safeFileName(name));
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}
