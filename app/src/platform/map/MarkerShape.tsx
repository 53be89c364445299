import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { format } from '../../ui/format';
import { Text } from '../../ui/Text';
import { radius, themed, TOUCH_TARGET, useColors } from '../../ui/theme';
import type { MapMarker } from './types';

const PIN = { width: 46, height: 58 };
const PIN_PATH = 'M23 56C17 47 2 38 2 23a21 21 0 0 1 42 0c0 15-15 24-21 33Z';

/** Puts a selected marker's tip on its place. */
export const SELECTED_OFFSET: [number, number] = [0, 2 - PIN.height / 2];

type Props = Pick<MapMarker, 'icon' | 'color' | 'count' | 'selected'>;

export const MarkerShape = memo(function MarkerShape({ icon: Glyph, color, count = 1, selected }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const fill = color ?? colors.accent;

  if (selected) {
    return (
      <View style={PIN}>
        <Svg {...PIN}>
          <Path d={PIN_PATH} fill={fill} stroke={colors.surface} strokeWidth={2.5} />
        </Svg>
        <View style={styles.pinHead}>
          <Glyph color={colors.onAccent} size={22} />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.target}>
      {count > 1 ? (
        <View style={[styles.disc, styles.cluster, { borderColor: fill }]}>
          <Text variant="caption" allowFontScaling={false} tabular style={styles.count}>
            {format.number(count)}
          </Text>
        </View>
      ) : (
        <View style={[styles.disc, { backgroundColor: fill }]}>
          <Glyph color={colors.onAccent} size={16} strokeWidth={2.25} />
        </View>
      )}
    </View>
  );
});

export function HereDot(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;
const RAISED = { borderRadius: radius.pill, boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)' };

const useStyles = themed((colors) => ({
  target: { ...CENTRED, minWidth: TOUCH_TARGET, height: TOUCH_TARGET },
  disc: { ...CENTRED, ...RAISED, minWidth: 32, height: 32, borderWidth: 2, borderColor: colors.surface },
  cluster: { minWidth: 34, height: 34, paddingHorizontal: 5, borderWidth: 3, backgroundColor: colors.surface },
  count: { fontWeight: '700' },
  pinHead: { ...CENTRED, position: 'absolute', width: PIN.width, height: PIN.width },
  // The blue that every map uses for "you". The halo shows around a marker that stands on it.
  halo: { ...CENTRED, width: 48, height: 48, borderRadius: radius.pill, backgroundColor: 'rgba(26, 115, 232, 0.22)' },
  dot: { ...RAISED, width: 18, height: 18, borderWidth: 3, borderColor: '#FFFFFF', backgroundColor: '#1A73E8' },
}));
