import type { Dossier } from '@garage/core/dossier/schemas';
import { vehicleName } from '@garage/core/garage/tables';
import { drawFacts, identityOf, joined, odometerFact, type Fact } from './facts.ts';
import { FUEL_TYPE_LABELS } from './labels.ts';
import { COLUMN_WIDTH, fitted, INK, PAGE, write, type Pdf } from './paper.ts';
import { drawPicture } from './picture.ts';
import type { Wording } from './wording.ts';

const BAND_HEIGHT = 176;
const PICTURE = { x: PAGE.right - 156, y: 32, width: 156, height: 112 };

/** The head of the dossier's first page: which car it is, and its figures. Returns where that ends. */
export function drawSummary(pdf: Pdf, dossier: Dossier, photoPath: string | undefined, wording: Wording): number {
  const { i18n, number, day, money } = wording;
  const { vehicle, counts, recordedSince, upkeep } = dossier;
  const width = COLUMN_WIDTH - PICTURE.width - 16;
  const [name, identity] = [vehicleName(vehicle), identityOf(vehicle, wording)];
  const small = { size: 10.5, color: INK.accentSoft, width };

  pdf.rect(0, 0, PAGE.width, BAND_HEIGHT).fill(INK.accent);
  drawPicture(pdf, photoPath, PICTURE);
  let y = write(pdf, joined('Garage Roadside', i18n._('History dossier')), PAGE.left, 38, { ...small, bold: true });
  y = write(pdf, name, PAGE.left, y + 8, fitted(pdf, name, { size: 28, bold: true, color: INK.white, width }, 54));
  y = write(pdf, FUEL_TYPE_LABELS[vehicle.fuelType](i18n), PAGE.left, y + 4, small);
  write(pdf, identity, PAGE.left, y + 2, fitted(pdf, identity, small, 30));

  const main: Fact[] = [
    odometerFact(dossier, wording),
    [i18n._('Service records'), number(counts.services)],
    [i18n._('Owners on record'), number(counts.owners ?? 1)],
  ];
  const more: Fact[] = [
    [i18n._('On record since'), recordedSince ? day(recordedSince) : '—'],
    [i18n._('Fill-ups'), number(counts.fillUps)],
  ];
  if (upkeep.length > 0) more.push([i18n._('Spent on upkeep'), joined(...upkeep.map((sum) => money(sum, 0)))]);
  return drawFacts(pdf, more, drawFacts(pdf, main, BAND_HEIGHT + 20) + 8);
}
