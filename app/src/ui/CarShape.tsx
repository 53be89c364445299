import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

/** A car from the side, 120 by 48 units, for use inside an `Svg`. */
export const CarShape = ({ body, glass, tyre }: { body: string; glass: string; tyre: string }): ReactNode => (
  <G>
    <Path
      d="M3 33c-1-7 0-13 4-15l11-3C26 8 35 4 48 4h12c10 0 18 5 28 13l20 4c7 2 10 6 9 13 0 3-2 4-5 4H8c-3 0-5-2-5-5z"
      fill={body}
    />
    <Path d="M27 17c6-6 13-9 22-9h3v9zM56 8h4c8 0 14 4 20 9H56z" fill={glass} />
    {[27, 93].map((cx) => (
      <G key={cx}>
        <Circle cx={cx} cy={37} r={10} fill={tyre} />
        <Circle cx={cx} cy={37} r={4} fill={glass} />
      </G>
    ))}
  </G>
);
