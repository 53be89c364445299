import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { declineVisit, getAgenda } from '@garage/core/booking/contracts';
import { useApiMutation } from '../../../platform/queries';
import { Dialog } from '../../../ui/Dialog';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { TextField } from '../../../ui/form/TextField';
import { useForm } from '../../../ui/form/useForm';
import { toast } from '../../../ui/toast';
import { BOOKING_TEXTS } from '../texts';

export function DeclineDialog({ appointmentId, onClose }: { appointmentId: string; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const declining = useApiMutation(declineVisit, { refreshes: [getAgenda] });
  const form = useForm({
    initial: { reason: '' },
    schema: declineVisit.body,
    texts: BOOKING_TEXTS,
    async onSubmit(body) {
      await declining.mutateAsync({ params: { appointmentId }, body });
      toast(t`The customer has been told.`);
      onClose();
    },
  });
  return (
    <Dialog title={t`Decline this visit?`} onClose={onClose}>
      <TextField label={t`Reason`} hint={t`Optional. The customer sees it.`} {...form.field('reason')} />
      <SubmitButton form={form} variant="danger" label={t`Decline visit`} />
    </Dialog>
  );
}
