import { useLingui } from '@lingui/react/macro';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { EmergencyCallButton } from './EmergencyCallButton';

/** The two ways out that need no internet. */
export function EmergencyButtons(): ReactNode {
  const { t } = useLingui();
  return (
    <ButtonRow>
      <Button variant="secondary" icon={Truck} label={t`Find towing`} href="/sos" />
      <EmergencyCallButton variant="dangerSoft" />
    </ButtonRow>
  );
}

/** For when no driver can be reached, or none answers. */
export function OtherWays({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="heading" role="heading" aria-level={2}>{t`Other ways to get help`}</Text>
        <Text color="muted">{t`If anyone is hurt or in danger, call 112 now.`}</Text>
      </Stack>
      {children}
      <EmergencyButtons />
    </Card>
  );
}
