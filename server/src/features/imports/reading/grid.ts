import { IMPORT_LIMITS } from '@garage/core/imports/options';
import { squashed } from '../cells/words.ts';
import type { Line } from '../files/sheet.ts';

/** One table of a sheet: a header and the rows under it. */
export class Grid {
  readonly sheet: string;
  /** The line that stands alone above the header, if any. */
  readonly title: string;
  readonly header: string[];
  /** The header's names, squashed. */
  readonly keys: string[];
  readonly lines: Line[];

  constructor(sheet: string, title: string, { cells, width }: Pick<Line, 'cells' | 'width'>, lines: Line[] = []) {
    this.lines = lines;
    this.sheet = sheet;
    this.title = title;
    this.header = Array.from({ length: Math.min(width, IMPORT_LIMITS.columns) }, (_, column) => cells[column] ?? '');
    this.keys = this.header.map(squashed);
  }

  has(...keys: string[]): boolean {
    return keys.every((key) => this.keys.includes(key));
  }

  cell(line: Line, key: string): string {
    const column = this.keys.indexOf(key);
    return column < 0 ? '' : (line.cells[column] ?? '');
  }

  /** The cells of a column that are not empty. */
  column(index: number): string[] {
    return this.lines.map(({ cells }) => cells[index] ?? '').filter(Boolean);
  }
}
