const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'does not exist',
  EISDIR: 'is a folder, not a file',
  ENOTDIR: 'lies under a file, not a folder',
  EEXIST: 'is a file, not a folder',
  EACCES: 'may not be opened by this user',
  EROFS: 'is on a read-only disk',
  ENOSPC: 'does not fit on the disk',
};

/** One sentence for an error that is not a refusal. */
export function failureSentence(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A failed query's own message holds its parameters, which are the user's books.
  if (error.cause instanceof Error) return failureSentence(error.cause);
  const { code = '', path = 'The file' } = error as NodeJS.ErrnoException;
  return code in FILE_FAULTS ? `${path} ${FILE_FAULTS[code]}.` : error.message;
}
