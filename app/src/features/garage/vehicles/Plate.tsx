import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';

/** A number plate, which is black on white in either theme. */
export const Plate = ({ plate }: { plate: string }): ReactNode => (
  <View style={styles.plate}>
    <View style={styles.band} />
    <Text variant="caption" numberOfLines={1} style={styles.number}>
      {plate}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  plate: {
    flexShrink: 1,
    flexDirection: 'row',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: '#52626C',
    backgroundColor: 'white',
    overflow: 'hidden',
  },
  band: { width: 8, backgroundColor: '#1747A6' },
  number: {
    flexShrink: 1,
    color: '#0E1B22',
    fontWeight: '700',
    letterSpacing: 0.6,
    paddingHorizontal: 6,
    paddingVertical: 1,
  },
});
