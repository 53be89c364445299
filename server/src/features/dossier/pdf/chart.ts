import { scaleLinear } from 'd3-scale';
import { chartAxesOf } from '@garage/core/dossier/chartAxes';
import type { DatedReading, Dossier } from '@garage/core/dossier/schemas';
import { fromKm } from '@garage/core/measures/units';
import { heading, INK, PAGE, rule, write, type Pdf } from './paper.ts';
import type { Wording } from './wording.ts';

const HEIGHT = 140;
const LEFT = PAGE.left + 44;
const RIGHT = PAGE.right - 24;
const MOST_DOTS = 24;
const SMALL = { size: 8, color: INK.muted };

type Point = [x: number, y: number];

const markFall = (pdf: Pdf, point: Point): Pdf => pdf.circle(...point, 4).fill(INK.warning);
const markWithdrawn = (pdf: Pdf, point: Point): Pdf =>
  pdf
    .circle(...point, 3.4)
    .lineWidth(1.5)
    .fillAndStroke(INK.white, INK.warning);

/** The odometer over time. Returns where the chart ends. */
export function drawChart(pdf: Pdf, { odometer, vehicle }: Dossier, y: number, wording: Wording): number {
  const axes = chartAxesOf(odometer, vehicle.distanceUnit);
  if (!axes) return y;
  const { i18n } = wording;
  const top = heading(pdf, i18n._('Odometer over time'), y, HEIGHT + 60) + 16;
  const bottom = top + HEIGHT;
  const across = scaleLinear([LEFT, RIGHT]);
  const up = scaleLinear(axes.range, [bottom, top]).nice(4);
  const pointOf = ({ date, km }: DatedReading): Point => [
    across(axes.shareOf(date)),
    up(fromKm(km, vehicle.distanceUnit)),
  ];

  const onAxis = { ...SMALL, width: 44, align: 'right' } as const;
  write(pdf, wording.distanceUnit, PAGE.left - 6, top - 18, onAxis);
  for (const value of up.ticks(4)) {
    rule(pdf, up(value), LEFT);
    write(pdf, wording.number(value), PAGE.left - 6, up(value) - 5, onAxis);
  }
  for (const { day, isMonthEnough } of axes.marks(6)) {
    const text = wording.day(day, isMonthEnough ? 'LLL yyyy' : undefined);
    write(pdf, text, across(axes.shareOf(day)) - 40, bottom + 6, { ...SMALL, width: 80, align: 'center' });
  }
  drawLine(pdf, odometer.readings.map(pointOf), bottom);

  const doubts = [
    { readings: odometer.falls, mark: markFall, name: i18n._('Lower than the reading before') },
    { readings: odometer.withdrawn, mark: markWithdrawn, name: i18n._('Removed reading') },
  ].filter(({ readings }) => readings.length > 0);
  doubts.forEach(({ readings, mark, name }, index) => {
    for (const reading of readings) mark(pdf, pointOf(reading));
    mark(pdf, [LEFT + 4 + index * 200, bottom + 29]);
    write(pdf, name, LEFT + 14 + index * 200, bottom + 24, { ...SMALL, width: 180 });
  });
  return bottom + (doubts.length > 0 ? 36 : 18);
}

function drawLine(pdf: Pdf, points: Point[], bottom: number): void {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return;
  const trace = (): void => points.forEach((point) => pdf.lineTo(...point));

  pdf.save().moveTo(first[0], bottom);
  trace();
  pdf.lineTo(last[0], bottom).fillOpacity(0.09).fill(INK.accent).restore();
  pdf.moveTo(...first);
  trace();
  pdf.lineWidth(1.8).lineJoin('round').stroke(INK.accent);
  for (const point of points.length <= MOST_DOTS ? points : [last]) pdf.circle(...point, 2.4).fill(INK.accent);
}
