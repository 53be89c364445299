// The layers of the dial. Each is drawn around the origin, 300 units across, and pointing up.
import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { CarShape } from '../../../ui/CarShape';
import { fontFamily } from '../../../ui/Text';

export interface DialColors {
  ground: string;
  ink: string;
}

const RIM = 132;

const Layer = ({ children }: { children: ReactNode }): ReactNode => (
  <Svg width="100%" height="100%" viewBox="-150 -150 300 300">
    {children}
  </Svg>
);

function ticks(count: number, length: number): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    const at = (radius: number): string =>
      `${(radius * Math.sin(angle)).toFixed(2)} ${(radius * Math.cos(angle)).toFixed(2)}`;
    return `M${at(RIM + length / 2)}L${at(RIM - length / 2)}`;
  }).join('');
}

export const Rose = memo(function Rose({ ink }: DialColors): ReactNode {
  const { t } = useLingui();
  const letters = [
    t({ message: 'N', context: 'north, on a compass' }),
    t({ message: 'E', context: 'east, on a compass' }),
    t({ message: 'S', context: 'south, on a compass' }),
    t({ message: 'W', context: 'west, on a compass' }),
  ];
  return (
    <Layer>
      <Circle r={88} fill={ink} opacity={0.1} />
      <Path d={ticks(72, 7)} stroke={ink} strokeWidth={1.5} strokeLinecap="round" opacity={0.4} />
      <Path d={ticks(12, 13)} stroke={ink} strokeWidth={2.5} strokeLinecap="round" />
      {letters.map((letter, quarter) => (
        <G key={quarter} transform={`rotate(${quarter * 90}) translate(0 -104) rotate(${quarter * -90})`}>
          <Text
            y={5}
            textAnchor="middle"
            fontFamily={fontFamily}
            fontSize={15}
            fontWeight={quarter === 0 ? '800' : '500'}
            fill={ink}
          >
            {letter}
          </Text>
        </G>
      ))}
    </Layer>
  );
});

/** The arrow, and the parking sign on the rim that it points to. */
export const Needle = memo(function Needle({ ground, ink }: DialColors): ReactNode {
  return (
    <Layer>
      <Path d="M0 -64L42 46L0 24L-42 46z" fill={ink} stroke={ink} strokeWidth={12} strokeLinejoin="round" />
      <G transform={`translate(0 ${-RIM})`}>
        <Circle r={16} fill={ink} stroke={ground} strokeWidth={4} />
        <Path
          d="M-4 7V-7h5a4 4 0 0 1 0 9h-5"
          fill="none"
          stroke={ground}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Layer>
  );
});

export const ParkedCar = ({ ground, ink }: DialColors): ReactNode => (
  <Layer>
    <G transform="translate(-66 -30) scale(1.1)">
      <CarShape body={ink} glass={ground} tyre={ink} />
    </G>
  </Layer>
);
