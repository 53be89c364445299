import { compileDossier, currentResale } from '@garage/core/dossier/dossier';
import type { Dossier, VehiclePast } from '@garage/core/dossier/schemas';
import { vehicleName, type Row, type VehicleRecords } from '@garage/core/garage/tables';
import type { Language } from '@garage/core/measures/languages';
import { toMajor } from '@garage/core/measures/money';
import { drawFacts, identityOf, joined, odometerFact, type Fact } from './facts.ts';
import { CONDITION_LABELS, FUEL_TYPE_LABELS } from './labels.ts';
import { COLUMN_WIDTH, finishPdf, fitted, heightOf, INK, PAGE, startPdf, write, type Pdf } from './paper.ts';
import { drawPicture } from './picture.ts';
import { drawQrCode } from './qrCode.ts';
import { drawRecentService } from './recentService.ts';
import { wordingFor, type Wording } from './wording.ts';

interface SaleSheetJob {
  records: VehicleRecords;
  past: VehiclePast;
  /** The dossier's public link. */
  url: string;
  photoPath: string | undefined;
  language: Language;
}

const BAND_HEIGHT = 128;
const PICTURE = { x: PAGE.left, y: 152, width: 250, height: 180 };
const PHONE_TOP = 548;
const PANEL = { top: 606, height: 184 };
const NOTES = { size: 15, width: COLUMN_WIDTH };
const SMALLEST_NOTES = 10;

/** One page for the car's window. Notes that it has no room for follow on the next. */
export default function drawSaleSheet({ records, past, url, photoPath, language }: SaleSheetJob): Promise<Uint8Array> {
  const dossier = compileDossier(records, past, { showsNotes: false, showsCosts: false });
  const resale = currentResale(records, past);
  const { vehicle } = dossier;
  const wording = wordingFor(language, vehicle.distanceUnit);
  const { i18n } = wording;
  const forSale = i18n._('For sale');
  const pdf = startPdf(joined(vehicleName(vehicle), forSale), language);

  pdf.rect(0, 0, PAGE.width, BAND_HEIGHT).fill(INK.accent);
  write(
    pdf,
    forSale,
    PAGE.left,
    24,
    fitted(pdf, forSale, { size: 70, bold: true, color: INK.white, width: COLUMN_WIDTH }),
  );
  drawPicture(pdf, photoPath, PICTURE);
  drawOffer(pdf, vehicle, priceOf(resale, wording), wording);

  const facts: Fact[] = [odometerFact(dossier, wording), [i18n._('Fuel'), FUEL_TYPE_LABELS[vehicle.fuelType](i18n)]];
  if (resale) facts.push([i18n._('Condition'), CONDITION_LABELS[resale.condition](i18n)]);
  const notesTop = drawFacts(pdf, facts, PICTURE.y + PICTURE.height + 16) + 18;
  drawPhoneLine(pdf, wording);
  drawInvitation(pdf, dossier, url, wording);

  const notes = resale?.notes ?? '';
  const room = PHONE_TOP - notesTop - 8;
  const notesFit = heightOf(pdf, notes, { ...NOTES, size: SMALLEST_NOTES }) <= room;
  const notesEnd = notesFit ? write(pdf, notes, PAGE.left, notesTop, fitted(pdf, notes, NOTES, room)) : notesTop;
  drawRecentService(pdf, dossier.entries, { top: notesEnd + 10, bottom: PHONE_TOP - 10 }, wording);
  if (!notesFit) write(pdf.addPage(), notes, PAGE.left, PAGE.top, { ...NOTES, size: 12 });
  return finishPdf(pdf);
}

function priceOf(resale: Row<'resaleEntries'> | undefined, { i18n, money }: Wording): string {
  if (!resale || resale.askingPriceMinor === null) return i18n._('Ask for the price');
  const { askingPriceMinor: minor, currency } = resale;
  return money({ minor, currency }, Number.isInteger(toMajor(minor, currency)) ? 0 : undefined);
}

function drawOffer(pdf: Pdf, vehicle: Dossier['vehicle'], price: string, wording: Wording): void {
  const x = PICTURE.x + PICTURE.width + 20;
  const width = PAGE.right - x;
  const [name, identity] = [vehicleName(vehicle), identityOf(vehicle, wording)];
  const y = write(pdf, name, x, PICTURE.y, fitted(pdf, name, { size: 26, bold: true, width }, 72));
  write(pdf, identity, x, y + 2, fitted(pdf, identity, { size: 10.5, color: INK.muted, width }, 44));
  const figure = fitted(pdf, price, { size: 50, bold: true, color: INK.accent, width });
  write(pdf, price, x, PICTURE.y + PICTURE.height + 8 - heightOf(pdf, price, figure), figure);
}

/** Filled in by hand: the app keeps no phone numbers. */
function drawPhoneLine(pdf: Pdf, { i18n }: Wording): void {
  pdf.roundedRect(PAGE.left, PHONE_TOP, COLUMN_WIDTH, 46, 8).lineWidth(0.8).stroke(INK.neutral);
  write(pdf, i18n._('Phone'), PAGE.left + 14, PHONE_TOP + 15, { size: 13, color: INK.muted, width: 120 });
}

function drawInvitation(pdf: Pdf, { counts }: Dossier, url: string, { i18n }: Wording): void {
  const side = PANEL.height - 24;
  const x = PAGE.left + side + 30;
  const width = PAGE.right - x - 16;
  const title = i18n._('Scan to see its history');
  const promise = i18n._(
    '{count, plural, =0 {The odometer over time, and all work on record.} one {# service record, and the odometer over time.} other {# service records, and the odometer over time.}}',
    { count: counts.services },
  );

  pdf.roundedRect(PAGE.left, PANEL.top, COLUMN_WIDTH, PANEL.height, 12).fill(INK.accentSoft);
  drawQrCode(pdf, url, PAGE.left + 12, PANEL.top + 12, side);
  let y = write(pdf, title, x, PANEL.top + 18, fitted(pdf, title, { size: 22, bold: true, width }, 48));
  y = write(pdf, promise, x, y + 4, { size: 11, width });
  write(pdf, i18n._('No app or account is needed.'), x, y, { size: 11, width });
  y = write(pdf, 'Garage Roadside', x, PANEL.top + 138, { size: 11, bold: true, color: INK.accent, width });
  write(pdf, url, x, y, fitted(pdf, url, { size: 9, color: INK.muted, width, link: url }));
}
