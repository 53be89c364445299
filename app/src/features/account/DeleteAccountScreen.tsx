import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Car from 'lucide-react-native/icons/car';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { deleteAccount, requestCode } from '@garage/core/account/contracts';
import { api } from '../../platform/api';
import { currentLanguage } from '../../platform/language';
import { useApiMutation } from '../../platform/queries';
import { useProfile } from '../../platform/session';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Card, Row, Section, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ErrorNotice } from '../../ui/states';
import { Text } from '../../ui/Text';
import { CodeForm } from './CodeForm';
import { accountTexts } from './texts';

const GOES = [
  { icon: Car, text: msg`Your vehicles, with all their records, photos and documents.` },
  { icon: MessageCircle, text: msg`Your profile, messages, pins, points, AI checks and any days of Plus.` },
  { icon: CalendarX, text: msg`Your coming visits, events and help requests. Those who expect you are told.` },
];

const STAYS = [
  { icon: KeyRound, text: msg`Cars that you handed on keep their history, without your name.` },
  { icon: Wrench, text: msg`Workshops keep past visits, without your name, plate or note.` },
  { icon: UsersRound, text: msg`A community that you lead passes to its longest member.` },
];

export function DeleteAccountScreen({ onDeleted }: { onDeleted: () => Promise<void> }): ReactNode {
  const { t } = useLingui();
  const { email } = useProfile();
  const mailing = useApiMutation(requestCode);

  if (mailing.isSuccess) {
    return (
      <Screen title={t`Delete account`} back="/profile">
        <Notice tone="warning" text={t`Your account will be deleted at once. This cannot be undone.`} />
        <CodeForm
          email={email}
          button={{ label: t`Delete my account`, variant: 'danger' }}
          onCode={(code) => api.call(deleteAccount, { body: { code } }).then(onDeleted)}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={mailing.error} texts={accountTexts} />
      <Button
        variant="dangerSoft"
        label={t`Send a code to confirm`}
        busy={mailing.isPending}
        onPress={() => mailing.mutate({ body: { email, language: currentLanguage() } })}
      />
    </>
  );
  return (
    <Screen title={t`Delete account`} back="/profile" footer={footer}>
      <Notice
        text={t`To keep a copy of your garage, export it first.`}
        action={{ label: t`Export`, href: '/export' }}
      />
      <Consequences title={t`What is deleted`} items={GOES} color="danger" />
      <Consequences title={t`What stays`} items={STAYS} color="muted" />
    </Screen>
  );
}

function Consequences({
  title,
  items,
  color,
}: {
  title: string;
  items: typeof GOES;
  color: 'danger' | 'muted';
}): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={title}>
      <Card>
        {items.map(({ icon, text }) => (
          <Row key={text.id}>
            <Icon icon={icon} color={color} />
            <Stack grow>
              <Text>{t(text)}</Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
