import { type DocumentPickerResponse, errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import photoPicker, { type Image } from 'react-native-image-crop-picker';
import { type DataFile, firstAsData, type Picked, type PickedFile, type PickSource, pickedFile } from './picked';

const UNTOUCHED_PHOTO = { mediaType: 'photo', compressImageQuality: 1, forceJpg: true } as const;
const MOST_PHOTOS = 100;

const OUTCOMES: Readonly<Record<string, Picked>> = {
  E_PICKER_CANCELLED: { files: [] },
  [errorCodes.OPERATION_CANCELED]: { files: [] },
  E_NO_CAMERA_PERMISSION: { files: [], denied: 'camera' },
  E_NO_LIBRARY_PERMISSION: { files: [], denied: 'photos' },
};

/** Both pickers reject when the user cancels or access is denied. */
async function outcomeOf(picking: Promise<PickedFile[]>): Promise<Picked> {
  try {
    return { files: await picking };
  } catch (error) {
    const outcome = OUTCOMES[String((error as { code?: unknown }).code)];
    if (outcome) return outcome;
    throw error;
  }
}

function fromPhoto({ path, filename, size }: Image): PickedFile {
  const file = new File(path.startsWith('file:') ? path : `file://${path}`);
  return {
    ...pickedFile(filename ?? file.name, size, () => file.bytes()),
    async crop() {
      const cropping = photoPicker.openCropper({ ...UNTOUCHED_PHOTO, path, freeStyleCropEnabled: true });
      const { files } = await outcomeOf(cropping.then((cropped) => [fromPhoto(cropped)]));
      return files[0]?.read();
    },
  };
}

function fromDocument({ uri, name, size }: DocumentPickerResponse): PickedFile {
  const fileName = name ?? 'dokument';
  return pickedFile(fileName, size ?? 0, async () => {
    const [copy] = await keepLocalCopy({ files: [{ uri, fileName }], destination: 'cachesDirectory' });
    if (copy.status === 'error') throw new Error(copy.copyError);
    const file = new File(copy.localUri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  });
}

async function open(source: PickSource): Promise<PickedFile[]> {
  if (source === 'camera') return [fromPhoto(await photoPicker.openCamera(UNTOUCHED_PHOTO))];
  if (source === 'files') return (await pick({ allowMultiSelection: true })).map(fromDocument);
  return (await photoPicker.openPicker({ ...UNTOUCHED_PHOTO, multiple: true, maxFiles: MOST_PHOTOS })).map(fromPhoto);
}

/** Call it straight from a press: a browser opens a picker only then. */
export function pickDocuments(source: PickSource): Promise<Picked> {
  return outcomeOf(open(source));
}

/** One file of any kind, such as SIE or a bank statement. Nothing if the user cancels. */
export async function pickDataFile(): Promise<DataFile | undefined> {
  const { files } = await outcomeOf(pick().then((documents) => documents.map(fromDocument)));
  return firstAsData(files);
}
