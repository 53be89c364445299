import { useLingui } from '@lingui/react/macro';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { listImports, undoImport, type PastImport } from '@garage/core/imports/contracts';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { refresh } from '../../platform/queries';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { toast, toastError } from '../../ui/toast';
import { useGarage } from '../garage/GarageProvider';

export function UndoButton({
  past: { id, fileName },
  onUndone,
}: {
  past: PastImport;
  onUndone?: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { sync } = useGarage();
  const undo = useMutation({
    async mutationFn() {
      // A record that is still only on this device must reach the server first, or its vehicle would go.
      await sync.syncNow();
      await api.call(undoImport, { params: { importId: id } });
      await Promise.allSettled([sync.syncNow(), refresh(listImports)]);
    },
    onSuccess() {
      toast(t`The import is undone.`);
      onUndone?.();
    },
    onError: (error) => toastError(error),
  });

  async function ask(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Undo this import?`,
      text: t`The records from ${fileName} are removed, with any changes that you made to them. Records that you added yourself stay.`,
      confirmLabel: t`Remove the records`,
      destructive: true,
    });
    if (isConfirmed) undo.mutate();
  }

  return (
    <Button
      variant="plain"
      compact
      icon={Undo2}
      label={t({ message: 'Undo', context: 'reverse an import' })}
      fullLabel={t`Undo the import of ${fileName}`}
      busy={undo.isPending}
      onPress={ask}
    />
  );
}
