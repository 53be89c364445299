import type { DeviceFiles } from './types';

const openCache = (): Promise<Cache> => caches.open('garage-files');

export const deviceFiles: DeviceFiles = {
  write: async (name, bytes) => (await openCache()).put(`/${name}`, new Response(bytes)),
  async read(name) {
    const found = await (await openCache()).match(`/${name}`);
    return found ? new Uint8Array(await found.arrayBuffer()) : null;
  },
  async remove(name) {
    await (await openCache()).delete(`/${name}`);
  },
  names: async () => (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
};
