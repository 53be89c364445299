import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { vehicleIdOf, vehicleName, type AnyRow } from '@garage/core/garage/tables';
import { discard, putBack, type AttentionItem } from '../../../store/garage/attention';
import { Button } from '../../../ui/Button';
import { confirm } from '../../../ui/confirm';
import { textOfCode } from '../../../ui/errorText';
import { format, joined } from '../../../ui/format';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { toastError } from '../../../ui/toast';
import { useGarage, useVehicles } from '../GarageProvider';
import { formHref, KINDS } from '../kinds';

const REASONS = {
  invalid: msg`The server did not accept one of its values.`,
  gone: msg`It was deleted on another device, or its vehicle has left your garage.`,
  parent_gone: msg`Its vehicle is no longer in your garage.`,
  restored: msg`The server was restored from a backup that lacks this.`,
};

function summaryOf({ make, model, title, name, date, costMinor, currency, notes }: AnyRow): string {
  const words = [make, model, title, name, date].filter((part) => typeof part === 'string');
  return joined(
    ...words,
    typeof costMinor === 'number' && format.money(costMinor, String(currency)),
    typeof notes === 'string' && notes,
  );
}

export function AttentionRow({ item: { id, table, record, reason } }: { item: AttentionItem }): ReactNode {
  const { t } = useLingui();
  const garage = useGarage();
  const vehicles = useVehicles().map(({ vehicle }) => vehicle);
  const vehicleId = vehicleIdOf(table, record);
  const isHomeless = table !== 'vehicles' && !vehicles.some((vehicle) => vehicle.id === vehicleId);
  const kind =
    table === 'vehicles'
      ? { icon: CarFront, name: t`Vehicle`, form: '/vehicles/new' }
      : { icon: KINDS[table].icon, name: t(KINDS[table].one), form: formHref(vehicleId, table) };
  const needsFixing = !['gone', 'parent_gone', 'restored', 'storage_full', 'garage_full'].includes(reason);

  const keep = (otherVehicleId?: string): Promise<void> => putBack(garage, [id], otherVehicleId).catch(toastError);
  async function drop(): Promise<void> {
    const question = {
      title: t`Discard this record?`,
      text: t`It exists nowhere else.`,
      confirmLabel: t`Discard`,
      destructive: true,
    };
    if (await confirm(question)) await discard(garage, [id]).catch(toastError);
  }

  return (
    <ListRow icon={kind.icon} tone="warning" title={kind.name} subtitle={summaryOf(record)}>
      <Text variant="caption" color="warning">
        {textOfCode(reason, REASONS)}
      </Text>
      <Row gap="sm" wrap>
        {isHomeless ? (
          vehicles.map((vehicle) => {
            const name = vehicleName(vehicle);
            return (
              <Button
                key={vehicle.id}
                compact
                variant="secondary"
                label={t`Move to ${name}`}
                onPress={() => keep(vehicle.id)}
              />
            );
          })
        ) : needsFixing ? (
          <Button compact variant="secondary" label={t`Fix`} href={`${kind.form}?attention=${id}`} />
        ) : (
          <Button compact variant="secondary" label={t`Put back`} onPress={() => keep()} />
        )}
        <Button compact variant="plain" label={t`Discard`} onPress={drop} />
      </Row>
    </ListRow>
  );
}
