import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { newId } from '../ids';
import type { Bytes, FileKind, ShownFile } from './types';

const scratch = new Directory(Paths.cache, 'shown');

async function writeScratchFile(bytes: Bytes, name: string): Promise<File> {
  const folder = new Directory(scratch, newId());
  folder.create({ intermediates: true });
  const file = new File(folder, name.replace(/[\\/:*?"<>|%#]/g, '-'));
  await file.write(bytes);
  return file;
}

/** Removes what a crash or a share sheet left behind. */
export function clearShownFiles(): void {
  if (scratch.exists) scratch.delete();
}

export async function showFile(bytes: Bytes, kind: FileKind): Promise<ShownFile> {
  const file = await writeScratchFile(bytes, kind === 'pdf' ? 'document.pdf' : 'photo.jpg');
  return { uri: file.uri, release: () => file.exists && file.parentDirectory.delete() };
}

/** Hands a file to the user: through the share sheet on a phone, as a download on the web. */
export async function handOver(bytes: Bytes, name: string, mimeType: string): Promise<void> {
  await shareAsync((await writeScratchFile(bytes, name)).uri, { mimeType });
}

/** Opens a shown file in the system's viewer, which can zoom and turn pages. */
export const openInViewer = (uri: string): Promise<void> => new File(uri).preview();
