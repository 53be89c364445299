import { useLingui } from '@lingui/react/macro';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import {
  allowBack,
  removeMember,
  setMemberRole,
  type Community,
  type Member,
} from '@garage/core/community/communities';
import { useProfile } from '../../../platform/session';
import { Badge } from '../../../ui/Badge';
import { ListRow } from '../../../ui/ListRow';
import { Menu, type MenuItem } from '../../../ui/Menu';
import { Avatar } from '../../account/Avatar';
import { useChange } from '../useChange';

interface Props {
  community: Community;
  member: Member;
}

export function MemberRow({ community, member }: Props): ReactNode {
  const { t } = useLingui();
  const isMe = useProfile().id === member.id;
  const badges = {
    admin: <Badge tone="accent" label={t`Admin`} />,
    removed: <Badge tone="warning" label={t`Removed`} />,
    member: null,
  };
  return (
    <ListRow
      leading={<Avatar person={member} />}
      title={member.username}
      subtitle={isMe ? t`You` : undefined}
      value={badges[member.role]}
      href={`/people/${member.username}`}
      controls={community.role === 'admin' && !isMe && <AdminMenu community={community} member={member} />}
    />
  );
}

function AdminMenu({ community, member: { id, username, role } }: Props): ReactNode {
  const { t } = useLingui();
  const params = { communityId: community.id, memberId: id };
  const roleChange = useChange(setMemberRole);
  const removal = useChange(removeMember);
  const pardon = useChange(allowBack);

  const remove: MenuItem = {
    icon: UserMinus,
    tone: 'danger',
    title: t`Remove from community`,
    subtitle: t`They cannot join again until an admin allows it.`,
    onPress: () => removal.run({ params }),
  };
  const items: Record<Member['role'], MenuItem[]> = {
    member: [
      { icon: Shield, title: t`Make admin`, onPress: () => roleChange.run({ params, body: { role: 'admin' } }) },
      remove,
    ],
    admin: [
      {
        icon: ShieldOff,
        title: t`Dismiss as admin`,
        onPress: () => roleChange.run({ params, body: { role: 'member' } }),
      },
      remove,
    ],
    removed: [{ icon: Undo2, title: t`Allow to join again`, onPress: () => pardon.run({ params }) }],
  };
  return <Menu label={t`Manage ${username}`} items={items[role]} />;
}
