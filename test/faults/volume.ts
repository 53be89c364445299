import { mkdir, rename, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** A folder that can be swapped for a plain file, which stops even root. It is a link, so that the swap is atomic. */
export async function createVolume(parent: string) {
  const path = join(parent, 'volume');
  async function pointAt(target: string) {
    await symlink(target, `${path}.next`);
    await rename(`${path}.next`, path);
  }
  await mkdir(join(parent, 'folder'));
  await writeFile(join(parent, 'file'), '');
  await pointAt('folder');
  return { path, break: () => pointAt('file'), mend: () => pointAt('folder') };
}
