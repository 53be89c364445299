import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';
import { Touchable, type Action } from './Touchable';

export interface Column {
  label: string;
  /** Its share of the width; 1 by default. */
  weight?: number;
  /** Figures line up on the right. */
  numeric?: boolean;
}

interface Layout {
  columns: Column[];
  /** The room kept at the end of every row for its buttons. */
  controlsWidth?: number;
}

const cellStyle = ({ weight = 1, numeric }: Column): object => ({
  flex: weight,
  alignItems: numeric ? 'flex-end' : 'stretch',
});

export const TableHead = ({ columns, controlsWidth = 0 }: Layout): ReactNode => (
  <View style={[styles.cells, { marginRight: controlsWidth }]}>
    {columns.map((column) => (
      <View key={column.label} style={cellStyle(column)}>
        <Text variant="caption" color="muted" align={column.numeric ? 'right' : undefined} numberOfLines={2}>
          {column.label}
        </Text>
      </View>
    ))}
  </View>
);

export function TableRow({
  columns,
  controlsWidth = 0,
  cells,
  controls,
  ...action
}: Layout & Action & { cells: ReactNode[]; controls?: ReactNode }): ReactNode {
  const Frame = (action.href ?? action.onPress) ? Touchable : View;
  return (
    <View style={styles.row}>
      <Frame {...action} style={[styles.cells, styles.body]}>
        {columns.map((column, index) => (
          <View key={column.label} style={cellStyle(column)}>
            {typeof cells[index] === 'string' ? (
              <Text tabular={column.numeric} numberOfLines={2} style={styles.text}>
                {cells[index]}
              </Text>
            ) : (
              cells[index]
            )}
          </View>
        ))}
      </Frame>
      <View style={[styles.controls, { width: controlsWidth }]}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cells: { flexDirection: 'row', alignItems: 'center', gap: space.xl, paddingHorizontal: space.lg },
  body: { flex: 1, minHeight: 52, paddingVertical: space.sm },
  text: { fontSize: 15 },
  controls: { flexDirection: 'row', justifyContent: 'flex-end' },
});
