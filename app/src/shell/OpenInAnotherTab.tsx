import { useLingui } from '@lingui/react/macro';
import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactNode } from 'react';
import { takeOverFromOtherTab } from '../platform/browserTabs';
import { EmptyState } from '../ui/states';

export function OpenInAnotherTab(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={AppWindow}
      title={t`Your garage is open in another tab`}
      text={t`It works in one tab at a time, so that no edit is lost.`}
      action={{ label: t`Use here`, onPress: takeOverFromOtherTab }}
    />
  );
}
