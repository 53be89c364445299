import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { getMyBusiness, withdrawClaim, type Claim } from '@garage/core/providers/contracts';
import { useApiMutation } from '../../../platform/queries';
import { Badge } from '../../../ui/Badge';
import { IconButton } from '../../../ui/Button';
import { confirm } from '../../../ui/confirm';
import { ListRow } from '../../../ui/ListRow';
import { toastError } from '../../../ui/toast';
import { KIND_ICONS, providerName } from '../kinds';

export function ClaimRow({ claim }: { claim: Claim }): ReactNode {
  const { t } = useLingui();
  const withdrawal = useApiMutation(withdrawClaim, { refreshes: [getMyBusiness] });
  const name = providerName(claim);
  const isWaiting = claim.status === 'pending';

  async function remove(): Promise<void> {
    const question = {
      title: t`Withdraw this claim?`,
      text: t`What you sent for ${name} will be deleted.`,
      confirmLabel: t`Withdraw claim`,
      destructive: true,
    };
    if (isWaiting && !(await confirm(question))) return;
    await withdrawal.mutateAsync({ params: { claimId: claim.id } }).catch(toastError);
  }

  return (
    <ListRow
      icon={KIND_ICONS[claim.kind]}
      title={name}
      subtitle={isWaiting ? t`You will get a notification once it is checked.` : claim.reason}
      controls={<IconButton icon={X} color="muted" label={t`Remove the claim for ${name}`} onPress={remove} />}
    >
      {isWaiting ? (
        <Badge tone="warning" label={t`Waiting for approval`} />
      ) : (
        <Badge tone="danger" label={t`Not approved`} />
      )}
    </ListRow>
  );
}
