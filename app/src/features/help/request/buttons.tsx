import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { cancelHelpRequest, reopenHelpRequest, type HelpRequest } from '@garage/core/help/contracts';
import { Button } from '../../../ui/Button';
import { useStep } from '../useStep';

export function CancelButton({ request }: { request: HelpRequest }): ReactNode {
  const { t } = useLingui();
  const cancel = useStep(cancelHelpRequest, request, {
    question: {
      title: t`Cancel your request?`,
      text: t`Drivers are told that you no longer need them. It still counts among today's requests.`,
      confirmLabel: t`Cancel request`,
      cancelLabel: t`Keep waiting`,
      destructive: true,
    },
  });
  return <Button variant="plain" label={t`Cancel request`} {...cancel} />;
}

export function StillNeedHelpButton({ request }: { request: HelpRequest }): ReactNode {
  const { t } = useLingui();
  const reopen = useStep(reopenHelpRequest, request, {
    question: {
      title: t`Ask other drivers?`,
      text: t`Your helper leaves the chat, and your request goes out again. This uses none of today's requests.`,
      confirmLabel: t`Ask other drivers`,
    },
  });
  return <Button variant="plain" label={t`I still need help`} {...reopen} />;
}
