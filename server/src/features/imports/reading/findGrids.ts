import { importErrors } from '@garage/core/imports/contracts';
import { IMPORT_LIMITS } from '@garage/core/imports/options';
import { looksLikeDate } from '../cells/dates.ts';
import { meaningOfHeader } from '../cells/headers.ts';
import { unitsIn } from '../cells/units.ts';
import type { Line, Sheet } from '../files/sheet.ts';
import { Grid } from './grid.ts';

const SECTION_TITLE = /^#+\s*\p{L}|^(fuel records|maintenance records|road trips|vehicle|tire log|valuations)$/iu;

const isTitle = ({ cells }: Line): boolean => cells.length === 1 && !cells.some(looksLikeDate);

const isRecord = ({ cells }: Line): boolean =>
  cells.length > 1 && cells.some(looksLikeDate) && cells.filter((cell) => /\d/.test(cell)).length > 1;

const isAllNames = ({ cells }: Line): boolean =>
  cells.length > 1 && !cells.some((cell) => /^\d[\d\s.,:/-]*$/.test(cell)) && !cells.some(looksLikeDate);

const isAllUnits = ({ cells }: Line): boolean =>
  cells.every((cell) => cell === '' || (/[\p{L}\p{Sc}]/u.test(cell) && !unitsIn(cell).rest));

function knownNamesIn({ cells }: Line): Set<string> {
  return new Set(cells.flatMap((cell) => meaningOfHeader(cell) ?? []));
}

/**
 * Finds a sheet's tables. One starts under each section title, and at each row of column names that we know. Records
 * that come before any such row start a table too, whose columns the owner will be asked to name.
 */
export function gridsOf({ name, lines }: Sheet): Grid[] {
  const grids: Grid[] = [];

  function isHeaderAt(index: number): boolean {
    const [above, line] = [lines[index - 1], lines[index]];
    if (!line || !isAllNames(line)) return false;
    if (above && isTitle(above) && SECTION_TITLE.test(above.cells.join())) return true;
    const known = knownNamesIn(line);
    return known.has('date') ? known.size > 1 : known.size > 2 && grids.length === 0;
  }

  for (const [index, line] of lines.entries()) {
    const [above, current] = [lines[index - 1], grids.at(-1)];
    if (isHeaderAt(index)) {
      grids.push(new Grid(name, above && isTitle(above) ? above.cells.join().replace(/^#+\s*/, '') : '', line));
      if (grids.length > IMPORT_LIMITS.tables) throw importErrors.too_many_tables();
    } else if (!current) {
      if (isRecord(line)) grids.push(withUnknownHeader(name, lines.slice(0, index), line));
    } else if (current.lines.length === 0 && isAllUnits(line) && isHeaderAt(index - 1)) {
      const cells = current.header.map((header, column) => `${header} ${line.cells[column] ?? ''}`.trim());
      grids[grids.length - 1] = new Grid(name, current.title, { cells, width: cells.length });
    } else if (!isTitle(line) || !isHeaderAt(index + 1)) {
      current.lines.push(line);
    }
  }
  return grids;
}

function withUnknownHeader(sheet: string, above: Line[], firstRecord: Line): Grid {
  const headerAt = above.findLastIndex(isAllNames);
  const rows = above.slice(headerAt + 1).filter((line) => !isTitle(line));
  return new Grid(sheet, '', above[headerAt] ?? { cells: [], width: firstRecord.width }, [...rows, firstRecord]);
}
