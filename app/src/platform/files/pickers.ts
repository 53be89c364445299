import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { moveToScratch } from './scratch';
import { PermissionDenied, type FileKind, type PhotoSource, type PickedFile } from './types';

const LARGEST = { maxWidth: 2560, maxHeight: 2560 };

/** Empty when the user cancels. Throws `PermissionDenied` for a refused camera; the system's photo picker needs no permission. */
export async function pickPhotos(source: PhotoSource, limit = 1): Promise<PickedFile[]> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) throw new PermissionDenied();
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ mediaTypes: 'images' })
    : launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: limit > 1, selectionLimit: limit }));

  // One at a time, since each is decoded whole. The picker's own names are random.
  const photos: PickedFile[] = [];
  for (const { uri } of assets?.slice(0, limit) ?? []) {
    photos.push(await picked('photo', 'photo.jpg', await convertToJpeg(uri)));
  }
  return photos;
}

// The server cannot read HEIC, which phones often save.
async function convertToJpeg(source: string): Promise<string> {
  const original = await moveToScratch(source);
  const context = ImageManipulator.manipulate(original.uri, LARGEST);
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  context.release();
  image.release();
  return uri;
}

export async function pickPdf(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: true });
  return Promise.all((assets ?? []).map(({ uri, name }) => picked('pdf', name, uri)));
}

async function picked(kind: FileKind, name: string, uri: string): Promise<PickedFile> {
  const file = await moveToScratch(uri);
  return { kind, name, uri: file.uri, bytes: await file.bytes() };
}
