import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { FUELS_OF, isLiquid } from '@garage/core/garage/fuels';
import type { VehicleRecords } from '@garage/core/garage/tables';
import type { DistanceUnit } from '@garage/core/measures/units';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { asTyped } from '../../../ui/form/FieldReader';
import { SelectField } from '../../../ui/form/SelectField';
import { NumberField } from '../../../ui/form/TextField';
import type { Form } from '../../../ui/form/useForm';
import { format } from '../../../ui/format';
import { Columns } from '../../../ui/layout';
import { optionsOf } from '../../../ui/options';
import type { VehicleValues } from './useVehicleForm';

const DISTANCES = { km: msg`Kilometres`, mi: msg`Miles` };
const VOLUMES = { l: msg`Litres`, us_gal: msg`US gallons`, uk_gal: msg`UK gallons` };
const CONSUMPTIONS = { l_100km: msg`L/100 km`, us_mpg: msg`US mpg`, uk_mpg: msg`UK mpg` };
const CNG_UNITS = { m3: msg`m³`, kg: msg`kg` };

export function OdometerFields({ form, records }: { form: Form<VehicleValues>; records?: VehicleRecords }): ReactNode {
  const { t } = useLingui();
  const [reading, unit] = [form.field('typedOdometerKm'), form.field('distanceUnit')];
  const storedKm = records?.vehicle.typedOdometerKm;

  // A stored reading is converted, as all the vehicle's records are. One that was just typed stays as typed.
  function changeUnit(chosen: DistanceUnit): void {
    if (reading.value === asTyped.km(storedKm, unit.value)) reading.onChange(asTyped.km(storedKm, chosen));
    unit.onChange(chosen);
  }

  return (
    <Columns>
      <NumberField
        label={t`Odometer`}
        hint={records && t`Your records raise it by themselves`}
        suffix={format.distanceUnit(unit.value)}
        {...reading}
      />
      <SelectField label={t`Distance in`} options={optionsOf(DISTANCES)} {...unit} onChange={changeUnit} />
    </Columns>
  );
}

export function FuelUnitFields({ form }: { form: Form<VehicleValues> }): ReactNode {
  const { t } = useLingui();
  const fuels = FUELS_OF[form.values.fuelType];
  return (
    <>
      {fuels.some(isLiquid) && (
        <Columns>
          <SelectField label={t`Fuel in`} options={optionsOf(VOLUMES)} {...form.field('volumeUnit')} />
          <SelectField label={t`Consumption in`} options={optionsOf(CONSUMPTIONS)} {...form.field('consumptionUnit')} />
        </Columns>
      )}
      {fuels.includes('cng') && (
        <ChoiceField label={t`CNG in`} options={optionsOf(CNG_UNITS)} {...form.field('cngUnit')} />
      )}
    </>
  );
}
