import { scaleLinear } from 'd3-scale';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { format } from '../format';
import { Row, Stack } from '../layout';
import { fontFamily, Text } from '../Text';
import { useColors } from '../theme';
import { Swatch } from './Swatch';

/** Maps a share of the width (0 to 1), and a value, to pixels. */
export interface Scales {
  x: (share: number) => number;
  y: (value: number) => number;
}

export interface ChartProps {
  /** What the chart shows, for screen readers. */
  label: string;
  /** Stands at the top of the value axis. */
  unit: string;
  height?: number;
}

interface Props extends ChartProps {
  range: [low: number, high: number];
  /** The labels along the bottom, given how many would fit. */
  marks: (room: number) => { share: number; text: string }[];
  /** Names the colours, in the order of the theme's series. */
  legend?: string[];
  children: (scales: Scales) => ReactNode;
}

const MARGIN = { top: 24, right: 6, bottom: 22 };
const MARK_WIDTH = 56;

/** The axes, grid and legend that all charts share. */
export function Plot({ label, unit, height = 170, range, marks, legend = [], children }: Props): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const y = scaleLinear()
    .domain(range)
    .nice(3)
    .range([height - MARGIN.bottom, MARGIN.top]);
  const ticks = y.ticks(3).map((value) => ({ value, text: format.number(value, 0, 2) }));
  const left = 10 + 7 * Math.max(...ticks.map(({ text }) => text.length));
  const x = scaleLinear().range([left, width - MARGIN.right]);
  const lettering = { fill: colors.muted, fontSize: 11, fontFamily };
  const anchorAt = (px: number): 'start' | 'middle' | 'end' =>
    px < MARK_WIDTH / 2 ? 'start' : px > width - MARK_WIDTH / 2 ? 'end' : 'middle';

  return (
    <Stack gap="sm">
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            <SvgText {...lettering} x={0} y={11}>
              {unit}
            </SvgText>
            {ticks.map(({ value, text }) => (
              <G key={value}>
                <Line x1={left} x2={width} y1={y(value)} y2={y(value)} stroke={colors.line} />
                <SvgText {...lettering} x={left - 8} y={y(value) + 4} textAnchor="end">
                  {text}
                </SvgText>
              </G>
            ))}
            {marks(Math.max(2, Math.floor((width - left) / (1.6 * MARK_WIDTH)))).map(({ share, text }) => (
              <SvgText key={share} {...lettering} x={x(share)} y={height - 4} textAnchor={anchorAt(x(share))}>
                {text}
              </SvgText>
            ))}
            {children({ x, y })}
          </Svg>
        )}
      </View>
      {legend.length > 1 && (
        <Row wrap>
          {legend.map((name, index) => (
            <Row key={index} gap="xs">
              <Swatch series={index} />
              <Text variant="caption" color="muted">
                {name}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </Stack>
  );
}
