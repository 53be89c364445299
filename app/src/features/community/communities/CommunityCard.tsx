import { useLingui } from '@lingui/react/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { roomIdOf } from '@garage/core/chat/rooms';
import { joinCommunity, type Community } from '@garage/core/community/communities';
import { Button } from '../../../ui/Button';
import { IconTile } from '../../../ui/Icon';
import { Card, Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { memberCountText } from '../texts';
import { useChange } from '../useChange';

export function CommunityCard({ community }: { community: Community }): ReactNode {
  const { t } = useLingui();
  const join = useChange(joinCommunity);
  const { id, name, description, memberCount, role } = community;
  return (
    <Card gap="lg">
      <Row gap="lg">
        <IconTile icon={UsersRound} size={64} />
        <Stack gap="none" grow>
          <Text variant="figure">{name}</Text>
          <Text color="muted">{memberCountText(memberCount)}</Text>
        </Stack>
      </Row>
      {description ? <Text>{description}</Text> : null}
      {role ? (
        <Button icon={MessageCircle} label={t`Open chat`} href={`/chat/${roomIdOf('community', id)}`} />
      ) : (
        <Button label={t`Join`} busy={join.isBusy} onPress={() => join.run({ params: { communityId: id } })} />
      )}
    </Card>
  );
}
