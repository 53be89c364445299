import { z } from 'zod';
import { importedId, providerEntry, type ProviderEntry } from './entry.ts';
import { entryOf, mainTagOf, overpassElement } from './overpass.ts';
import type { Skipped } from './report.ts';

const fileOfProviders = z.union([
  z.object({ elements: z.array(z.unknown()), remark: z.string().optional() }),
  z.object({ providers: z.array(z.unknown()) }).transform(({ providers }) => providers),
  z.array(z.unknown()),
]);

const complaintsIn = ({ issues }: z.ZodError): string =>
  issues
    .map(({ path, message }) => `${path.join('.') || 'entry'}: ${message.replace('bad_phone', 'not a phone number')}`)
    .join('; ');

type Row = Skipped | { row: string; entry: ProviderEntry };

function readEntry(written: unknown, row: string): Row {
  const { data, error } = providerEntry.safeParse(written);
  return error ? { row, reason: complaintsIn(error) } : { row, entry: data };
}

function readElement(written: unknown, row: string): Row {
  const { data, error } = overpassElement.safeParse(written);
  if (error) return { row, reason: complaintsIn(error) };
  const entry = entryOf(data);
  if (!entry.kind) return { row: entry.id, reason: `Not a kind that is listed: ${mainTagOf(data)}` };
  if (entry.lat === undefined) return { row: entry.id, reason: 'No position. End the query with "out center"' };
  return readEntry(entry, entry.id);
}

function parseJson(content: string): unknown {
  try {
    return JSON.parse(content);
  } catch (cause) {
    throw new Error(`The file is not JSON: ${(cause as Error).message}`, { cause });
  }
}

interface ProviderFile {
  source: 'osm' | 'file';
  /** By the id of their listing. */
  entries: Map<string, ProviderEntry>;
  skipped: Skipped[];
}

/** Reads our JSON, or an answer of OpenStreetMap's Overpass API. */
export function readProviderFile(content: string): ProviderFile {
  const { data } = fileOfProviders.safeParse(parseJson(content));
  if (!data) throw new Error('The file holds neither a list of providers nor the "elements" of an Overpass answer.');
  const isOurs = Array.isArray(data);
  // Overpass answers a query that ran out of time with what it had so far, and a remark.
  if (!isOurs && data.remark?.includes('error')) throw new Error(`The Overpass answer is incomplete: ${data.remark}`);

  const file: ProviderFile = { source: isOurs ? 'file' : 'osm', entries: new Map(), skipped: [] };
  for (const [index, written] of (isOurs ? data : data.elements).entries()) {
    const read = (isOurs ? readEntry : readElement)(written, `entry ${index + 1}`);
    if ('reason' in read) {
      file.skipped.push(read);
      continue;
    }
    const id = importedId(read.entry.id);
    if (file.entries.has(id)) file.skipped.push({ row: read.row, reason: 'An earlier entry has the same id' });
    else file.entries.set(id, read.entry);
  }
  return file;
}
