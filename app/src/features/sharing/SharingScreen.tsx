import { useLingui } from '@lingui/react/macro';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { endShare, listShares, type Share } from '@garage/core/sharing/contracts';
import { newId } from '../../platform/ids';
import { useApiMutation, useApiQuery } from '../../platform/queries';
import { Button } from '../../ui/Button';
import { format } from '../../ui/format';
import { Columns, RowGroup, Section } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { EmptyState, Loaded } from '../../ui/states';
import { toast, toastError } from '../../ui/toast';
import { Avatar } from '../account/Avatar';
import { InviteForm } from './InviteForm';

export function SharingScreen(): ReactNode {
  const { t } = useLingui();
  const shares = useApiQuery(listShares, {});
  const [draftId, setDraftId] = useState(newId);
  const nobody = (
    <EmptyState
      icon={UsersRound}
      title={t`Only you, so far`}
      text={t`Enter the username of a relative or your mechanic to let them see your garage.`}
    />
  );

  return (
    <Screen title={t`Share garage`} back="/" width="wide">
      <Columns stackOnPhone>
        <Section title={t`Invite someone`}>
          <InviteForm key={draftId} draftId={draftId} onShared={() => setDraftId(newId())} />
        </Section>
        <Section title={t`Who can see your garage`}>
          <Loaded query={shares}>
            {(list) => (
              <RowGroup>
                {list.length > 0 ? list.map((share) => <ShareRow key={share.id} {...share} />) : nobody}
              </RowGroup>
            )}
          </Loaded>
        </Section>
      </Columns>
    </Screen>
  );
}

function ShareRow({ id, viewer, createdAt }: Share): ReactNode {
  const { t } = useLingui();
  const ending = useApiMutation(endShare, { refreshes: [listShares] });
  const { username } = viewer;
  const day = format.dayAt(createdAt);
  const revoke = (): Promise<void> =>
    ending
      .mutateAsync({ params: { shareId: id } })
      .then(() => toast(t`@${username} can no longer see your garage`), toastError);

  return (
    <ListRow
      leading={<Avatar person={viewer} />}
      title={`@${username}`}
      subtitle={t`Since ${day}`}
      controls={
        <Button
          compact
          variant="plain"
          label={t`Revoke`}
          fullLabel={t`Revoke @${username}`}
          busy={ending.isPending}
          onPress={revoke}
        />
      }
    />
  );
}
