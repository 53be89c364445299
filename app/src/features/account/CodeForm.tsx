import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { requestCode, verifyCode } from '@garage/core/account/contracts';
import { api } from '../../platform/api';
import { currentLanguage } from '../../platform/language';
import { Button, type ButtonProps } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/useForm';
import { Stack } from '../../ui/layout';
import { toast, toastError } from '../../ui/toast';
import { accountTexts } from './texts';

interface Props {
  email: string;
  button: ButtonProps;
  onCode: (code: string) => Promise<unknown>;
}

/** Asks for the code that was just mailed. */
export function CodeForm({ email, button, onCode }: Props): ReactNode {
  const { t } = useLingui();
  const form = useForm({
    initial: { code: '' },
    schema: verifyCode.body,
    read: ({ code }) => ({ email, code: code.replace(/\s/g, '') }),
    texts: accountTexts,
    onSubmit: ({ code }) => onCode(code),
  });
  const resend = (): Promise<void> =>
    api.call(requestCode, { body: { email, language: currentLanguage() } }).then(
      () => toast(t`A new code is on its way.`),
      (error) => toastError(error, accountTexts),
    );

  return (
    <Stack>
      <TextField
        label={t`Code`}
        hint={t`We sent it to ${email}. It works for ten minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...form.field('code')}
      />
      <SubmitButton form={form} {...button} />
      <Button compact variant="plain" label={t`Send a new code`} onPress={resend} />
    </Stack>
  );
}
