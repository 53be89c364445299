import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { chartAxesOf } from '@garage/core/dossier/chartAxes';
import type { DatedReading, OdometerTrace } from '@garage/core/dossier/schemas';
import { fromKm, type DistanceUnit } from '@garage/core/measures/units';
import { Plot } from '../../../ui/charts/Plot';
import { format } from '../../../ui/format';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';

const MOST_DOTS = 24;

export function OdometerChart({ trace, unit }: { trace: OdometerTrace; unit: DistanceUnit }): ReactNode {
  const { t } = useLingui();
  const { accent, warning, surface } = useColors();
  const axes = chartAxesOf(trace, unit);
  if (!axes) return null;

  const { readings, falls, withdrawn } = trace;
  const ring = { r: 4.5, stroke: warning, strokeWidth: 2 };
  const doubts = [
    { name: t`Lower than the reading before`, points: falls, look: { ...ring, fill: warning } },
    { name: t`Removed reading`, points: withdrawn, look: { ...ring, fill: surface } },
  ].filter(({ points }) => points.length > 0);
  const dots = {
    points: readings.length <= MOST_DOTS ? readings : readings.slice(-1),
    look: { r: 3.25, fill: accent },
  };

  return (
    <>
      <Plot
        label={t`Odometer over time`}
        unit={format.distanceUnit(unit)}
        range={axes.range}
        marks={(room) =>
          axes.marks(room).map(({ day, isMonthEnough }) => ({
            share: axes.shareOf(day),
            text: isMonthEnough ? format.month(day, 'LLL yyyy') : format.day(day),
          }))
        }
      >
        {({ x, y }) => {
          const centreOf = ({ date, km }: DatedReading): { cx: number; cy: number } => ({
            cx: x(axes.shareOf(date)),
            cy: y(fromKm(km, unit)),
          });
          const line = readings.map(centreOf).map(({ cx, cy }) => `${cx},${cy}`);
          return (
            <>
              <Polyline points={line.join(' ')} fill="none" stroke={accent} strokeWidth={2.25} strokeLinejoin="round" />
              {[dots, ...doubts].flatMap(({ points, look }, layer) =>
                points.map((point, index) => <Circle key={`${layer}-${index}`} {...centreOf(point)} {...look} />),
              )}
            </>
          );
        }}
      </Plot>
      {doubts.map(({ name, look }) => (
        <Row key={name} gap="sm">
          <Svg width={12} height={12}>
            <Circle cx={6} cy={6} {...look} />
          </Svg>
          <Text variant="caption" color="muted" grow>
            {name}
          </Text>
        </Row>
      ))}
    </>
  );
}
