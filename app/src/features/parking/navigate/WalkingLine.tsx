import { useLingui } from '@lingui/react/macro';
import CarFront from 'lucide-react-native/icons/car-front';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@garage/core/measures/geo';
import { useCanDrawMap } from '../../../platform/map/availability';
import { MapView } from '../../../platform/map/MapView';
import { Button } from '../../../ui/Button';
import { confirm } from '../../../ui/confirm';
import { Card, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { space, TOUCH_TARGET } from '../../../ui/theme';

// To about 50 m, so that the map does not jump back at every step.
const roughly = ({ lat, lng }: Position): Position => ({
  lat: Math.round(lat * 2000) / 2000,
  lng: Math.round(lng * 2000) / 2000,
});

/** The straight line to the car. Street tiles would give its area away, so they are fetched only on request. */
export function WalkingLine({ car, walker }: { car: Position; walker: Position | null }): ReactNode {
  const { t } = useLingui();
  const [wantsStreets, setWantsStreets] = useState(false);
  if (!useCanDrawMap()) return null;

  const askAboutStreets = (): Promise<void> =>
    confirm({
      title: t`Show streets?`,
      text: t`Streets come from a map provider, which will see the area that your car is in.`,
      confirmLabel: t`Show streets`,
    }).then(setWantsStreets);

  return (
    <Card gap="none" style={styles.card}>
      <View style={styles.map}>
        <MapView
          label={t`Straight line to your car`}
          outlineOnly={!wantsStreets}
          camera={{ fit: walker ? [car, roughly(walker)] : [car] }}
          markers={[{ id: 'car', lat: car.lat, lng: car.lng, label: t`Your car`, icon: CarFront, selected: true }]}
          here={walker}
          line={walker ? [walker, car] : undefined}
        />
      </View>
      <Row gap="none" style={styles.caption}>
        <Text variant="caption" color="muted" grow>
          {wantsStreets
            ? t`Streets show when a map provider can be reached.`
            : t`No streets, so your spot stays private.`}
        </Text>
        {!wantsStreets && <Button compact variant="plain" label={t`Show streets`} onPress={askAboutStreets} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  map: { height: 312 },
  caption: { minHeight: TOUCH_TARGET + space.sm, paddingVertical: space.xs, paddingLeft: space.lg },
});
