import { type PickedFile, pickedFile } from './picked';

export function fromFileList(files: FileList | null | undefined): PickedFile[] {
  return Array.from(files ?? [], (file) =>
    pickedFile(file.name, file.size, async () => new Uint8Array(await file.arrayBuffer())),
  );
}
