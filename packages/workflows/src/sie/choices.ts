import type { AccountSettings } from '@bookkeeping/ledger/chart/account';
import type { Company } from '@bookkeeping/ledger/company';
import type { Period } from '@bookkeeping/ledger/dates';

/** The user's answers to a preview. Without any, the import does what is safest. */
export interface ImportChoices {
  /** For new books: what the file lacks or has wrong. */
  readonly company?: Partial<Company>;
  /** The fiscal year, for a file that names none. */
  readonly year?: Period;
  /** The account to use for each of the file's that is not four digits. */
  readonly accountMap?: Readonly<Record<string, number>>;
  /** Changes to the proposed VAT boxes and form fields. */
  readonly accounts?: Readonly<Record<number, AccountSettings>>;
  /** The file is this company's, though its name differs. */
  readonly sameCompany?: boolean;
  /** Whose opening balances hold when the two differ. */
  readonly opening?: 'file' | 'books';
  /** For a file with balances only: start the next year from its closing balances. */
  readonly startAfter?: boolean;
  /** Reverse the verifications that the file has changed, and book its versions. */
  readonly correctChanged?: boolean;
  /** Lines of verifications that are VAT settlements, though they do not look it. */
  readonly settlements?: readonly number[];
}

export type Stage = 'reading' | 'checking' | 'storing';

/**
 * Called between steps with the share of the stage that is done. To give the screen its turn it returns a promise,
 * which must not reject. To stop the import it throws, and then nothing is stored.
 */
export type Pause = (stage: Stage, share: number) => Promise<void> | void;
