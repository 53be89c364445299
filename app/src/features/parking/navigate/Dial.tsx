import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsDesktop } from '../../../ui/theme';
import { Needle, ParkedCar, Rose, type DialColors } from './dialFaces';
import { Turning } from './Turning';

interface Props {
  label: string;
  /** Null shows the car in place of the arrow. */
  bearing: number | null;
  heading: number;
  colors: DialColors;
}

export function Dial({ label, bearing, heading, colors }: Props): ReactNode {
  // On a short phone it shrinks, so that the floor and the spot stay in view.
  const maxWidth = Math.max(180, useWindowDimensions().height * (useIsDesktop() ? 0.47 : 0.34));
  return (
    <View accessible role="img" aria-label={label} style={[styles.dial, { maxWidth }]}>
      <Turning degrees={-heading}>
        <Rose {...colors} />
      </Turning>
      {bearing === null ? (
        <View style={StyleSheet.absoluteFill}>
          <ParkedCar {...colors} />
        </View>
      ) : (
        <Turning degrees={bearing - heading}>
          <Needle {...colors} />
        </Turning>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ dial: { width: '100%', aspectRatio: 1, alignSelf: 'center', overflow: 'hidden' } });
