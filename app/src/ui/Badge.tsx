import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space, useTone, type Tone } from './theme';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { color, backgroundColor } = useTone(tone);
  return (
    <View style={styles.frame}>
      <View style={[styles.badge, { backgroundColor }]}>
        <Text variant="caption" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', maxWidth: '100%' },
  badge: { flexShrink: 1, borderRadius: 8, paddingHorizontal: space.sm, paddingVertical: 2 },
  label: { fontWeight: '600' },
});
