import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useStore } from 'zustand';
import { useIsOnline } from '../../../platform/connection';
import { format } from '../../../ui/format';
import { useGarage, useGarageContents } from '../GarageProvider';

/** Where the garage stands with the server, in a line. */
export function useSyncSummary(): string {
  const { t } = useLingui();
  const { status } = useGarage().sync;
  const received = useStore(status, (now) => now.received);
  const hasFailed = useStore(status, ({ failures }) => failures > 0);
  const unsent = useGarageContents((contents) => contents.unsent);
  const hasSynced = useGarageContents((contents) => contents.hasSynced);
  const isCutOff = !useIsOnline() || hasFailed;

  if (received > 0) {
    const count = format.number(received);
    return t`Syncing: ${count} records so far`;
  }
  if (isCutOff && unsent > 0)
    return plural(unsent, { one: '# change waiting to sync', other: '# changes waiting to sync' });
  if (isCutOff) return t`Showing what is on this device`;
  return unsent > 0 || !hasSynced ? t`Syncing…` : t`Everything is synced`;
}
