import { useLingui } from '@lingui/react/macro';
import { reloadAppAsync } from 'expo';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { EmptyState } from './states';

export function StorageRefused(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={HardDrive}
      tone="warning"
      title={t`Storage is not available`}
      text={
        Platform.OS === 'web'
          ? t`This browser does not let the site store your records. Leave private browsing, or allow site data, and try again.`
          : t`Your records could not be opened. Nothing was erased. Free some space or update the app, and try again.`
      }
      action={{ label: t`Try again`, onPress: () => reloadAppAsync() }}
    />
  );
}
