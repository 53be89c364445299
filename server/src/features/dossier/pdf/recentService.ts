import type { DossierEntry } from '@garage/core/dossier/schemas';
import { COLUMN_WIDTH, INK, PAGE, rule, write, type Pdf } from './paper.ts';
import type { Wording } from './wording.ts';

const ROW_HEIGHT = 21;
const SIDE = { size: 10.5, color: INK.muted, width: 96, lines: 1 };

/** As many of the newest services as fit between `top` and `bottom`, which may be none. */
export function drawRecentService(
  pdf: Pdf,
  entries: DossierEntry[],
  { top, bottom }: { top: number; bottom: number },
  { i18n, day, odometer }: Wording,
): void {
  const rows = Math.max(0, Math.floor((bottom - top) / ROW_HEIGHT) - 1);
  const services = entries.filter(({ kind }) => kind === 'service').slice(0, rows);
  if (services.length === 0) return;

  write(pdf, i18n._('Recent service'), PAGE.left, top, { size: 12, bold: true, width: COLUMN_WIDTH });
  services.forEach(({ date, title, odometerKm }, index) => {
    const y = top + (index + 1) * ROW_HEIGHT + 4;
    rule(pdf, y - 4);
    write(pdf, day(date), PAGE.left, y, SIDE);
    write(pdf, title, PAGE.left + SIDE.width, y, { ...SIDE, color: INK.text, width: COLUMN_WIDTH - 2 * SIDE.width });
    if (odometerKm !== null) write(pdf, odometer(odometerKm), PAGE.right - SIDE.width, y, { ...SIDE, align: 'right' });
  });
}
