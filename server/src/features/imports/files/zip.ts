import { isUtf8 } from 'node:buffer';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry } from 'yauzl';
import { importErrors } from '@garage/core/imports/contracts';
import { IMPORT_LIMITS } from '@garage/core/imports/options';

export interface Zip extends Disposable {
  /** Each file's unpacked size. Reading fails if a file turns out larger than it claims. */
  sizes: Map<string, number>;
  read: (name: string) => Promise<Buffer>;
}

function broken(): never {
  throw importErrors.broken_archive();
}

const UTF8_FLAG = 0x800;

// A Mac writes names in UTF-8 without saying so, and splits a letter such as й in two.
const nameOf = ({ fileName, fileNameRaw, extraFields }: Entry): string =>
  isUtf8(fileNameRaw) ? yauzl.getFileNameLowLevel(UTF8_FLAG, fileNameRaw, extraFields, false).normalize() : fileName;

export async function openZip(path: string): Promise<Zip> {
  const zip = await yauzl.openPromise(path, { autoClose: false }).catch(broken);
  const entries = new Map<string, Entry>();
  try {
    if (zip.entryCount > IMPORT_LIMITS.rows) broken();
    for await (const entry of zip.eachEntry()) entries.set(nameOf(entry), entry);
  } catch {
    zip.close();
    broken();
  }

  return {
    sizes: new Map([...entries].map(([name, entry]) => [name, entry.uncompressedSize])),
    async read(name) {
      const entry = entries.get(name) ?? broken();
      const bytes = await zip.openReadStreamPromise(entry).then(buffer).catch(broken);
      return crc32(bytes) === entry.crc32 ? bytes : broken();
    },
    [Symbol.dispose]: () => zip.close(),
  };
}
