import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { vehicleName, type VehicleRecords } from '@garage/core/garage/tables';
import { useToday } from '../../../platform/today';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Card, Columns, Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { figures } from '../figures';
import { AverageConsumption } from '../fuel/AverageConsumption';
import { formHref, KINDS } from '../kinds';
import { FUEL_TYPE_LABELS } from '../labels';
import { NextDue } from '../reminders/NextDue';
import { OdometerStat } from './OdometerStat';
import { Plate } from './Plate';
import { VehiclePhoto } from './VehiclePhoto';

export const VehicleCard = memo(function VehicleCard({ records }: { records: VehicleRecords }): ReactNode {
  const { t } = useLingui();
  const { vehicle } = records;
  const name = vehicleName(vehicle);
  const odometer = figures.odometer(records);
  const [nextDue] = figures.due(records, useToday());

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Touchable href={`/vehicles/${vehicle.id}`} style={styles.summary}>
        <Row>
          <VehiclePhoto photoId={vehicle.photoId} />
          <Stack gap="xs" grow>
            <Text variant="heading" numberOfLines={2}>
              {name}
            </Text>
            <Row gap="sm" wrap>
              {vehicle.plate ? <Plate plate={vehicle.plate} /> : null}
              <Text variant="caption" color="muted">
                {t(FUEL_TYPE_LABELS[vehicle.fuelType])}
              </Text>
            </Row>
          </Stack>
          <Icon icon={ChevronRight} />
        </Row>
        <Columns>
          <OdometerStat km={odometer} unit={vehicle.distanceUnit} />
          <AverageConsumption vehicle={vehicle} summary={figures.fuel(records).summaries[0]} />
        </Columns>
        {nextDue && <NextDue item={nextDue} unit={vehicle.distanceUnit} />}
      </Touchable>
      <Button
        compact
        variant="secondary"
        icon={KINDS.fuelLogs.icon}
        label={t(KINDS.fuelLogs.add)}
        href={formHref(vehicle.id, 'fuelLogs')}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { flexGrow: 1 }, summary: { flexGrow: 1, gap: space.md } });
