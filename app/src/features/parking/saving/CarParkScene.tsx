import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { CarShape } from '../../../ui/CarShape';
import { useColors } from '../../../ui/theme';

/** One car among others, under a parking pin. */
export function CarParkScene(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width="100%" height={150} viewBox="0 0 340 150">
        <Circle cx={170} cy={74} r={72} fill={colors.accentSoft} />
        {[0, 250].map((x) => (
          <G key={x} transform={`translate(${x} 110) scale(0.75)`}>
            <CarShape body={colors.line} glass={colors.surface} tyre={colors.outline} />
          </G>
        ))}
        <G transform="translate(101 91) scale(1.15)">
          <CarShape body={colors.accent} glass={colors.accentSoft} tyre={colors.text} />
        </G>
        <Path d="M2 147h336" stroke={colors.line} strokeWidth={4} strokeLinecap="round" />
        <Path d="M170 86c-14-14-26-27-26-42a26 26 0 0 1 52 0c0 15-12 28-26 42z" fill={colors.accent} />
        <Path
          d="M163 57V32h9a7.5 7.5 0 0 1 0 15h-9"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
