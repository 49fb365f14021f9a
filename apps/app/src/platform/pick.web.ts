import { fromFileList } from './browser-files.web';
import { type DataFile, firstAsData, type Picked, type PickedFile, type PickSource } from './picked';

const ATTRIBUTES: Record<PickSource, Readonly<Record<string, string>>> = {
  camera: { accept: 'image/*', capture: 'environment' },
  photos: { accept: 'image/*', multiple: '' },
  files: { multiple: '' },
};

function choose(attributes: Readonly<Record<string, string>>): Promise<PickedFile[]> {
  const input = document.createElement('input');
  for (const [name, value] of Object.entries({ type: 'file', hidden: '', ...attributes }))
    input.setAttribute(name, value);
  // Safari sends no change event from an input that is outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    for (const event of ['change', 'cancel']) {
      input.addEventListener(event, () => {
        resolve(fromFileList(input.files));
        input.remove();
      });
    }
    input.click();
  });
}

export async function pickDocuments(source: PickSource): Promise<Picked> {
  return { files: await choose(ATTRIBUTES[source]) };
}

export async function pickDataFile(): Promise<DataFile | undefined> {
  return firstAsData(await choose({}));
}
