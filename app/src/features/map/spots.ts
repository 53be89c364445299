import { i18n } from '@lingui/core';
import { isPin, type Spot, type SpotKind } from '@garage/core/map/contracts';
import { distanceBetween, type Position } from '@garage/core/measures/geo';
import { format, joined } from '../../ui/format';
import type { Colors } from '../../ui/theme';
import { PIN_ICONS, PIN_LABELS } from '../pins/kinds';
import { KIND_ICONS, KIND_LABELS, providerName } from '../providers/kinds';

export const SPOT_ICONS = { ...KIND_ICONS, ...PIN_ICONS };
const SPOT_LABELS = { ...KIND_LABELS, ...PIN_LABELS };

export function spotColor(
  kind: SpotKind,
  { accent, warning, success, muted, series: [, , violet = accent, , pink = accent] }: Colors,
): string {
  return {
    workshop: accent,
    towing: warning,
    roadside: warning,
    fuel: success,
    event: violet,
    meetup: pink,
    community: muted,
  }[kind];
}

export const spotName = (spot: Spot): string => (isPin(spot) ? spot.title : providerName(spot));

/** Its kind, unless that already serves as its name, and how far away it is. */
export function spotCaption(spot: Spot, from: Position | null): string {
  const kind = i18n._(SPOT_LABELS[spot.kind]);
  return joined(kind !== spotName(spot) && kind, from && format.metres(distanceBetween(from, spot)));
}
