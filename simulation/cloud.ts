import type { Folder, FolderEntry } from '@bookkeeping/books/mirror/folder';
import { refuse } from '@bookkeeping/books/mirror/refusals';
import type { Random } from '../bench/receipts/random.ts';

interface CloudFile {
  readonly bytes: Uint8Array;
  readonly modified: number;
  readonly writer: string;
}

const FAULT_CHANCE = 0.08;

/** A folder that delays, reorders, duplicates, renames, cuts and drops files and refuses writes, while it is hostile. */
export class Cloud {
  hostile = false;
  readonly files = new Map<string, CloudFile>();
  readonly #random: Random;
  #writes = 0;

  constructor(random: Random) {
    this.#random = random;
  }

  #fault(chance = FAULT_CHANCE): boolean {
    return this.hostile && this.#random.chance(chance);
  }

  put(path: string, bytes: Uint8Array, writer = ''): void {
    this.files.set(path, { bytes, writer, modified: ++this.#writes });
  }

  #cut(bytes: Uint8Array): Uint8Array {
    return bytes.slice(0, this.#random.whole(0, bytes.length - 1));
  }

  /** Harms one file that was whole when it arrived. */
  decay(): void {
    if (this.files.size === 0) return;
    const [path, { bytes, writer }] = this.#random.pick([...this.files]);
    this.files.delete(path);
    const harm = this.#random.pick(['drop', 'cut', 'flip', 'rename']);
    if (harm === 'cut') this.put(path, this.#cut(bytes), writer);
    if (harm === 'rename') this.put(`${path} 2`, bytes, writer);
    if (harm === 'flip') {
      const at = this.#random.whole(0, bytes.length - 1);
      this.put(
        path,
        bytes.map((byte, index) => (index === at ? byte ^ 1 : byte)),
        writer,
      );
    }
  }

  /** Takes away the newest file that a device wrote, and gives the way to let it arrive after all. */
  withhold(writer: string): () => void {
    const [path, file] = [...this.files].filter(([, one]) => one.writer === writer).pop() ?? [];
    if (!path || !file) throw new Error(`${writer} has written nothing`);
    this.files.delete(path);
    return () => this.put(path, file.bytes, writer);
  }

  folderFor(writer: string): Folder {
    return {
      list: async (path) => {
        if (this.#fault(FAULT_CHANCE / 2)) throw refuse.folderUnreachable();
        const prefix = `${path.join('/')}/`;
        return [...this.files]
          .filter(([name]) => name.startsWith(prefix) && !this.#fault(2 * FAULT_CHANCE))
          .map(([name, { bytes, modified }]): [number, FolderEntry] => [
            this.#random.next(),
            { name: name.slice(prefix.length), isFolder: false, size: bytes.length, modified },
          ])
          .sort(([one], [other]) => one - other)
          .map(([, entry]) => entry);
      },
      read: async (path) => {
        const bytes = this.#fault() ? undefined : this.files.get(path.join('/'))?.bytes;
        return bytes && this.#fault() ? this.#cut(bytes) : bytes;
      },
      write: async (path, bytes) => {
        const name = path.join('/');
        if (this.#fault()) throw refuse.folderFull();
        if (this.#fault()) return;
        this.put(this.#fault() ? `${name}.sync-conflict` : name, this.#fault() ? this.#cut(bytes) : bytes, writer);
        if (this.#fault()) this.put(`${name} (copy)`, bytes, writer);
        if (this.#fault()) throw refuse.folderUnreachable();
      },
    };
  }
}
