import { useLingui } from '@lingui/react/macro';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import type { Output } from '@garage/core/api/endpoint';
import { checksLeft } from '@garage/core/assistant/allowance';
import type { getAllowance } from '@garage/core/assistant/contracts';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { format } from '../../../ui/format';
import { Notice } from '../../../ui/Notice';
import { ASSISTANT_TEXTS } from '../texts';
import { stopsAtLimit, type QuestionForm } from './useQuestionForm';

interface Props {
  form: QuestionForm;
  allowance: Output<typeof getAllowance> | undefined;
}

/** Starts the check, or says why none can be made. */
export function AskButton({ form, allowance }: Props): ReactNode {
  const { t } = useLingui();
  if (allowance?.isConfigured === false) return <Notice tone="warning" text={t(ASSISTANT_TEXTS.ai_not_configured)} />;
  if (allowance?.plan === 'plus' && checksLeft(allowance) === 0) {
    const resetDay = format.day(allowance.resetsOn);
    return (
      <Notice tone="warning" title={t(ASSISTANT_TEXTS.allowance_spent)} text={t`You get new ones on ${resetDay}.`} />
    );
  }

  const label = form.values.mode === 'symptom' ? t`Check symptom` : t`Assess damage`;
  return (
    <SubmitButton
      form={form}
      icon={Sparkles}
      label={form.isSubmitting ? t`Analysing…` : label}
      onPress={() => {
        if (!allowance || !stopsAtLimit(allowance)) form.submit();
      }}
    />
  );
}
