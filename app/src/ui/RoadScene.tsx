import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { CarShape } from './CarShape';

/** A car under the Caucasus at dusk. It fills any box, keeping the road in view. */
export const RoadScene = ({ style }: { style: StyleProp<ViewStyle> }): ReactNode => (
  <View aria-hidden style={[styles.frame, style]}>
    <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMax slice">
      <Rect width={400} height={400} fill="#0B5A72" />
      <Circle cx={318} cy={262} r={22} fill="#F2BE66" />
      <Path d="M0 322l48-44 30 22 64-62 52 54 34-24 50 42 46-34 76 50v74H0z" fill="#2C7F98" />
      <Path
        d="M142 238l-26 25 16-4 9 11 10-12 15 5zM48 278l-14 13 13-3 13-1zM228 268l-14 10 14 1 13 0z"
        fill="#DBEEF4"
      />
      <Path d="M0 344c46-26 86-24 134-8s92-14 142-16 88 16 124 14v66H0z" fill="#08465A" />
      <Rect y={378} width={400} height={22} fill="#052B38" />
      <Path d="M0 390h400" stroke="#2C7F98" strokeWidth={1.5} strokeDasharray="16 14" />
      <G transform="translate(140 334)">
        <CarShape body="#FFFFFF" glass="#0B5A72" tyre="#031B24" />
      </G>
    </Svg>
  </View>
);

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
