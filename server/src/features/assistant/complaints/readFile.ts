import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { fileTypeFromFile } from 'file-type';
import type { Entry } from './entry.ts';
import { flatFileEntries } from './flatFile.ts';
import { jsonEntries } from './jsonFile.ts';

async function* textOf(path: string, isGzipped: boolean): AsyncGenerator<string> {
  const file = createReadStream(path);
  const decoder = new TextDecoder();
  // The loop is told of any failure, so the pipeline's callback has nothing to do.
  for await (const bytes of isGzipped ? pipeline(file, createGunzip(), () => undefined) : file) {
    yield decoder.decode(bytes as Buffer, { stream: true });
  }
}

async function startsLikeJson(text: AsyncIterable<string>): Promise<boolean> {
  for await (const opening of text) return /^\s*[[{]/.test(opening);
  return false;
}

/** Streams a file's complaints. Its content tells its format, whatever it is named. */
export async function* entriesIn(path: string): AsyncGenerator<Entry> {
  const packing = (await fileTypeFromFile(path))?.ext;
  if (packing === 'zip') throw new Error('This is a zip archive. Unzip it, and import the text file inside.');
  const isGzipped = packing === 'gz';
  const read = (await startsLikeJson(textOf(path, isGzipped))) ? jsonEntries : flatFileEntries;
  yield* read(textOf(path, isGzipped));
}
