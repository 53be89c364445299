import { readFile, stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import { importErrors } from '@garage/core/imports/contracts';
import { IMPORT_LIMITS, megabytes } from '@garage/core/imports/options';
import { readCsv } from './csv.ts';
import type { Sheet } from './sheet.ts';
import { openZip, type Zip } from './zip.ts';

export interface OpenedFile {
  sheets: Sheet[];
  /** The size of each file in an archive. */
  enclosed: Map<string, number>;
}

/** Reads the tables of a CSV file, a workbook or an archive. The content says which it is, never the name. */
export async function openFile(path: string): Promise<OpenedFile> {
  const isOversized = (await stat(path)).size > megabytes(IMPORT_LIMITS.tableMb);
  const type = await fileTypeFromFile(path).catch(() => Promise.reject(importErrors.broken_archive()));
  if (type?.ext !== 'zip' && type?.ext !== 'xlsx') {
    // The byte-order mark of UTF-16 text passes for the start of an MPEG sound.
    if (type && !type.mime.startsWith('audio/')) throw importErrors.not_a_table();
    if (isOversized) throw importErrors.file_too_large();
    return { sheets: [{ name: '', lines: readCsv(await readFile(path)) }], enclosed: new Map() };
  }

  using zip = await openZip(path);
  if (!zip.sizes.has('xl/workbook.xml')) return { sheets: await readEnclosedTables(zip), enclosed: zip.sizes };
  if (isOversized) throw importErrors.file_too_large();
  limitUnpacked(zip, [...zip.sizes.keys()], IMPORT_LIMITS.unpackedMb);
  const { readWorkbook } = await import('./workbook.ts');
  return { sheets: limitRows(await readWorkbook(path, zip)), enclosed: new Map() };
}

async function readEnclosedTables(zip: Zip): Promise<Sheet[]> {
  const names = [...zip.sizes.keys()].filter((name) => /\.csv$/i.test(name) && !name.startsWith('__MACOSX/'));
  if (names.length === 0) throw importErrors.not_a_table();
  if (names.length > IMPORT_LIMITS.tables) throw importErrors.too_many_tables();
  limitUnpacked(zip, names, IMPORT_LIMITS.unpackedMb);
  let sheets: Sheet[] = [];
  for (const name of names) sheets = limitRows([...sheets, { name, lines: readCsv(await zip.read(name)) }]);
  return sheets;
}

function limitUnpacked({ sizes }: Zip, names: string[], limitMb: number): void {
  const bytes = names.reduce((sum, name) => sum + (sizes.get(name) ?? 0), 0);
  if (bytes > megabytes(limitMb)) throw importErrors.unpacked_too_large();
}

function limitRows(sheets: Sheet[]): Sheet[] {
  if (sheets.reduce((sum, { lines }) => sum + lines.length, 0) > IMPORT_LIMITS.rows) throw importErrors.too_many_rows();
  return sheets;
}
