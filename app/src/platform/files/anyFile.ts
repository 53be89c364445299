import { getDocumentAsync } from 'expo-document-picker';
import { moveToScratch } from './scratch';

/** A file of any kind, ready to go into a `FormData`. Undefined when the user cancels. */
export async function pickAnyFile(): Promise<File | undefined> {
  // Android's providers disagree on the type of a CSV file, so a filter would hide some.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const [asset] = assets ?? [];
  if (!asset) return undefined;
  // The copy has a made-up name. Expo's fetch asks of a part only its name and its bytes.
  const copy = await moveToScratch(asset.uri);
  return { name: asset.name, size: copy.size, bytes: () => copy.bytes() } as File;
}

/** Takes a file that is dropped on the window, and tells whether one is being dragged. Phones have no such thing. */
export const useFileDrop: (onDrop: (file: File) => void, isEnabled: boolean) => boolean = () => false;
