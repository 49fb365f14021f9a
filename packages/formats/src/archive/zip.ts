import { defineRefusals } from '@bookkeeping/ledger/refusal';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

/** Takes the archive piece by piece, so that it never has to fit in memory. */
export type ZipSink = (chunk: Uint8Array) => void | Promise<void>;

export interface ZipWriter {
  /** Folders are parted by "/". */
  add(path: string, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

// The limits of a ZIP file without the 64-bit extension, with room left for its directory.
const MOST_FILES = 65_535;
const MOST_BYTES = 4_000_000_000;
const ALREADY_PACKED = /\.(?:pdf|jpe?g|png|webp|heic)$/;

const refuse = defineRefusals({
  archiveTooLarge: () => ({
    sv: 'Året ryms inte i en ZIP-fil (4 GB eller 65 535 filer). Spara en kopia av molnmappen, rapporterna och SIE-filen i stället.',
    en: 'The year does not fit in a ZIP file (4 GB or 65,535 files). Keep a copy of the cloud folder, the reports and the SIE file instead.',
  }),
});

export function checkZipSize(files: number, bytes: number): void {
  if (files > MOST_FILES || bytes > MOST_BYTES) throw refuse.archiveTooLarge();
}

export function openZip(sink: ZipSink, modified: Date): ZipWriter {
  const ready: Uint8Array[] = [];
  const written = { files: 0, bytes: 0 };
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });

  async function drain(): Promise<void> {
    for (const chunk of ready.splice(0)) await sink(chunk);
  }

  return {
    async add(path, bytes) {
      written.files += 1;
      written.bytes += bytes.length;
      checkZipSize(written.files, written.bytes);
      const file = ALREADY_PACKED.test(path) ? new ZipPassThrough(path) : new ZipDeflate(path);
      file.mtime = modified;
      zip.add(file);
      file.push(bytes, true);
      await drain();
    },
    async close() {
      zip.end();
      await drain();
    },
  };
}
