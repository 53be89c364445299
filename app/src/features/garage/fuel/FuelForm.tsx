import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { FUELS_OF } from '@garage/core/garage/fuels';
import { today } from '../../../platform/today';
import { ChipChoice } from '../../../ui/Chip';
import { DateField } from '../../../ui/form/DateField';
import { asTyped, FieldReader } from '../../../ui/form/FieldReader';
import { MoneyField } from '../../../ui/form/MoneyField';
import { SwitchField } from '../../../ui/form/SwitchField';
import { NumberField, TextField } from '../../../ui/form/TextField';
import { format } from '../../../ui/format';
import { Card, Columns } from '../../../ui/layout';
import { optionsOf } from '../../../ui/options';
import { figures } from '../figures';
import { fuelUnitsOf } from '../fuelUnits';
import { FUEL_LABELS } from '../labels';
import { lastReadingHint, odometerRule } from '../records/odometerRule';
import { RecordFormFrame } from '../records/RecordFormFrame';
import { initialPrice, useRecordForm, type RecordFormProps } from '../records/useRecordForm';

export function FuelForm(props: RecordFormProps<'fuelLogs'>): ReactNode {
  const { t } = useLingui();
  const { id, draft, records, isNew } = props;
  const { vehicle } = records;
  const last = figures.fuel(records).entries.at(-1)?.log;
  const ownFuels = FUELS_OF[vehicle.fuelType];
  const firstFuel = draft.fuel ?? ownFuels.find((fuel) => fuel === last?.fuel) ?? ownFuels[0];

  const form = useRecordForm(props, {
    initial: {
      date: draft.date ?? today(),
      fuel: firstFuel,
      odometerKm: asTyped.km(draft.odometerKm, vehicle.distanceUnit),
      quantity: asTyped.number(draft.quantity && fuelUnitsOf(vehicle, firstFuel).shown(draft.quantity)),
      ...initialPrice({ currency: last?.currency, ...draft }, records),
      fullTank: draft.fullTank ?? true,
      missedPrevious: draft.missedPrevious ?? false,
      notes: draft.notes ?? '',
    },
    read({ fuel, currency }, fields) {
      const quantity = fields.number('quantity');
      // Only imports bring fill-ups without these two.
      if (isNew) fields.require('odometerKm', 'costMinor');
      return {
        odometerKm: fields.km('odometerKm', vehicle.distanceUnit),
        quantity: quantity && fuelUnitsOf(vehicle, fuel).stored(quantity),
        costMinor: fields.minor('costMinor', currency),
      };
    },
    check: odometerRule(id, records),
  });

  const { fuel, currency } = form.values;
  const fuels = [...new Set([...ownFuels, firstFuel])];
  const units = fuelUnitsOf(vehicle, fuel);
  const typed = new FieldReader(form.values);
  const [quantity, cost] = [typed.number('quantity'), typed.minor('costMinor', currency)];

  return (
    <RecordFormFrame form={form} {...props}>
      {fuels.length > 1 && (
        <ChipChoice label={t`Fuel`} options={optionsOf(FUEL_LABELS, fuels)} {...form.field('fuel')} />
      )}
      <NumberField
        label={t`Odometer`}
        hint={lastReadingHint(records)}
        suffix={format.distanceUnit(vehicle.distanceUnit)}
        autoFocus={isNew}
        {...form.field('odometerKm')}
      />
      <Columns>
        <NumberField label={units.quantityName} suffix={units.quantityUnit} {...form.field('quantity')} />
        <MoneyField
          label={t`Total price`}
          hint={quantity && cost ? `${format.money(cost / quantity, currency)}/${units.quantityUnit}` : undefined}
          currency={form.field('currency')}
          {...form.field('costMinor')}
        />
      </Columns>
      <DateField label={t`Date`} {...form.field('date')} />
      <Card gap="xs">
        <SwitchField label={fuel === 'electricity' ? t`Full charge` : t`Full tank`} {...form.field('fullTank')} />
        <SwitchField label={t`I missed a fill-up before this one`} {...form.field('missedPrevious')} />
      </Card>
      <TextField label={t`Notes`} multiline {...form.field('notes')} />
    </RecordFormFrame>
  );
}
