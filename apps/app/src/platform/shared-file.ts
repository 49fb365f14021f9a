export interface SharedFile {
  readonly name: string;
  readonly bytes: Uint8Array;
  readonly mime: string;
}

/** A name may hold a company's own words, and must stay one name on every file system. */
export function safeFileName(name: string): string {
  return name.replace(/[\p{Cc}/\\:*?"<>|%#]/gu, '-').replace(/^\.+/, '');
}
