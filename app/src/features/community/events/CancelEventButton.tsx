import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { deletePin } from '@garage/core/pins/contracts';
import { useApiMutation } from '../../../platform/queries';
import { Button } from '../../../ui/Button';
import { confirm } from '../../../ui/confirm';
import { goBack } from '../../../ui/navigation';
import { ErrorNotice } from '../../../ui/states';

export function CancelEventButton({ pinId, back }: { pinId: string; back: string }): ReactNode {
  const { t } = useLingui();
  const removal = useApiMutation(deletePin);

  async function cancel(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Cancel this event?`,
      text: t`It leaves the map, and everyone who is going is told.`,
      confirmLabel: t`Cancel event`,
      cancelLabel: t`Keep it`,
      destructive: true,
    });
    if (isConfirmed) removal.mutate({ params: { pinId } }, { onSuccess: () => goBack(back) });
  }

  return (
    <>
      <ErrorNotice error={removal.error} />
      <Button variant="dangerSoft" label={t`Cancel event`} busy={removal.isPending} onPress={cancel} />
    </>
  );
}
