import { useLingui } from '@lingui/react/macro';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { blockPerson, removeFriend, type Contact } from '@garage/core/community/people';
import { confirm } from '../../../ui/confirm';
import { RowGroup } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { useChange } from '../useChange';

/** The ways to keep someone at a distance. */
export function SafetyRows({ contact: { id, username, relation } }: { contact: Contact }): ReactNode {
  const { t } = useLingui();
  const target = { params: { personId: id } };
  const removal = useChange(removeFriend);
  const blocking = useChange(blockPerson);

  async function unfriend(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Remove ${username} from your friends?`,
      text: t`They are not told, and your chat stays.`,
      confirmLabel: t`Remove`,
      destructive: true,
    });
    if (isConfirmed) removal.run(target);
  }

  async function block(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Block ${username}?`,
      text: t`Neither of you will see the other's messages, and any friendship ends. They are not told. In a community where they are an admin, they still see your messages.`,
      confirmLabel: t`Block`,
      destructive: true,
    });
    if (isConfirmed) blocking.run(target);
  }

  return (
    <RowGroup>
      {relation === 'friend' && (
        <ListRow icon={UserMinus} tone="neutral" title={t`Remove from friends`} onPress={unfriend} />
      )}
      <ListRow icon={Flag} tone="warning" title={t`Report`} href={`/report?kind=profile&id=${id}`} />
      {relation !== 'blocked' && <ListRow icon={Ban} tone="danger" title={t`Block`} onPress={block} />}
    </RowGroup>
  );
}
