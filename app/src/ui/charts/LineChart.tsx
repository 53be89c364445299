import { curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { addDays, daysBetween, type Day } from '@garage/core/measures/days';
import { format } from '../format';
import { useColors } from '../theme';
import { Plot, type ChartProps } from './Plot';

export interface Point {
  day: Day;
  value: number;
  /** Nothing is known between the point before and this one, so no line joins them. */
  afterGap?: boolean;
}

const MOST_DOTS = 24;

/** Values over time. Each series is oldest first, and at least one has a point. */
export function LineChart({
  series,
  ...chart
}: ChartProps & { series: { name: string; points: Point[] }[] }): ReactNode {
  const colors = useColors();
  const all = series.flatMap(({ points }) => points);
  const days = all.map(({ day }) => day).sort();
  const [first = '', last = ''] = [days[0], days.at(-1)];
  const span = daysBetween(first, last);
  const shareOf = (day: Day): number => (span > 0 ? daysBetween(first, day) / span : 0.5);
  const values = all.map(({ value }) => value);

  const marks = (room: number): { share: number; text: string }[] => {
    const count = Math.min(room, span + 1);
    return Array.from({ length: count }, (_, index) =>
      addDays(first, Math.round((span * index) / Math.max(1, count - 1))),
    ).map((day) => ({
      share: shareOf(day),
      text: span > 31 * count ? format.month(day, 'LLL yyyy') : format.day(day),
    }));
  };

  return (
    <Plot
      {...chart}
      range={[Math.min(...values) * 0.95, Math.max(...values) * 1.05]}
      marks={marks}
      legend={series.map(({ name }) => name)}
    >
      {({ x, y }) => {
        const pathOf = line<Point>(
          ({ day }) => x(shareOf(day)),
          ({ value }) => y(value),
        ).curve(curveMonotoneX);
        return series.flatMap(({ points }, index) => {
          const color = colors.series[index % colors.series.length];
          return unbrokenRuns(points).map((run, runIndex) => (
            <G key={`${index}-${runIndex}`}>
              <Path d={pathOf(run) ?? ''} fill="none" stroke={color} strokeWidth={2.25} strokeLinecap="round" />
              {(points.length <= MOST_DOTS ? run : run.slice(-1)).map(({ day, value }, dot) => (
                <Circle key={dot} cx={x(shareOf(day))} cy={y(value)} r={3.25} fill={color} />
              ))}
            </G>
          ));
        });
      }}
    </Plot>
  );
}

function unbrokenRuns(points: Point[]): Point[][] {
  const runs: Point[][] = [];
  for (const point of points) {
    if (point.afterGap || runs.length === 0) runs.push([]);
    runs.at(-1)?.push(point);
  }
  return runs;
}
