import { buffer } from 'node:stream/consumers';
import readWorkbookFile from 'read-excel-file/node';
import yazl from 'yazl';
import { importErrors } from '@garage/core/imports/contracts';
import { lineOf, type Sheet } from './sheet.ts';
import type { Zip } from './zip.ts';

// The reader makes room for every cell up to the furthest one, however few of them are filled.
const MOST_CELLS = 5_000_000;
const ADDRESS = /\sr=["']([A-Z]{0,7})(\d+)["']/g;
// However it is written, but not the namespace `xmlns:r`.
const ANY_ADDRESS = /\br\s*=\s*["'](?![\w:./]*\/relationships["'])/;
const EMPTY_ROW = /<row(?: [\w:]+="[\w.:]*"){0,20}\/>/g;
const ERROR_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt\s*=\s*["'])e(?=["'])/g;

export async function readWorkbook(path: string, zip: Zip): Promise<Sheet[]> {
  // Reading each part here also proves its stated size, which the workbook's reader takes on trust.
  let [cells, hasErrors] = [0, false];
  for (const name of zip.sizes.keys()) {
    const xml = (await zip.read(name)).toString('latin1');
    cells += areaOf(xml);
    hasErrors ||= xml.search(ERROR_TYPE) >= 0;
  }
  if (cells > MOST_CELLS) throw importErrors.too_many_rows();

  const read = hasErrors ? withErrorsAsText(zip).then((copy) => readWorkbookFile(copy)) : readWorkbookFile(path);
  const sheets = await read.catch(() => Promise.reject(importErrors.broken_archive()));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    lines: data.flatMap((values, index) => lineOf(index + 1, values.map(asText)) ?? []),
  }));
}

/** The reader takes a cell such as `#VALUE!` for an empty one. In this copy it is text, as it is in a CSV file. */
async function withErrorsAsText(zip: Zip): Promise<Buffer> {
  const copy = new yazl.ZipFile();
  for (const name of zip.sizes.keys().filter((each) => !each.endsWith('/'))) {
    const part = (await zip.read(name)).toString('latin1').replace(ERROR_TYPE, '$1str');
    copy.addBuffer(Buffer.from(part, 'latin1'), name, { compress: false });
  }
  copy.end();
  return buffer(copy.outputStream);
}

/** Empty rows below the last cell get no columns. LibreOffice often writes one as row 1,048,576. */
function areaOf(xml: string): number {
  // The reader would also follow an address that cannot be measured here, such as row `1e9`.
  if (xml.includes('sheetData') && ANY_ADDRESS.test(xml.replace(ADDRESS, ' '))) throw importErrors.broken_archive();
  const { columns, rows } = extentOf(xml.replace(EMPTY_ROW, ''));
  return Math.max(columns * rows, extentOf(xml.match(EMPTY_ROW)?.join() ?? '').rows);
}

function extentOf(xml: string): { columns: number; rows: number } {
  let [columns, rows] = [1, 0];
  for (const [, letters = '', digits] of xml.matchAll(ADDRESS)) {
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0),
    );
    rows = Math.max(rows, Number(digits));
  }
  return { columns, rows };
}

function asText(value: unknown): string {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '#DATE!' : value.toISOString().slice(0, 10);
  // A fourth decimal keeps a true number, such as 123.456, from looking like thousands.
  if (typeof value === 'number') return String(Number(value.toPrecision(15))).replace(/\.\d{3}$/, '$&0');
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}
