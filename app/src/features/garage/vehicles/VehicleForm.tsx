import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { vehicleName, type Vehicle, type VehicleRecords } from '@garage/core/garage/tables';
import { deleteRecord } from '../../../store/garage/edits';
import { Button } from '../../../ui/Button';
import { confirm } from '../../../ui/confirm';
import { FilePicker } from '../../../ui/form/FilePicker';
import { FormScreen } from '../../../ui/form/FormScreen';
import { SelectField } from '../../../ui/form/SelectField';
import { TextField } from '../../../ui/form/TextField';
import { Columns, Row, Section } from '../../../ui/layout';
import { optionsOf } from '../../../ui/options';
import { toastError } from '../../../ui/toast';
import { CatalogFields } from '../catalog/CatalogFields';
import { useGarage } from '../GarageProvider';
import { FUEL_TYPE_LABELS } from '../labels';
import { attach } from '../records/attachedFile';
import { FuelUnitFields, OdometerFields } from './UnitFields';
import { useVehicleForm } from './useVehicleForm';
import { VehiclePhoto } from './VehiclePhoto';

interface Props {
  draft: Partial<Vehicle>;
  /** Absent for a vehicle that is not in the garage yet. */
  records?: VehicleRecords;
  onSaved?: () => Promise<void>;
}

const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function VehicleForm({ draft, records, onSaved }: Props): ReactNode {
  const { t } = useLingui();
  const garage = useGarage();
  const form = useVehicleForm(draft, !records, onSaved);
  const photo = form.field('photo');
  const [isDeleted, setIsDeleted] = useState(false);

  async function deleteVehicle(vehicle: Vehicle): Promise<void> {
    const name = vehicleName(vehicle);
    const isConfirmed = await confirm({
      title: t`Delete ${name}?`,
      text: t`All its records and documents will be deleted with it, on every device. This cannot be undone.`,
      confirmLabel: t`Delete vehicle`,
      destructive: true,
    });
    if (isConfirmed) await deleteRecord(garage, 'vehicles', vehicle.id).then(() => setIsDeleted(true), toastError);
  }

  return (
    <FormScreen
      form={form}
      isLong
      title={records ? t`Edit vehicle` : t`Add vehicle`}
      back="/"
      isAbandoned={isDeleted}
      onDone={isDeleted ? () => router.dismissTo('/') : undefined}
    >
      <CatalogFields make={form.field('make')} model={form.field('model')} year={form.field('year')} />
      <Columns>
        <SelectField label={t`Fuel type`} options={optionsOf(FUEL_TYPE_LABELS)} {...form.field('fuelType')} />
        <TextField label={t`Plate`} {...CODE_INPUT} {...form.field('plate')} />
      </Columns>
      <OdometerFields form={form} records={records} />
      <FuelUnitFields form={form} />
      <Columns stackOnPhone>
        <TextField label={t`VIN`} {...CODE_INPUT} {...form.field('vin')} />
        <TextField
          label={t`Chassis number`}
          hint={t`For a car with no VIN, such as one from Japan`}
          {...CODE_INPUT}
          {...form.field('chassisNumber')}
        />
      </Columns>
      <Section title={t`Photo`}>
        <Row>
          <VehiclePhoto photoId={photo.value?.id ?? null} pickedUri={photo.value?.picked?.uri} width={140} />
          {photo.value && (
            <Button compact variant="plain" label={t`Remove photo`} onPress={() => photo.onChange(null)} />
          )}
        </Row>
        <FilePicker onPick={([picked]) => photo.onChange(attach(picked))} />
      </Section>
      {records && (
        <Button
          variant="dangerSoft"
          icon={Trash}
          label={t`Delete vehicle`}
          onPress={() => deleteVehicle(records.vehicle)}
        />
      )}
    </FormScreen>
  );
}
