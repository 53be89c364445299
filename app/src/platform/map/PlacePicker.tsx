import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@garage/core/measures/geo';
import { radius } from '../../ui/theme';
import { lastAreaOrCountry, ZOOMS } from './areas';
import { useCanDrawMap } from './availability';
import { MapView } from './MapView';
import type { MapMarker, MapViewProps } from './types';

interface Props extends Pick<MapViewProps, 'here' | 'fallback'> {
  value: Position | null | undefined;
  onChange: (place: Position) => void;
  /** Where the map looks. A tap leaves the view where it is. */
  center: Position | null;
  marker: Pick<MapMarker, 'label' | 'icon'>;
}

/** A small map on which a place is tapped. */
export function PlacePicker({ value, onChange, center, marker, here, fallback }: Props): ReactNode {
  const { t } = useLingui();
  if (!useCanDrawMap()) return fallback;
  return (
    <View style={styles.frame}>
      <MapView
        label={t`Place`}
        camera={center ? { center, zoom: ZOOMS.street } : lastAreaOrCountry()}
        here={here}
        markers={value ? [{ id: 'place', ...value, ...marker, selected: true }] : []}
        onPress={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: 220, borderRadius: radius.card, overflow: 'hidden' } });
