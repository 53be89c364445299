import type { Day } from '@garage/core/measures/days';
import { joined } from './facts.ts';
import { COLUMN_WIDTH, INK, PAGE, rule, write, type Pdf } from './paper.ts';
import type { Wording } from './wording.ts';

const TOP = PAGE.bottom + 24;
const LETTERING = { size: 8, color: INK.muted, width: COLUMN_WIDTH, lines: 1 };

/**
 * Gives the open pages their footers and writes them out. Only the last page gives the total: to keep
 * hundreds of pages open until that is known would take hundreds of megabytes.
 */
export function closePages(
  pdf: Pdf,
  { vehicle, today, isEnd }: { vehicle: string; today: Day; isEnd?: boolean },
  { i18n, day }: Wording,
): void {
  const { start, count } = pdf.bufferedPageRange();
  for (let page = start + 1; page <= start + count; page++) {
    const place =
      isEnd && page === start + count ? i18n._('Page {page} of {page}', { page }) : i18n._('Page {page}', { page });
    pdf.switchToPage(page - 1);
    rule(pdf, TOP - 8);
    write(pdf, vehicle, PAGE.left, TOP, { ...LETTERING, width: COLUMN_WIDTH * 0.68 });
    write(pdf, joined(day(today), place), PAGE.left, TOP, { ...LETTERING, align: 'right' });
  }
  pdf.flushPages();
}
