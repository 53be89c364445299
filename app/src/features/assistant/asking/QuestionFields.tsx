import { useLingui } from '@lingui/react/macro';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { SelectField } from '../../../ui/form/SelectField';
import { TextField } from '../../../ui/form/TextField';
import { EmptyState, Loading } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { useIsFirstSyncing, useVehicles } from '../../garage/GarageProvider';
import { vehicleOption } from '../../garage/vehicles/vehicleOption';
import { PhotosField } from './PhotosField';
import type { QuestionForm } from './useQuestionForm';

export function QuestionFields({ form }: { form: QuestionForm }): ReactNode {
  const { t } = useLingui();
  const options = useVehicles().map(({ vehicle }) => vehicleOption(vehicle));
  const isFirstSyncing = useIsFirstSyncing();

  if (!form.vehicleId) {
    if (isFirstSyncing) return <Loading />;
    return (
      <EmptyState
        icon={CarFront}
        title={t`Add your car first`}
        text={t`The assistant needs to know which car it is looking at.`}
        action={{ label: t`Add vehicle`, href: '/vehicles/new' }}
      />
    );
  }

  const description = { multiline: true, readOnly: form.isSubmitting, ...form.field('description') };
  return (
    <>
      <SelectField label={t`Vehicle`} options={options} {...form.field('vehicleId')} value={form.vehicleId} />
      {form.values.mode === 'symptom' ? (
        <TextField
          label={t`What is wrong?`}
          placeholder={t`What do you hear, see or feel, and when does it happen?`}
          {...description}
        />
      ) : (
        <>
          <PhotosField photos={form.photos} {...form.field('photoIds')} />
          <TextField label={t`What happened? (optional)`} {...description} />
        </>
      )}
      <Text variant="caption" color="muted">
        {t`The AI gets this, with the car's model, reading and recent service. Your account, plate and VIN records are not sent.`}
      </Text>
    </>
  );
}
