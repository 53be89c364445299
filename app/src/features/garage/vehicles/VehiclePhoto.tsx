import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { CarShape } from '../../../ui/CarShape';
import { radius, useColors } from '../../../ui/theme';
import { useVehicleFile } from '../useVehicleFile';

interface Props {
  photoId: string | null;
  /** A photo that is picked and not saved yet. */
  pickedUri?: string;
  width?: number;
}

/** The vehicle's photo, or a drawing until it has one. */
export function VehiclePhoto({ photoId, pickedUri, width = 96 }: Props): ReactNode {
  const colors = useColors();
  const stored = useVehicleFile(pickedUri ? null : photoId, 'photo', 'thumbnail');
  const uri = pickedUri ?? stored.data;
  return (
    <View aria-hidden style={[styles.frame, { width, height: width * 0.72, backgroundColor: colors.accentSoft }]}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Svg width={width * 0.8} height={width * 0.32} viewBox="0 0 120 48">
          <CarShape body={colors.accent} glass={colors.accentSoft} tyre={colors.text} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.control, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
