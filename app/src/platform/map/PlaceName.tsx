import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { Text } from '../../ui/Text';
import type { PlaceKind } from './gazetteer';
import { PLACE_KINDS } from './placeKinds';
import type { Palette } from './palettes';

const LOOKS: Record<PlaceKind, TextStyle & { ink: keyof Palette }> = {
  country: { ink: 'faintInk', fontWeight: '500', letterSpacing: 1 },
  sea: { ink: 'waterInk', fontStyle: 'italic', letterSpacing: 1 },
  capital: { ink: 'ink', fontWeight: '700' },
  city: { ink: 'ink', fontWeight: '600' },
  town: { ink: 'ink', fontWeight: '500' },
  village: { ink: 'faintInk', fontWeight: '500' },
  district: { ink: 'faintInk', fontWeight: '600', letterSpacing: 0.4 },
};

export function PlaceName({ name, kind, palette }: { name: string; kind: PlaceKind; palette: Palette }): ReactNode {
  const { ink, ...look } = LOOKS[kind];
  const { fontSize } = PLACE_KINDS[kind];
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[look, { fontSize, lineHeight: fontSize + 6, color: palette[ink] }]}
    >
      {name}
    </Text>
  );
}
