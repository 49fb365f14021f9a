export type SqlValue = string | number | null;

/** One SQLite connection. Rows come back as arrays, and whole numbers are bound as integers. */
export interface SqlDriver {
  exec(sql: string): Promise<void>;
  query(sql: string, params: readonly SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** Received files, byte for byte, under their SHA-256. `put` is durable and whole before it resolves. */
export interface OriginalStore {
  put(hash: string, bytes: Uint8Array): Promise<void>;
  get(hash: string): Promise<Uint8Array | undefined>;
  has(hash: string): Promise<boolean>;
}

/** All that the books need from the device they run on. */
export interface Host {
  readonly sql: SqlDriver;
  readonly originals: OriginalStore;
  /** Random, and kept out of backups, so that a restored app is a new device. */
  readonly deviceId: string;
  now(): Date;
  randomId(): string;
  /** In lower-case hexadecimal. */
  sha256(bytes: Uint8Array): Promise<string>;
}
