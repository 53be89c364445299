import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Way } from '@garage/core/parking/way';
import { format, joined } from '../../../ui/format';
import { Text } from '../../../ui/Text';
import { directionText } from './directionText';

/** The figures and words under the dial. */
export function Readout({ way, heading, ink }: { way: Way; heading: number | null; ink: string }): ReactNode {
  const { t } = useLingui();
  const inked = { color: ink };
  const accuracy = format.metres(way.accuracyM);

  if (way.hasArrived) {
    return (
      <>
        <Text variant="display" align="center" aria-live="polite" style={inked}>
          {t({ message: 'You are here', context: 'arrived at the car' })}
        </Text>
        <Text align="center" style={inked}>{t`Your car is within about ${accuracy}.`}</Text>
      </>
    );
  }

  const distance = format.metres(way.distanceM);
  const unitStart = distance.lastIndexOf('\u00a0');
  const degrees = Math.round(way.bearing) % 360;
  return (
    <>
      <Text variant="display" align="center" maxFontSizeMultiplier={1.2} style={[styles.distance, inked]}>
        {distance.slice(0, unitStart)}
        <Text variant="title" style={inked}>
          {distance.slice(unitStart)}
        </Text>
      </Text>
      <Text variant="heading" align="center" aria-live="polite" style={inked}>
        {directionText(way.bearing, heading)}
      </Text>
      <Text variant="caption" align="center" tabular style={inked}>
        {joined(t`Bearing ${degrees}°`, t`Accuracy ±${accuracy}`, heading === null && t`North is up`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ distance: { fontSize: 64, lineHeight: 70, letterSpacing: -2 } });
