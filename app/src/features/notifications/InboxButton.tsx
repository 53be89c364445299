import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getInbox } from '@garage/core/notifications/contracts';
import { useApiQuery } from '../../platform/queries';
import { Afterwards } from '../../ui/Afterwards';
import { IconButton } from '../../ui/Button';
import { radius, themed } from '../../ui/theme';

export const InboxButton = (): ReactNode => (
  <Afterwards meanwhile={<BellButton unread={0} />}>
    <CountedBell />
  </Afterwards>
);

function CountedBell(): ReactNode {
  const { data = [] } = useApiQuery(getInbox, {}, { refetchInterval: 30_000, staleTime: 5000 });
  return <BellButton unread={data.filter(({ read }) => !read).length} />;
}

function BellButton({ unread }: { unread: number }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unread > 0 ? t`Notifications, ${unread} unread` : t`Notifications`}
        href="/inbox"
      />
      {unread > 0 && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 13,
    height: 13,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
