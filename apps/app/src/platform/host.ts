import type { Host, OriginalStore } from '@bookkeeping/books/host';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import { toHex } from './hex';
import { openSqlite } from './sqlite';

const DEVICE_KEY = 'device';

function originalsFolder(): OriginalStore {
  const folder = new Directory(Paths.document, 'originals');
  folder.create({ idempotent: true });
  return {
    async put(hash, bytes) {
      // A file gets its name only once it is whole.
      const part = new File(folder, `${hash}.${randomUUID()}.part`);
      await part.write(bytes);
      await part.move(new File(folder, hash), { overwrite: true });
    },
    async get(hash) {
      const file = new File(folder, hash);
      return file.exists ? file.bytes() : undefined;
    },
    has: async (hash) => new File(folder, hash).exists,
  };
}

/**
 * The id holds only while the keychain and a file agree. The keychain entry never moves to another
 * device, and the file goes with the books when the app is removed, which a keychain entry outlives.
 */
async function deviceId(): Promise<string> {
  const witness = new File(Paths.document, DEVICE_KEY);
  const known = await getItemAsync(DEVICE_KEY);
  if (known && witness.exists && (await witness.text()) === known) return known;
  const id = randomUUID();
  await setItemAsync(DEVICE_KEY, id, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  await witness.write(id);
  return id;
}

/** `onWaiting` is told when another window has the books, and gets a way to take them over. A phone has no other window. */
export async function openHost(_onWaiting: (takeOver: () => void) => void): Promise<Host> {
  return {
    deviceId: await deviceId(),
    sql: await openSqlite(),
    originals: originalsFolder(),
    now: () => new Date(),
    randomId: randomUUID,
    sha256: async (bytes) => toHex(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
  };
}
