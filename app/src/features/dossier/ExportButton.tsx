import { useLingui } from '@lingui/react/macro';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { downloadDossier } from '@garage/core/dossier/contracts';
import { IN_FULL } from '@garage/core/dossier/dossier';
import { vehicleName, type Vehicle } from '@garage/core/garage/tables';
import { api } from '../../platform/api';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ErrorNotice } from '../../ui/states';
import { Text } from '../../ui/Text';
import { DisclosureSwitches } from './DisclosureSwitches';
import { pdfTexts, usePdf } from './usePdf';

export function ExportButton({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const [shown, setShown] = useState(IN_FULL);
  const name = vehicleName(vehicle);
  const pdf = usePdf(t`${name} history`, (language) =>
    api.download(downloadDossier, {
      params: { vehicleId: vehicle.id },
      query: { language, notes: shown.showsNotes ? 'show' : 'hide', costs: shown.showsCosts ? 'show' : 'hide' },
    }),
  );
  const close = (): void => setIsOpen(false);

  return (
    <>
      <Button compact icon={FileDown} label={t`Export PDF`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={t`Export PDF`} onClose={close}>
          <Text color="muted">{t`The summary, the odometer chart and the whole timeline, ready to print or send.`}</Text>
          <DisclosureSwitches value={shown} onChange={setShown} />
          <ErrorNotice error={pdf.error} texts={pdfTexts} />
          <Button
            label={Platform.OS === 'web' ? t`Download PDF` : t`Share PDF`}
            busy={pdf.isPending}
            onPress={() => pdf.mutate(undefined, { onSuccess: close })}
          />
        </Dialog>
      )}
    </>
  );
}
