import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme';

/** The colour of a chart's series, for a legend. */
export function Swatch({ series }: { series: number }): ReactNode {
  const colors = useColors().series;
  return <View style={{ width: 10, height: 10, borderRadius: 3, backgroundColor: colors[series % colors.length] }} />;
}
