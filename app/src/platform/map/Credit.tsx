import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import type { Palette } from './palettes';

/** The licences of the outline and of imported providers ask for these words. */
export const Credit = ({ palette }: { palette: Palette }): ReactNode => (
  <Text
    role="link"
    maxFontSizeMultiplier={1.2}
    onPress={() => void Linking.openURL('https://www.openstreetmap.org/copyright')}
    style={[styles.credit, { color: palette.faintInk, backgroundColor: palette.land }]}
  >
    © OpenStreetMap contributors, GeoNames
  </Text>
);

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: 10,
    borderTopRightRadius: 6,
    fontSize: 10,
    lineHeight: 16,
  },
});
