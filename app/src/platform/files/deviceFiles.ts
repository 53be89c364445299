import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceFiles } from './types';

const folder = new Directory(Paths.document, 'garage-files');

export const deviceFiles: DeviceFiles = {
  async write(name, bytes) {
    folder.create({ idempotent: true });
    // Renamed only when whole, so that a crash cannot leave half a file under the real name.
    const draft = new File(folder, `draft-${name}`);
    await draft.write(bytes);
    await draft.move(new File(folder, name), { overwrite: true });
  },
  async read(name) {
    const file = new File(folder, name);
    return file.exists ? file.bytes() : null;
  },
  remove: (name) => Promise.resolve(new File(folder, name).delete()),
  names: () => Promise.resolve(folder.exists ? folder.list().map(({ name }) => name) : []),
};
