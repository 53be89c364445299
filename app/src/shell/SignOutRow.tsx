import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { signOut } from '@garage/core/account/contracts';
import { useOutbox } from '../features/chat/outbox';
import { useGarage } from '../features/garage/GarageProvider';
import { api } from '../platform/api';
import { readPin } from '../store/parking/savedPin';
import { confirm } from '../ui/confirm';
import { ListRow } from '../ui/ListRow';
import { toastError } from '../ui/toast';
import { clearDevice } from './clearDevice';

export function SignOutRow(): ReactNode {
  const { t } = useLingui();
  const garage = useGarage();

  /** A sentence for each thing that exists only on this device. */
  async function losses(): Promise<string[]> {
    const { unsent, attention } = garage.contents.getState();
    const changes = unsent + attention.length;
    const messages = useOutbox.getState().unsent.length;
    return [
      changes > 0 &&
        plural(changes, {
          one: '# change has not reached the server and will be lost.',
          other: '# changes have not reached the server and will be lost.',
        }),
      messages > 0 &&
        plural(messages, {
          one: '# message was not sent and will be lost.',
          other: '# messages were not sent and will be lost.',
        }),
      (await readPin()) !== null && t`Your parking spot is saved only on this device and will be lost.`,
    ].filter((sentence) => sentence !== false);
  }

  const leaving = useMutation({
    async mutationFn() {
      const warnings = await losses();
      const isConfirmed = await confirm({
        title: t`Sign out?`,
        text: warnings.join(' ') || t`Your garage stays on the server and is removed from this device.`,
        confirmLabel: t`Sign out`,
        destructive: warnings.length > 0,
      });
      if (!isConfirmed) return;
      // Signing out works offline too. The session then lapses on the server by itself.
      await api.call(signOut, {}, { timeoutMs: 5000 }).catch(() => undefined);
      router.navigate('/');
      await clearDevice(garage);
    },
    onError: (error) => toastError(error),
  });

  return (
    <ListRow icon={LogOut} tone="neutral" title={t`Sign out`} onPress={() => leaving.isPending || leaving.mutate()} />
  );
}
