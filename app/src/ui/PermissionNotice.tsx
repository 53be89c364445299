import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Notice } from './Notice';

/** Says why a refused permission is needed, and leads to where it is granted. */
export function PermissionNotice({ text }: { text: string }): ReactNode {
  const { t } = useLingui();
  // A page cannot link to the browser's settings.
  if (Platform.OS === 'web') {
    return (
      <Notice tone="warning" title={text} text={t`Allow it in the site settings, beside the browser's address bar.`} />
    );
  }
  return (
    <Notice tone="warning" text={text} action={{ label: t`Open settings`, onPress: () => Linking.openSettings() }} />
  );
}
