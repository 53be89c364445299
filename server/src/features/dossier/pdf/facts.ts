import type { Dossier } from '@garage/core/dossier/schemas';
import { COLUMN_WIDTH, fitted, heightOf, INK, PAGE, write, type Pdf } from './paper.ts';
import type { Wording } from './wording.ts';

export type Fact = [label: string, value: string];

const GAP = 8;
const PADDING = 10;

/** A row of tiles, each with a figure over its name. Returns where the row ends. */
export function drawFacts(pdf: Pdf, facts: Fact[], y: number): number {
  const tileWidth = (COLUMN_WIDTH + GAP) / facts.length - GAP;
  const width = tileWidth - 2 * PADDING;
  const caption = { size: 8.5, color: INK.muted, width };
  const height = 38 + Math.max(...facts.map(([label]) => heightOf(pdf, label, caption)));

  facts.forEach(([label, value], index) => {
    const x = PAGE.left + index * (tileWidth + GAP);
    const figure = fitted(pdf, value, { size: 16, bold: true, width });
    pdf.roundedRect(x, y, tileWidth, height, 8).fill(INK.ground);
    write(pdf, value, x + PADDING, y + 30 - heightOf(pdf, value, figure), figure);
    write(pdf, label, x + PADDING, y + 31, caption);
  });
  return y + height;
}

export const joined = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

/** What a buyer holds against the car itself. */
export const identityOf = ({ plate, vin, chassisNumber }: Dossier['vehicle'], { i18n }: Wording): string =>
  joined(
    plate,
    vin && i18n._('VIN {vin}', { vin }),
    chassisNumber && i18n._('Chassis {chassisNumber}', { chassisNumber }),
  );

export const odometerFact = ({ odometerKm }: Dossier, { i18n, odometer }: Wording): Fact => [
  i18n._('Odometer'),
  odometerKm === null ? '—' : odometer(odometerKm),
];
