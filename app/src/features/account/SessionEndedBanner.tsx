import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { SignInForm } from './SignInForm';

export function SessionEndedBanner({ email }: { email: string }): ReactNode {
  const { t } = useLingui();
  const [isSigningIn, setIsSigningIn] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        text={t`Your session has ended. Your garage is safe on this device.`}
        action={{ label: t`Sign in again`, onPress: () => setIsSigningIn(true) }}
      />
      {isSigningIn && (
        <Dialog title={t`Sign in again`} onClose={() => setIsSigningIn(false)}>
          <SignInForm fixedEmail={email} />
        </Dialog>
      )}
    </>
  );
}
