import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../ids';

const scratch = new Directory(Paths.cache, 'shown');

/** A place for a passing copy, which is removed at the next start or on signing out. */
export function newScratchFile(name: string): File {
  const folder = new Directory(scratch, newId());
  folder.create({ intermediates: true });
  return new File(folder, name.replace(/[\\/:*?"<>|%#^[\]]/g, '-'));
}

/** Takes over a copy that a library left in the cache, where it would outlive the account. */
export async function moveToScratch(uri: string): Promise<File> {
  const copy = new File(uri);
  const moved = newScratchFile(copy.name);
  await copy.move(moved);
  return moved;
}

export function clearScratch(): void {
  if (scratch.exists) scratch.delete();
}
