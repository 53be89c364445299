import { useLingui } from '@lingui/react/macro';
import Maximize from 'lucide-react-native/icons/maximize';
import Pencil from 'lucide-react-native/icons/pencil';
import { use, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { hasCode } from '@garage/core/api/errors';
import type { Row } from '@garage/core/garage/tables';
import { openInViewer } from '../../../platform/files/showing';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Notice } from '../../../ui/Notice';
import { Loaded } from '../../../ui/states';
import { formHref } from '../kinds';
import { ReadOnly } from '../readOnly';
import { useVehicleFile } from '../useVehicleFile';

interface Props {
  document: Row<'documents'>;
  title: string;
  onClose: () => void;
}

export function DocumentViewer({ document: { id, vehicleId, fileId, fileKind }, title, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const file = useVehicleFile(fileId, fileKind, 'full');
  const [hasNoViewer, setHasNoViewer] = useState(false);
  const open = (uri: string): Promise<void> => openInViewer(uri).catch(() => setHasNoViewer(true));
  return (
    <Dialog title={title} onClose={onClose}>
      {hasCode(file.error, 'not_found') ? (
        <Notice
          text={t`This file has not arrived yet from the device that added it.`}
          action={{ label: t`Try again`, onPress: file.refetch }}
        />
      ) : (
        <Loaded query={file}>
          {(uri) => (
            <>
              {fileKind === 'photo' && (
                <Image accessible aria-label={title} source={{ uri }} resizeMode="contain" style={styles.photo} />
              )}
              <Button
                icon={Maximize}
                label={fileKind === 'pdf' ? t`Open PDF` : t`Open full size`}
                onPress={() => open(uri)}
              />
            </>
          )}
        </Loaded>
      )}
      {hasNoViewer && <Notice tone="warning" text={t`No app on this phone can open this file.`} />}
      {!use(ReadOnly) && (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t`Edit document`}
          href={formHref(vehicleId, 'documents', id)}
          onPress={onClose}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', height: 380 } });
