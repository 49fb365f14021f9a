export interface FolderEntry {
  readonly name: string;
  readonly isFolder: boolean;
  /** In bytes. Unknown for a file that the cloud has not brought down. */
  readonly size?: number;
  /** Any whole number that changes when the content does. */
  readonly modified?: number;
}

/** Names from the root down. None is empty or holds a slash. */
export type FolderPath = readonly string[];

/**
 * A folder in the user's own cloud. It promises nothing: files may come late, twice, renamed or cut off.
 * Faults are thrown as the refusals in `refusals.ts`.
 */
export interface Folder {
  /** Empty when the folder is not there. */
  list(path: FolderPath): Promise<FolderEntry[]>;
  /** Undefined when the file is not there, or not yet. */
  read(path: FolderPath): Promise<Uint8Array | undefined>;
  /** Makes the folders on the way, and replaces a file of that name. Records and originals always get a new name. */
  write(path: FolderPath, bytes: Uint8Array): Promise<void>;
}

/** All that the app needs lies here. The rest of the mirror is for people. */
export const APP_DATA = 'Appdata';

/** Every company's records share one folder, so that a file counts whatever its name. */
export const RECORDS_PATH: FolderPath = [APP_DATA, 'Records'];

/** Hidden files are the system's, or a write that is under way. */
export function visibleFiles(entries: readonly FolderEntry[]): FolderEntry[] {
  return entries.filter(({ name, isFolder }) => !isFolder && !name.startsWith('.'));
}
