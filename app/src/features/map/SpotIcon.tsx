import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SpotKind } from '@garage/core/map/contracts';
import { Icon } from '../../ui/Icon';
import { radius, useColors } from '../../ui/theme';
import { SPOT_ICONS, spotColor } from './spots';

/** Looks like the spot's marker, so that lists are the map's legend. */
export const SpotIcon = ({ kind }: { kind: SpotKind }): ReactNode => (
  <View style={[styles.disc, { backgroundColor: spotColor(kind, useColors()) }]}>
    <Icon icon={SPOT_ICONS[kind]} color="onAccent" />
  </View>
);

const styles = StyleSheet.create({
  disc: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
