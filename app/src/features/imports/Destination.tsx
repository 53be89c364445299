import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { TEXT_LIMITS } from '@garage/core/api/fields';
import type { VehiclePreview } from '@garage/core/imports/preview';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import type { FieldBinding } from '../../ui/form/useForm';
import { Columns, Stack } from '../../ui/layout';
import { useVehicles } from '../garage/GarageProvider';
import { vehicleOption } from '../garage/vehicles/vehicleOption';
import type { Review, TypedDetails } from './useReview';

/** Which vehicle the records go to: one of the owner's, or a new one. */
export function Destination({ review, found }: { review: Review; found: VehiclePreview }): ReactNode {
  const { t } = useLingui();
  const own = useVehicles().map(({ vehicle }) => vehicleOption(vehicle));
  const otherChoices = (review.options.vehicles ?? []).filter(({ key }) => key !== found.key);
  const details = review.detailsOf(found);
  const field = (name: keyof TypedDetails, error: string): FieldBinding<string> => ({
    value: details[name],
    onChange: (value) => review.setDetails(found, { ...details, [name]: value }),
    error: review.faultsOf(found).includes(name) ? error : undefined,
  });

  return (
    <Stack>
      <SelectField
        label={t`Import into`}
        options={[{ value: 'new', label: t`A new vehicle` }, ...own]}
        value={found.into ?? 'new'}
        onChange={(into) => review.answer({ vehicles: [...otherChoices, { key: found.key, into }] })}
      />
      {found.into === null && (
        <>
          <TextField label={t`Make`} maxLength={TEXT_LIMITS.short} {...field('make', t`Enter the make.`)} />
          <Columns>
            <TextField label={t`Model`} maxLength={TEXT_LIMITS.title} {...field('model', t`Enter the model.`)} />
            <TextField
              label={t`Year`}
              inputMode="numeric"
              maxLength={4}
              {...field('year', t`Enter a year, such as 2015.`)}
            />
          </Columns>
        </>
      )}
    </Stack>
  );
}
