import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SLOT_STEPS_MIN, type ProviderPage } from '@garage/core/providers/listing';
import { ChoiceField } from '../../../ui/form/ChoiceField';
import { FormScreen } from '../../../ui/form/FormScreen';
import { NumberField, TextField } from '../../../ui/form/TextField';
import { optionsOf } from '../../../ui/options';
import { KIND_LABELS } from '../kinds';
import { ProviderInAddress } from '../ProviderInAddress';
import { durationText } from '../texts';
import { EvidenceField } from './EvidenceField';
import { HoursField } from './HoursField';
import { PlaceField } from './PlaceField';
import { useListingForm } from './useListingForm';

export function ListingScreen(): ReactNode {
  const { t } = useLingui();
  if (useLocalSearchParams().providerId === 'new') return <ListingForm />;
  return (
    <ProviderInAddress title={t`Edit listing`} mustBeMine>
      {(listing) => <ListingForm listing={listing} />}
    </ProviderInAddress>
  );
}

function ListingForm({ listing }: { listing?: ProviderPage }): ReactNode {
  const { t } = useLingui();
  const form = useListingForm(listing);
  return (
    <FormScreen
      form={form}
      isLong
      title={listing ? t`Edit listing` : t`Create a listing`}
      back="/business"
      submitLabel={listing ? undefined : t`Send for approval`}
      onDone={listing ? undefined : () => router.dismissTo('/business')}
    >
      <ChoiceField label={t`Kind`} options={optionsOf(KIND_LABELS)} {...form.field('kind')} />
      <TextField label={t`Name`} {...form.field('name')} />
      <TextField
        label={t`Name in Georgian`}
        hint={t`Optional. Drivers who read Georgian see this one.`}
        {...form.field('nameKa')}
      />
      <TextField label={t`Phone`} inputMode="tel" autoComplete="tel" {...form.field('phone')} />
      <TextField label={t`Address`} autoComplete="street-address" {...form.field('address')} />
      <PlaceField kind={form.values.kind} {...form.field('place')} />
      <HoursField {...form.field('hours')} />
      <NumberField
        label={t`Bays`}
        hint={t`How many vehicles you can serve at once.`}
        inputMode="numeric"
        {...form.field('bays')}
      />
      <ChoiceField
        label={t`Visits start every`}
        options={SLOT_STEPS_MIN.map((value) => ({ value, label: durationText(value) }))}
        {...form.field('slotStepMin')}
      />
      {!listing && <EvidenceField {...form.field('evidence')} />}
    </FormScreen>
  );
}
