import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { derivedId } from '@garage/core/api/ids';
import { vehicleName, type VehicleRecords } from '@garage/core/garage/tables';
import { DAYS_TO_ANSWER, listTransfers, offerTransfer, type Transfer } from '@garage/core/transfer/contracts';
import { api } from '../../platform/api';
import { newId } from '../../platform/ids';
import { refresh } from '../../platform/queries';
import { confirm } from '../../ui/confirm';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/useForm';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { toast } from '../../ui/toast';
import { UsernameField } from '../account/UsernameField';
import { useGarage } from '../garage/GarageProvider';
import { AttentionBanner } from '../garage/sync/AttentionBanner';
import { sendEverything } from '../garage/sync/sendEverything';
import { PersonalPapers } from './PersonalPapers';
import { transferTexts } from './texts';
import { WhatGoes } from './WhatGoes';

export function OfferForm({ records, lastOffer }: { records: VehicleRecords; lastOffer?: Transfer }): ReactNode {
  const { t } = useLingui();
  const garage = useGarage();
  const [draftId] = useState(newId);
  const vehicleId = records.vehicle.id;
  const days = DAYS_TO_ANSWER;

  const form = useForm({
    initial: { username: '' },
    schema: offerTransfer.body,
    read: ({ username }) => ({ id: derivedId(draftId, username), vehicleId, username }),
    texts: transferTexts,
    async onSubmit(body) {
      const { username } = body;
      const isConfirmed = await confirm({
        title: t`Hand this vehicle to @${username}?`,
        text: t`Once they accept, it leaves your garage with all its records and documents. Only they can give it back.`,
        confirmLabel: t`Send offer`,
      });
      if (!isConfirmed) return;
      await sendEverything(garage);
      await api.call(offerTransfer, { body });
      toast(t`Offer sent`);
      await refresh(listTransfers);
    },
  });

  return (
    <Screen
      title={t`Transfer ownership`}
      subtitle={vehicleName(records.vehicle)}
      back={`/vehicles/${vehicleId}`}
      footer={<SubmitButton form={form} label={t`Offer vehicle`} />}
    >
      <AttentionBanner />
      {lastOffer && <LastOutcome {...lastOffer} />}
      <UsernameField
        label={t`New owner's username`}
        hint={t`They have ${days} days to accept, and you can cancel until they do.`}
        {...form.field('username')}
      />
      <WhatGoes records={records} />
      <PersonalPapers documents={records.documents} />
    </Screen>
  );
}

function LastOutcome({ status, recipient: { username } }: Transfer): ReactNode {
  const { t } = useLingui();
  if (status === 'declined') return <Notice tone="neutral" text={t`@${username} declined your last offer.`} />;
  return status === 'expired' && <Notice tone="neutral" text={t`Your offer to @${username} has expired.`} />;
}
