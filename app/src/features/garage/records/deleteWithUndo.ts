import { t } from '@lingui/core/macro';
import type { ChildTable } from '@garage/core/garage/tables';
import { deleteRecord, undoDelete } from '../../../store/garage/edits';
import type { Garage } from '../../../store/garage/schema';
import { ACTION_TOAST_MS, toast, toastError } from '../../../ui/toast';

// Longer than the toast, so that a tap in its last moment still finds the record.
const UNDO_MS = ACTION_TOAST_MS + 1000;

export const deleteWithUndo = (garage: Garage, table: ChildTable, id: string): Promise<void> =>
  deleteRecord(garage, table, id, UNDO_MS).then(
    () => toast(t`Deleted`, { label: t`Undo`, onPress: () => undoDelete(garage, id).catch(toastError) }),
    toastError,
  );
