import { defineRefusals } from '@bookkeeping/ledger/refusal';

export type PickSource = 'camera' | 'photos' | 'files';

export interface PickedFile {
  readonly name: string;
  /** The file as it came. Read one at a time, so that a pile of photos never fills the memory. */
  read(): Promise<Uint8Array>;
  /** On a phone: lets the user crop a copy of a photo. Gives nothing if they cancel. */
  readonly crop?: () => Promise<Uint8Array | undefined>;
}

export interface Picked {
  /** Empty when the user cancelled or access was denied. */
  readonly files: readonly PickedFile[];
  readonly denied?: 'camera' | 'photos';
}

export interface DataFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

const LARGEST_FILE_MB = 200;

const refuse = defineRefusals({
  fileTooLargeToOpen: (name: string) => ({
    sv: `${name} är större än ${LARGEST_FILE_MB} MB och går inte att öppna.`,
    en: `${name} is larger than ${LARGEST_FILE_MB} MB and cannot be opened.`,
  }),
  fileOutOfReach: (name: string) => ({
    sv: `${name} gick inte att hämta. Kontrollera att det är en fil och att den finns på enheten.`,
    en: `${name} could not be fetched. Check that it is a file and that it is on this device.`,
  }),
});

export function pickedFile(name: string, size: number, load: () => Promise<Uint8Array>): PickedFile {
  return {
    name,
    async read() {
      if (size > LARGEST_FILE_MB * 1_000_000) throw refuse.fileTooLargeToOpen(name);
      return load().catch(() => Promise.reject(refuse.fileOutOfReach(name)));
    },
  };
}

export async function firstAsData([file]: readonly PickedFile[]): Promise<DataFile | undefined> {
  return file && { name: file.name, bytes: await file.read() };
}
