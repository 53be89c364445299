import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { bookingErrors, cancelVisit, getAppointments, type Appointment } from '@garage/core/booking/contracts';
import { useApiMutation } from '../../../platform/queries';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { confirm } from '../../../ui/confirm';
import { ErrorNotice } from '../../../ui/states';
import { toast } from '../../../ui/toast';
import { CallButton, DirectionsButton } from '../../providers/contactButtons';
import { providerName } from '../../providers/kinds';
import { BOOKING_TEXTS } from '../texts';

export function BeforeVisit({ appointment: { id, provider, canCancel } }: { appointment: Appointment }): ReactNode {
  const { t } = useLingui();
  const cancellation = useApiMutation(cancelVisit, { refreshes: [getAppointments] });
  const [refusal, setRefusal] = useState<unknown>(null);
  const name = providerName(provider);

  async function cancel(): Promise<void> {
    // The server has said so already, and there is no sense in asking "are you sure?" first.
    setRefusal(canCancel ? null : bookingErrors.too_late_to_cancel());
    const question = {
      title: t`Cancel this visit?`,
      text: t`${name} will be told, and the time goes to someone else.`,
      confirmLabel: t`Cancel visit`,
      cancelLabel: t`Keep it`,
      destructive: true,
    };
    if (!canCancel || !(await confirm(question))) return;
    await cancellation
      .mutateAsync({ params: { appointmentId: id } })
      .then(() => toast(t`The visit is cancelled.`), setRefusal);
  }

  return (
    <>
      <ErrorNotice error={refusal} texts={BOOKING_TEXTS} />
      <ButtonRow>
        <CallButton compact variant="secondary" phone={provider.phone} name={name} />
        <DirectionsButton compact to={provider} name={name} />
        <Button
          compact
          variant="plain"
          label={t({ message: 'Cancel', context: 'call off a visit' })}
          busy={cancellation.isPending}
          onPress={cancel}
        />
      </ButtonRow>
    </>
  );
}
