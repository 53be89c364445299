import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import {
  discoverCommunities,
  listMyCommunities,
  MAX_COMMUNITY_NAME,
  type Community,
} from '@garage/core/community/communities';
import { useApiQuery } from '../../../platform/queries';
import { Badge } from '../../../ui/Badge';
import { ChipChoice } from '../../../ui/Chip';
import { Input } from '../../../ui/form/TextField';
import { Row } from '../../../ui/layout';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { EmptyState, Loaded } from '../../../ui/states';
import { memberCountText } from '../texts';

type View = 'mine' | 'discover';

export function CommunityList(): ReactNode {
  const { t } = useLingui();
  const [chosen, setChosen] = useState<View | null>(null);
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const mine = useApiQuery(listMyCommunities, {});
  const view = chosen ?? (mine.data?.length === 0 ? 'discover' : 'mine');
  const found = useApiQuery(
    discoverCommunities,
    { query: { search } },
    { enabled: view === 'discover', keepPrevious: true },
  );
  const shown = view === 'mine' ? mine : found;

  const whenEmpty = {
    mine: {
      title: t`You are in no community yet`,
      text: t`Find drivers of your make, or from your town.`,
      action: { label: t`Find a community`, onPress: () => setChosen('discover') },
    },
    discover: {
      title: search ? t`No community matches` : t`No communities to discover`,
      text: t`Start one for your make, your town or your kind of driving.`,
      action: { label: t`Start a community`, href: '/communities/new' },
    },
  };

  return (
    <List
      items={shown.data ?? []}
      keyOf={({ id }) => id}
      renderItem={(community) => <CommunityRow community={community} marksJoined={view === 'discover'} />}
      header={
        <>
          <ChipChoice
            label={t`Communities`}
            options={[
              { value: 'mine', label: t`Mine` },
              { value: 'discover', label: t`Discover` },
            ]}
            value={view}
            onChange={setChosen}
          />
          {view === 'discover' && (
            <Input
              icon={Search}
              label={t`Search communities`}
              placeholder={t`Search communities`}
              inputMode="search"
              maxLength={MAX_COMMUNITY_NAME}
              value={typed}
              onChange={setTyped}
            />
          )}
        </>
      }
      empty={<Loaded query={shown}>{() => <EmptyState icon={UsersRound} {...whenEmpty[view]} />}</Loaded>}
    />
  );
}

function CommunityRow({ community, marksJoined }: { community: Community; marksJoined: boolean }): ReactNode {
  const { t } = useLingui();
  const { id, name, description, memberCount, role } = community;
  return (
    <ListRow icon={UsersRound} title={name} subtitle={description} href={`/communities/${id}`}>
      <Row gap="xs" wrap>
        <Badge label={memberCountText(memberCount)} />
        {role === 'admin' && <Badge tone="accent" label={t`Admin`} />}
        {role === 'member' && marksJoined && <Badge tone="success" label={t`Joined`} />}
      </Row>
    </ListRow>
  );
}
