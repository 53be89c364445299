import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ErrorNotice } from '../../../ui/states';
import { sendLocation } from '../../chat/outbox';
import { locate } from '../locate';
import { helpTexts } from '../texts';

/** Opens the chat too, which shows whether the spot was sent. */
export function ShareSpotButton({ roomId }: { roomId: string }): ReactNode {
  const { t } = useLingui();
  const share = useMutation({
    mutationFn: locate,
    onSuccess(spot) {
      void sendLocation(roomId, spot);
      router.navigate(`/chat/${roomId}`);
    },
  });
  return (
    <>
      <ErrorNotice error={share.error} texts={helpTexts} />
      <Button icon={MapPin} label={t`Share my exact location`} busy={share.isPending} onPress={() => share.mutate()} />
    </>
  );
}
