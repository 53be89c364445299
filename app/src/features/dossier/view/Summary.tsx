import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Dossier } from '@garage/core/dossier/schemas';
import { vehicleName } from '@garage/core/garage/tables';
import { format, joined } from '../../../ui/format';
import { Card, Columns, Divider, Row, Stack } from '../../../ui/layout';
import { Stat } from '../../../ui/Stat';
import { Text } from '../../../ui/Text';
import { FUEL_TYPE_LABELS } from '../../garage/labels';
import { OdometerStat } from '../../garage/vehicles/OdometerStat';
import { Plate } from '../../garage/vehicles/Plate';

/** Which vehicle it is, and its figures. */
export function Summary({ dossier, photo }: { dossier: Dossier; photo: ReactNode }): ReactNode {
  const { t } = useLingui();
  const { vehicle, odometerKm, counts, recordedSince, upkeep } = dossier;
  const { vin, chassisNumber, plate, distanceUnit } = vehicle;
  const numbers = joined(vin && t`VIN ${vin}`, chassisNumber && t`Chassis ${chassisNumber}`);
  const spent = joined(...upkeep.map(({ minor, currency }) => format.money(minor, currency, 0)));

  return (
    <Card>
      <Row>
        {photo}
        <Stack gap="xs" grow>
          <Text variant="heading" role="heading" aria-level={2}>
            {vehicleName(vehicle)}
          </Text>
          <Row gap="sm" wrap>
            {plate ? <Plate plate={plate} /> : null}
            <Text variant="caption" color="muted">
              {t(FUEL_TYPE_LABELS[vehicle.fuelType])}
            </Text>
          </Row>
          {numbers ? (
            <Text variant="caption" color="muted" selectable>
              {numbers}
            </Text>
          ) : null}
        </Stack>
      </Row>
      <Divider />
      <Columns>
        <OdometerStat km={odometerKm} unit={distanceUnit} />
        <Stat label={t`On record since`} value={recordedSince ? format.day(recordedSince) : '—'} />
      </Columns>
      <Columns>
        <Stat label={t`Service records`} value={format.number(counts.services)} />
        <Stat label={t`Owners on record`} value={counts.owners === null ? '—' : format.number(counts.owners)} />
      </Columns>
      <Columns>
        <Stat label={t`Fill-ups`} value={format.number(counts.fillUps)} />
        {spent ? <Stat label={t`Spent on upkeep`} value={spent} /> : null}
      </Columns>
    </Card>
  );
}
