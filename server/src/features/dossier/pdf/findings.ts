import { findingsOf, type Finding } from '@garage/core/dossier/findings';
import type { Dossier } from '@garage/core/dossier/schemas';
import { COLUMN_WIDTH, heading, INK, PAGE, roomFor, write, type Pdf } from './paper.ts';
import type { Wording } from './wording.ts';

// A shape for each tone, so that a black and white print tells them apart.
const SIGNS = { success: 'M-3 0l2 2.2l4 -4.4', warning: 'M0 -3.2v3.4M0 3v0.1', neutral: 'M0 -3v0.1M0 -0.3v3.4' };

export function drawFindings(pdf: Pdf, dossier: Dossier, top: number, wording: Wording): number {
  const { i18n } = wording;
  let y = heading(pdf, i18n._('What the records show'), top, 20);
  for (const finding of findingsOf(dossier)) {
    y = roomFor(pdf, y, 28);
    pdf.save().translate(PAGE.left + 6.5, y + 6);
    pdf.circle(0, 0, 6.5).fill(INK[finding.tone]);
    pdf.path(SIGNS[finding.tone]).lineWidth(1.4).lineCap('round').lineJoin('round').stroke(INK.white).restore();
    y = write(pdf, sentenceOf(finding, wording), PAGE.left + 21, y, { size: 10, width: COLUMN_WIDTH - 21 }) + 5;
  }
  return y - 5;
}

function sentenceOf(finding: Finding, { i18n, day, odometer }: Wording): string {
  const count = 'count' in finding ? finding.count : 0;
  switch (finding.kind) {
    case 'steady_rise':
      return i18n._('The odometer never falls in these records.');
    case 'too_few_readings':
      return i18n._('There are too few readings to check the odometer.');
    case 'fall':
      return i18n._('The odometer falls from {from} to {to} on {day}.', {
        from: odometer(finding.fromKm),
        to: odometer(finding.km),
        day: day(finding.date),
      });
    case 'withdrawn':
      return i18n._('A higher reading of {reading}, dated {day}, was removed on {removalDay}.', {
        reading: odometer(finding.km),
        day: day(finding.date),
        removalDay: day(finding.withdrawnOn),
      });
    case 'more_doubts':
      return i18n._(
        '{count, plural, one {The chart marks # more such reading.} other {The chart marks # more such readings.}}',
        { count },
      );
    case 'unchecked':
      return i18n._(
        '{count, plural, one {So many readings were removed that # is left unchecked.} other {So many readings were removed that # are left unchecked.}}',
        { count },
      );
    case 'identity_changed':
      return i18n._('The VIN or chassis number was changed or removed on {day}.', { day: day(finding.date) });
    case 'confirmed':
      return i18n._(
        '{count, plural, one {# service was confirmed by a workshop.} other {# services were confirmed by a workshop.}}',
        { count },
      );
    case 'nothing_removed':
      return i18n._('No entry was removed from the timeline.');
    case 'removed':
      return i18n._(
        '{count, plural, one {# entry was removed from the timeline.} other {# entries were removed from the timeline.}}',
        { count },
      );
    case 'edited':
      return i18n._('{count, plural, one {# entry was edited later.} other {# entries were edited later.}}', { count });
  }
}
