import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { LocationProblem, staleFixText } from '../../platform/location/LocationProblem';
import { useLocation } from '../../platform/location/useLocation';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { format } from '../../ui/format';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { sendLocation } from './outbox';

export function ShareLocationDialog({ roomId, onClose }: { roomId: string; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { status, fix, age } = useLocation({ stepM: 0 });
  const accuracy = fix?.accuracyM ? format.metres(fix.accuracyM) : undefined;

  function send(): void {
    if (fix) void sendLocation(roomId, fix);
    onClose();
  }

  return (
    <Dialog title={t`Share your location`} onClose={onClose}>
      <Text color="muted">{t`Everyone in this chat will see exactly where you are now. It does not follow you.`}</Text>
      <LocationProblem status={status} need={t`Sharing a location needs access to it.`} />
      {age && <Notice tone="warning" text={t(staleFixText(age))} />}
      {fix && (
        <RowGroup>
          <ListRow icon={MapPin} title={format.coordinates(fix)} subtitle={accuracy && t`Accurate to ${accuracy}`} />
        </RowGroup>
      )}
      <Button label={t`Send location`} busy={status === 'locating'} disabled={!fix} onPress={send} />
    </Dialog>
  );
}
