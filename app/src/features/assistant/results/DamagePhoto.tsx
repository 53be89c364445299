import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { downloadDamagePhoto } from '@garage/core/assistant/contracts';
import { api } from '../../../platform/api';
import { openInViewer } from '../../../platform/files/showing';
import { useShownFile } from '../../../platform/files/useShownFile';
import { toastError } from '../../../ui/toast';
import { Touchable } from '../../../ui/Touchable';
import { PhotoTile } from '../PhotoTile';

export function DamagePhoto({ id, number }: { id: string; number: number }): ReactNode {
  const { t } = useLingui();
  const { data: uri, refetch } = useShownFile(id, 'photo', (photoId) =>
    api.download(downloadDamagePhoto, { params: { photoId } }),
  );
  return (
    <PhotoTile uri={uri} number={number}>
      <Touchable
        aria-label={t`Open photo ${number}`}
        onPress={() => (uri ? openInViewer(uri).catch(toastError) : refetch())}
        style={StyleSheet.absoluteFill}
      />
    </PhotoTile>
  );
}
