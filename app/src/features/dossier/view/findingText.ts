import { plural, t } from '@lingui/core/macro';
import type { Finding } from '@garage/core/dossier/findings';
import type { DistanceUnit } from '@garage/core/measures/units';
import { format } from '../../../ui/format';

export function findingText(finding: Finding, unit: DistanceUnit): string {
  const count = 'count' in finding ? finding.count : 0;
  const day = 'date' in finding ? format.day(finding.date) : '';
  switch (finding.kind) {
    case 'steady_rise':
      return t`The odometer never falls in these records.`;
    case 'too_few_readings':
      return t`There are too few readings to check the odometer.`;
    case 'fall': {
      const [from, to] = [format.odometer(finding.fromKm, unit), format.odometer(finding.km, unit)];
      return t`The odometer falls from ${from} to ${to} on ${day}.`;
    }
    case 'withdrawn': {
      const [reading, removalDay] = [format.odometer(finding.km, unit), format.day(finding.withdrawnOn)];
      return t`A higher reading of ${reading}, dated ${day}, was removed on ${removalDay}.`;
    }
    case 'more_doubts':
      return plural(count, {
        one: 'The chart marks # more such reading.',
        other: 'The chart marks # more such readings.',
      });
    case 'unchecked':
      return plural(count, {
        one: 'So many readings were removed that # is left unchecked.',
        other: 'So many readings were removed that # are left unchecked.',
      });
    case 'identity_changed':
      return t`The VIN or chassis number was changed or removed on ${day}.`;
    case 'confirmed':
      return plural(count, {
        one: '# service was confirmed by a workshop.',
        other: '# services were confirmed by a workshop.',
      });
    case 'nothing_removed':
      return t`No entry was removed from the timeline.`;
    case 'removed':
      return plural(count, {
        one: '# entry was removed from the timeline.',
        other: '# entries were removed from the timeline.',
      });
    case 'edited':
      return plural(count, { one: '# entry was edited later.', other: '# entries were edited later.' });
  }
}
