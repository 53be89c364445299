import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import Store from 'lucide-react-native/icons/store';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { ProfileScreen } from '../features/account/ProfileScreen';
import { PointsRow } from '../features/help/PointsRow';
import { PlanRow } from '../features/plans/PlanRow';
import { RowGroup } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { useIsDesktop } from '../ui/theme';
import { TOOLS } from './destinations';
import { SignOutRow } from './SignOutRow';

export function ProfileTab(): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  return (
    <ProfileScreen
      ending={
        <RowGroup>
          <SignOutRow />
          <ListRow icon={UserRoundX} tone="danger" title={t`Delete account`} href="/profile/delete" />
        </RowGroup>
      }
    >
      <RowGroup>
        <PointsRow />
        <PlanRow />
      </RowGroup>
      {!isDesktop && (
        <RowGroup>
          {TOOLS.map(({ href, icon, label }) => (
            <ListRow key={href} icon={icon} title={t(label)} href={href} />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <ListRow icon={UsersRound} title={t`Share garage`} href="/sharing" />
        <ListRow
          icon={Store}
          title={t`My business`}
          subtitle={t`For workshops, towing and roadside services`}
          href="/business"
        />
        <ListRow icon={Bell} title={t`Notification settings`} href="/profile/notifications" />
      </RowGroup>
    </ProfileScreen>
  );
}
