import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { clearScratch, newScratchFile } from './scratch';
import type { Bytes, FileKind, ShownFile } from './types';

async function writeScratchFile(bytes: Bytes, name: string): Promise<File> {
  const file = newScratchFile(name);
  await file.write(bytes);
  return file;
}

/** Removes what a crash, a picker or a share sheet left behind. */
export const clearShownFiles = clearScratch;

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
