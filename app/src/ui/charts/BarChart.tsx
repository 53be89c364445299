import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { useColors } from '../theme';
import { Plot, type ChartProps } from './Plot';

interface Props extends ChartProps {
  /** A bar's values are stacked, in the colours of the theme's series. */
  bars: { label: string; values: number[] }[];
  legend?: string[];
}

const WIDEST_BAR = 36;
const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

export function BarChart({ bars, ...chart }: Props): ReactNode {
  const colors = useColors();
  const shareOf = (index: number): number => (index + 0.5) / bars.length;
  // Counted from the end, so that the latest bar always has its label.
  const marks = (room: number): { share: number; text: string }[] =>
    bars.flatMap(({ label }, index) =>
      (bars.length - 1 - index) % Math.ceil(bars.length / room) === 0 ? { share: shareOf(index), text: label } : [],
    );

  return (
    <Plot {...chart} range={[0, Math.max(...bars.map(({ values }) => sum(values))) || 1]} marks={marks}>
      {({ x, y }) => {
        const width = Math.min(WIDEST_BAR, (x(1 / bars.length) - x(0)) * 0.68);
        return bars.flatMap(({ values }, index) =>
          values.map((value, layer) => {
            const below = sum(values.slice(0, layer));
            const box = {
              x: x(shareOf(index)) - width / 2,
              y: y(below + value),
              width,
              height: y(below) - y(below + value),
            };
            return (
              value > 0 && (
                <Rect key={`${index}-${layer}`} {...box} rx={2} fill={colors.series[layer % colors.series.length]} />
              )
            );
          }),
        );
      }}
    </Plot>
  );
}
