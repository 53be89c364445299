import { useLingui } from '@lingui/react/macro';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import type { MeasuredPosition } from '@garage/core/parking/pin';
import { wayToCar } from '@garage/core/parking/way';
import { useCompass } from '../../../platform/location/useCompass';
import type { Whereabouts } from '../../../platform/location/useLocation';
import { Button } from '../../../ui/Button';
import { Card, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { Dial } from './Dial';
import type { DialColors } from './dialFaces';
import { Readout } from './Readout';

/** A full colour by day, and a soft one that does not dazzle in the dark. */
function useDialColors(tone: 'accent' | 'success'): DialColors {
  const colors = useColors();
  return useColorScheme() === 'dark'
    ? { ground: colors[`${tone}Soft`], ink: colors[tone] }
    : { ground: colors[tone], ink: colors.onAccent };
}

export function CompassCard({ car, walker }: { car: MeasuredPosition; walker: Whereabouts }): ReactNode {
  const { t } = useLingui();
  const { heading, ask } = useCompass({ enabled: walker.fix !== null });
  const way = walker.fix && wayToCar(walker.fix, car);
  const colors = useDialColors(way?.hasArrived ? 'success' : 'accent');
  const bearing = way && !way.hasArrived ? way.bearing : null;

  return (
    <Card gap="xs" style={{ backgroundColor: colors.ground }}>
      <Dial
        label={bearing === null ? t`Compass` : t`Arrow to your car`}
        bearing={bearing}
        heading={heading ?? 0}
        colors={colors}
      />
      <Stack gap="xs" justify="center" role="group" aria-label={t`Way to your car`} style={styles.readout}>
        {way ? (
          <Readout way={way} heading={heading} ink={colors.ink} />
        ) : (
          <Text variant="heading" align="center" style={{ color: colors.ink }}>
            {walker.status === 'locating'
              ? t`Finding where you are…`
              : t`No GPS signal. Check that location is switched on, or move towards open sky.`}
          </Text>
        )}
      </Stack>
      {ask && <Button compact variant="secondary" icon={Compass} label={t`Use the compass`} onPress={ask} />}
    </Card>
  );
}

// The card keeps its height as the walker is found and arrives.
const styles = StyleSheet.create({ readout: { minHeight: 124 } });
