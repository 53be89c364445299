import { compileDossier } from '@garage/core/dossier/dossier';
import type { Disclosure, VehiclePast } from '@garage/core/dossier/schemas';
import { vehicleName, type VehicleRecords } from '@garage/core/garage/tables';
import type { Day } from '@garage/core/measures/days';
import type { Language } from '@garage/core/measures/languages';
import { drawChart } from './chart.ts';
import { joined } from './facts.ts';
import { drawFindings } from './findings.ts';
import { closePages } from './footers.ts';
import { COLUMN_WIDTH, finishPdf, heading, INK, PAGE, startPdf, write, type Pdf } from './paper.ts';
import { drawSummary } from './summary.ts';
import { drawTimeline } from './timeline.ts';
import { wordingFor, type Wording } from './wording.ts';

interface DossierJob {
  records: VehicleRecords;
  past: VehiclePast;
  shown: Disclosure;
  photoPath: string | undefined;
  language: Language;
  today: Day;
}

export default function drawDossier({
  records,
  past,
  shown,
  photoPath,
  language,
  today,
}: DossierJob): Promise<Uint8Array> {
  const dossier = compileDossier(records, past, shown);
  const { vehicle } = dossier;
  const wording = wordingFor(language, vehicle.distanceUnit);
  const { i18n } = wording;
  const pdf = startPdf(joined(vehicleName(vehicle), i18n._('History dossier')), language);
  const footer = {
    vehicle: joined(vehicleName(vehicle), vehicle.vin || vehicle.chassisNumber || vehicle.plate),
    today,
  };

  let y = drawSummary(pdf, dossier, photoPath, wording);
  y = drawFindings(pdf, dossier, y, wording);
  y = drawChart(pdf, dossier, y, wording);
  y = introduceTimeline(pdf, shown, y, wording);
  drawTimeline(pdf, dossier.entries, y, wording, () => closePages(pdf, footer, wording));
  closePages(pdf, { ...footer, isEnd: true }, wording);
  return finishPdf(pdf);
}

function introduceTimeline(pdf: Pdf, { showsNotes, showsCosts }: Disclosure, y: number, { i18n }: Wording): number {
  const sentences = [
    i18n._(
      'Owners write these records. Garage Roadside adds the day on which it received each one, where it came from and whether it was edited, and no owner can change that. It has not inspected the vehicle.',
    ),
    !showsNotes && i18n._('Notes are left out of this copy.'),
    !showsCosts && i18n._('Costs are left out of this copy.'),
  ];
  const top = heading(pdf, i18n._('Timeline'), y, 80);
  const smallPrint = { size: 8.5, color: INK.muted, width: COLUMN_WIDTH };
  return write(pdf, sentences.filter(Boolean).join(' '), PAGE.left, top, smallPrint) + 8;
}
