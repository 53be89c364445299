import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { requestCode } from '@garage/core/account/contracts';
import { api } from '../../platform/api';
import { currentLanguage } from '../../platform/language';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/useForm';
import { Stack } from '../../ui/layout';
import { accountTexts } from './texts';

export function EmailForm({ fixedEmail, onSent }: { fixedEmail?: string; onSent: (email: string) => void }): ReactNode {
  const { t } = useLingui();
  const form = useForm({
    initial: { email: fixedEmail ?? '' },
    schema: requestCode.body,
    texts: accountTexts,
    async onSubmit({ email }) {
      await api.call(requestCode, { body: { email, language: currentLanguage() } });
      onSent(email);
    },
  });
  return (
    <Stack>
      <TextField
        label={t`Email`}
        hint={t`We will send you a six-digit code. There is no password.`}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={Boolean(fixedEmail)}
        {...form.field('email')}
      />
      <SubmitButton form={form} label={t`Send code`} />
    </Stack>
  );
}
