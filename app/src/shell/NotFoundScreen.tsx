import { useLingui } from '@lingui/react/macro';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { Screen } from '../ui/Screen';
import { EmptyState } from '../ui/states';

export function NotFoundScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Not found`} back="/">
      <EmptyState
        icon={Signpost}
        title={t`This road leads nowhere`}
        text={t`Check the link, or start again from your garage.`}
        action={{ label: t`Back to the garage`, href: '/' }}
      />
    </Screen>
  );
}
