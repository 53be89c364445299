import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { verifyCode } from '@garage/core/account/contracts';
import { api } from '../../platform/api';
import { currentLanguage } from '../../platform/language';
import { refreshAll } from '../../platform/queries';
import { keepSession } from '../../platform/session';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { toast } from '../../ui/toast';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

/** With `fixedEmail`, it renews the session of the account whose garage is on this device. */
export function SignInForm({ fixedEmail }: { fixedEmail?: string }): ReactNode {
  const { t } = useLingui();
  const [email, setEmail] = useState<string>();
  if (!email) return <EmailForm fixedEmail={fixedEmail} onSent={setEmail} />;

  const signIn = async (code: string): Promise<void> => {
    const { token, profile, isNew } = await api.call(verifyCode, {
      body: { email, code, language: currentLanguage() },
    });
    keepSession({ token, profile });
    refreshAll();
    const { username } = profile;
    if (isNew) toast(t`Welcome! You are @${username}. Change it in Profile.`);
  };
  return (
    <Stack gap="none">
      <CodeForm email={email} button={{ label: t`Sign in` }} onCode={signIn} />
      {!fixedEmail && (
        <Button compact variant="plain" label={t`Use another email`} onPress={() => setEmail(undefined)} />
      )}
    </Stack>
  );
}
