import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@garage/core/measures/geo';
import type { IconType } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { useCanDrawMap } from './availability';
import { MapView } from './MapView';

// A few kilometres across, so that a district's name is in view.
const ZOOM = 11.5;

/** A small map of one place, to stand in a card. Where no map can be drawn, its coordinates. */
export function SpotMap({ at: { lat, lng }, icon, label }: { at: Position; icon: IconType; label: string }): ReactNode {
  if (!useCanDrawMap()) return <Text selectable tabular>{`${Number(lat.toFixed(5))}, ${Number(lng.toFixed(5))}`}</Text>;
  return (
    <View style={styles.frame}>
      <MapView
        label={label}
        camera={{ center: { lat, lng }, zoom: ZOOM }}
        markers={[{ id: 'spot', lat, lng, icon, label }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: 220, borderRadius: radius.control, overflow: 'hidden' } });
