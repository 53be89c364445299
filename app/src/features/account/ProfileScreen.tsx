import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useProfile } from '../../platform/session';
import { IconButton } from '../../ui/Button';
import { Card, Columns, Row, Section, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Avatar } from './Avatar';
import { LanguageChoice } from './LanguageChoice';

/** `children` are other features' rows; `ending` is how to leave. */
export function ProfileScreen({ children, ending }: { children: ReactNode; ending: ReactNode }): ReactNode {
  const { t } = useLingui();
  const profile = useProfile();
  return (
    <Screen title={t`Profile`} width="wide">
      <Card>
        <Row>
          <Avatar person={profile} size={56} />
          <Stack gap="none" grow>
            <Text variant="heading" numberOfLines={1}>
              @{profile.username}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {profile.email}
            </Text>
          </Stack>
          <IconButton icon={Pencil} color="accent" label={t`Edit profile`} href="/profile/edit" />
        </Row>
      </Card>
      <Columns stackOnPhone>
        <Stack gap="lg">{children}</Stack>
        <Stack gap="lg">
          <Card>
            <Section title={t`Language`}>
              <LanguageChoice />
            </Section>
          </Card>
          {ending}
        </Stack>
      </Columns>
    </Screen>
  );
}
