import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { DEFAULT_CURRENCY } from '@garage/core/measures/money';
import { getProvider, removeService, saveService } from '@garage/core/providers/contracts';
import type { ProviderPage } from '@garage/core/providers/listing';
import { newId } from '../../../platform/ids';
import { useApiMutation } from '../../../platform/queries';
import { IconButton } from '../../../ui/Button';
import { confirm } from '../../../ui/confirm';
import { asTyped } from '../../../ui/form/FieldReader';
import { FormScreen } from '../../../ui/form/FormScreen';
import { MoneyField } from '../../../ui/form/MoneyField';
import { SuggestField } from '../../../ui/form/SuggestField';
import { NumberField } from '../../../ui/form/TextField';
import { useForm } from '../../../ui/form/useForm';
import { toastError } from '../../../ui/toast';
import { commonJobs } from '../../garage/service/commonJobs';
import { ProviderInAddress } from '../ProviderInAddress';
import { PROVIDER_TEXTS } from '../texts';

export function ServiceScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <ProviderInAddress title={t`Services`} mustBeMine>
      {(listing) => <CatalogItemForm listing={listing} />}
    </ProviderInAddress>
  );
}

function CatalogItemForm({ listing }: { listing: ProviderPage }): ReactNode {
  const { t } = useLingui();
  const { serviceId } = useLocalSearchParams();
  const [item] = useState(listing.catalog.find(({ id }) => id === serviceId));
  const [params] = useState(() => ({ providerId: listing.id, serviceId: item?.id ?? newId() }));
  const saving = useApiMutation(saveService, { refreshes: [getProvider] });
  const removal = useApiMutation(removeService, { refreshes: [getProvider] });
  const currency = item?.currency ?? DEFAULT_CURRENCY;

  const form = useForm({
    initial: {
      name: item?.name ?? '',
      priceFromMinor: asTyped.minor(item?.priceFromMinor, currency),
      currency,
      durationMin: asTyped.number(item?.durationMin ?? 60),
    },
    schema: saveService.body,
    texts: PROVIDER_TEXTS,
    read: (values, fields) => ({
      ...values,
      priceFromMinor: fields.minor('priceFromMinor', values.currency),
      durationMin: fields.number('durationMin'),
    }),
    onSubmit: (body) => saving.mutateAsync({ params, body }),
  });

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t`Remove this service?`,
      text: t`Visits that are already booked for it stay in your agenda.`,
      confirmLabel: t`Remove`,
      destructive: true,
    });
    if (isSure) await removal.mutateAsync({ params }).catch(toastError);
  }

  return (
    <FormScreen
      form={form}
      title={item ? t`Change a service` : t`Add a service`}
      back={`/business/${listing.id}/catalog`}
      isAbandoned={removal.isSuccess}
      actions={item && <IconButton icon={Trash} color="danger" label={t`Remove this service`} onPress={remove} />}
    >
      <SuggestField label={t`Name`} suggestions={commonJobs()} {...form.field('name')} />
      <MoneyField label={t`Lowest price`} currency={form.field('currency')} {...form.field('priceFromMinor')} />
      <NumberField
        label={t`Duration`}
        hint={t`How long it keeps a bay busy.`}
        inputMode="numeric"
        suffix={t`min`}
        {...form.field('durationMin')}
      />
    </FormScreen>
  );
}
