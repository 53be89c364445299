import type { ReactNode } from 'react';
import { View } from 'react-native';
import { inChunksOf } from '@garage/core/api/chunks';
import type { VehicleRecords } from '@garage/core/garage/tables';
import { Row, Stack } from '../../../ui/layout';
import { useIsDesktop } from '../../../ui/theme';
import { VehicleCard } from './VehicleCard';

const CELL = { flex: 1 };

/** One column of cards on a phone, two on a desktop. */
export function VehicleCards({ vehicles }: { vehicles: VehicleRecords[] }): ReactNode {
  const columns = useIsDesktop() ? 2 : 1;
  return (
    <Stack gap="lg">
      {inChunksOf(columns, vehicles).map((row, index) => (
        <Row key={index} gap="lg" align="stretch">
          {row.map((records) => (
            <View key={records.vehicle.id} style={CELL}>
              <VehicleCard records={records} />
            </View>
          ))}
          {row.length < columns && <View style={CELL} />}
        </Row>
      ))}
    </Stack>
  );
}
