import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PermissionDenied, type PhotoSource, type PickedFile } from './types';

const LONGEST_SIDE_PX = 2560;

/** Empty when the user cancels. Throws `PermissionDenied` when the camera or the photos are refused. */
export async function pickPhotos(source: PhotoSource, limit = 1): Promise<PickedFile[]> {
  const options = { mediaType: 'photo', maxWidth: LONGEST_SIDE_PX, maxHeight: LONGEST_SIDE_PX } as const;
  const { assets = [], errorCode } = await (source === 'camera'
    ? launchCamera(options)
    : launchImageLibrary({ ...options, selectionLimit: limit }));
  if (errorCode === 'permission') throw new PermissionDenied();
  if (errorCode) throw new Error(`The photo picker failed: ${errorCode}`);
  return Promise.all(assets.slice(0, limit).flatMap(({ uri, fileName = '' }) => (uri ? [asJpeg(uri, fileName)] : [])));
}

// The server cannot read HEIC, which phones often save.
async function asJpeg(source: string, name: string): Promise<PickedFile> {
  const image = await ImageManipulator.manipulate(source).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return { kind: 'photo', name, uri, bytes: await new File(uri).bytes() };
}

export async function pickPdf(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: true });
  return Promise.all(
    (assets ?? []).map(async ({ uri, name }) => ({
      kind: 'pdf' as const,
      name,
      uri,
      bytes: await new File(uri).bytes(),
    })),
  );
}
