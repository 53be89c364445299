import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextColor } from './Text';
import { useColors, useTone, type Tone } from './theme';

/** Import each from its own file: `import Car from 'lucide-react-native/icons/car'`. */
export type IconType = LucideIcon;

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'muted',
  size = 20,
}: {
  icon: IconType;
  color?: TextColor;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[color]} size={size} />
    </View>
  );
});

/** An icon on a tinted tile, to lead a row or an empty state. */
export function IconTile({
  icon: Glyph,
  tone = 'accent',
  size = 40,
}: {
  icon: IconType;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { color, backgroundColor } = useTone(tone);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor, width: size, height: size, borderRadius: size * 0.3 }]}>
      <Glyph color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
