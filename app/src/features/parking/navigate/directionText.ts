import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { compassPointOf, sideOf, type CompassPoint, type Side } from '@garage/core/parking/way';

const DIRECTIONS: Record<CompassPoint | Side, MessageDescriptor> = {
  n: msg`Walk north`,
  ne: msg`Walk north-east`,
  e: msg`Walk east`,
  se: msg`Walk south-east`,
  s: msg`Walk south`,
  sw: msg`Walk south-west`,
  w: msg`Walk west`,
  nw: msg`Walk north-west`,
  ahead: msg`Straight ahead`,
  left: msg`To your left`,
  right: msg`To your right`,
  behind: msg`Behind you`,
};

/** As the walker faces, or by the points of the compass where the device cannot tell how they face. */
export const directionText = (bearing: number, heading: number | null): string =>
  i18n._(DIRECTIONS[heading === null ? compassPointOf(bearing) : sideOf(bearing, heading)]);
