import type { Phrase } from '@bookkeeping/ledger/phrase';
import { isRefusal } from '@bookkeeping/ledger/refusal';

const STORAGE_FULL: Phrase = {
  sv: 'Enhetens lagring är full, så det gick inte att spara. Frigör utrymme och försök igen.',
  en: 'The device’s storage is full, so this could not be saved. Free some space and try again.',
};

const UNEXPECTED: Phrase = {
  sv: 'Något gick fel. Det du redan har bokfört finns kvar. Försök igen.',
  en: 'Something went wrong. What you have already booked is safe. Try again.',
};

/** By shape, since an error from SQLite may come from another realm. */
function isError(value: unknown): value is Error {
  return typeof value === 'object' && value !== null && 'message' in value && typeof value.message === 'string';
}

/** A failed query's own message holds its parameters, which are the user's books. Its cause does not. */
export function withoutPrivateData(error: unknown): Error {
  if (!isError(error)) return new Error('A value that is no error was thrown');
  return error.message.startsWith('Failed query') ? withoutPrivateData(error.cause) : error;
}

/** What to tell the user about anything that was thrown. */
export function explain(error: unknown): Phrase {
  if (isRefusal(error)) return error.phrase;
  const { name, message } = withoutPrivateData(error);
  return name === 'QuotaExceededError' || /disk is full|no space left/i.test(message) ? STORAGE_FULL : UNEXPECTED;
}

/** Logs what is not a refusal, on this device only. */
export function logFailure(error: unknown): void {
  if (!isRefusal(error)) console.error(withoutPrivateData(error));
}
