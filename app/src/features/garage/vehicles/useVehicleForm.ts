import { msg } from '@lingui/core/macro';
import { useState } from 'react';
import { recordSchemas } from '@garage/core/garage/records';
import type { Fields, Vehicle } from '@garage/core/garage/tables';
import { newId } from '../../../platform/ids';
import { today } from '../../../platform/today';
import { saveRecords } from '../../../store/garage/edits';
import { asTyped } from '../../../ui/form/FieldReader';
import { useForm, type Form } from '../../../ui/form/useForm';
import { useGarage } from '../GarageProvider';
import type { AttachedFile } from '../records/attachedFile';

type Untyped = 'year' | 'typedOdometerKm' | 'typedOdometerOn' | 'photoId';
export type VehicleValues = Omit<Fields<'vehicles'>, Untyped> & {
  year: string;
  typedOdometerKm: string;
  photo: AttachedFile | null;
};

const TEXTS = {
  bad_vin: msg`A VIN has 17 letters and digits, and no I, O or Q. For a car with no VIN, use the chassis number.`,
};

export function useVehicleForm(
  draft: Partial<Vehicle>,
  isNew: boolean,
  onSaved?: () => Promise<void>,
): Form<VehicleValues> {
  const garage = useGarage();
  const [id] = useState(() => draft.id ?? newId());
  const { make = '', model = '', vin = '', chassisNumber = '', plate = '', fuelType = 'petrol' } = draft;
  const { distanceUnit = 'km', volumeUnit = 'l', consumptionUnit = 'l_100km', cngUnit = 'm3' } = draft;

  return useForm<VehicleValues, Fields<'vehicles'>>({
    initial: {
      ...{ make, model, vin, chassisNumber, plate, fuelType, distanceUnit, volumeUnit, consumptionUnit, cngUnit },
      year: asTyped.number(draft.year),
      typedOdometerKm: asTyped.km(draft.typedOdometerKm, distanceUnit),
      photo: draft.photoId ? { id: draft.photoId, kind: 'photo' } : null,
    },
    schema: recordSchemas.vehicles,
    texts: TEXTS,
    read({ photo, ...values }, fields) {
      // A reading that was not retyped keeps its day, and the exact kilometres that it was stored with.
      const isSameReading = values.typedOdometerKm === asTyped.km(draft.typedOdometerKm, values.distanceUnit);
      const km = isSameReading ? (draft.typedOdometerKm ?? null) : fields.km('typedOdometerKm', values.distanceUnit);
      const day = isSameReading ? draft.typedOdometerOn : today();
      return {
        ...values,
        year: fields.number('year'),
        photoId: photo?.id ?? null,
        typedOdometerKm: km,
        typedOdometerOn: km === null ? null : day,
      };
    },
    async onSubmit(fields, changed, { photo }) {
      await saveRecords(garage, {
        table: 'vehicles',
        id,
        fields,
        changed: isNew ? undefined : changed,
        file: photo?.picked?.bytes,
      });
      await onSaved?.();
    },
  });
}
