import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { errors, hasCode } from '@garage/core/api/errors';
import { getPerson } from '@garage/core/community/people';
import { useApiQuery } from '../../../platform/queries';
import { Badge } from '../../../ui/Badge';
import { Card, Row, RowGroup, Section, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { Avatar } from '../../account/Avatar';
import { PersonActions } from './PersonActions';
import { RELATIONS } from './relations';
import { SafetyRows } from './SafetyRows';

export function PersonScreen(): ReactNode {
  const { t } = useLingui();
  const { username } = useLocalSearchParams<{ username: string }>();
  const { data, error, refetch } = useApiQuery(getPerson, { params: { username } });

  return (
    <Screen title={t`Driver`} back="/community?tab=friends">
      <Loaded query={{ data, refetch, error: hasCode(error, 'unknown_username') ? errors.not_found() : error }}>
        {({ sharedCommunities, ...contact }) => (
          <>
            <Card gap="lg">
              <Row gap="lg">
                <Avatar person={contact} size={72} />
                <Stack gap="xs" grow>
                  <Text variant="figure">@{contact.username}</Text>
                  <Badge tone={RELATIONS[contact.relation].tone} label={t(RELATIONS[contact.relation].label)} />
                </Stack>
              </Row>
              <PersonActions contact={contact} />
            </Card>
            {contact.relation !== 'self' && sharedCommunities.length > 0 && (
              <Section title={t`Communities in common`}>
                <RowGroup>
                  {sharedCommunities.map(({ id, name }) => (
                    <ListRow key={id} icon={UsersRound} title={name} href={`/communities/${id}`} />
                  ))}
                </RowGroup>
              </Section>
            )}
            {contact.relation !== 'self' && <SafetyRows contact={contact} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
