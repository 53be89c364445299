import { useLingui } from '@lingui/react/macro';
import Maximize from 'lucide-react-native/icons/maximize';
import Pencil from 'lucide-react-native/icons/pencil';
import { use, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { hasCode } from '@garage/core/api/errors';
import type { Row } from '@garage/core/garage/tables';
import { openInViewer } from '../../../platform/files/showing';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Notice } from '../../../ui/Notice';
import { Loaded } from '../../../ui/states';
import { toast } from '../../../ui/toast';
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
  const open = (uri: string): Promise<void> =>
    openInViewer(uri).catch(() => toast(t`No app on this phone can open this file.`));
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
