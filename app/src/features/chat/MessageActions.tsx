import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { removeMessage } from '@garage/core/chat/contracts';
import { useApiMutation } from '../../platform/queries';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { format } from '../../ui/format';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/states';
import { Text } from '../../ui/Text';
import { toast, toastError } from '../../ui/toast';
import type { Entry } from './entries';
import { tellListeners } from './liveSocket';
import { forgetUnsent } from './outbox';
import { summaryOf } from './texts';

interface Props {
  entry: Entry;
  isModerator: boolean;
  onClose: () => void;
}

export function MessageActions({ entry: { message, unsent, isMine }, isModerator, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useApiMutation(removeMessage);
  const { id, sender, text, location } = message;

  function copy(): void {
    setStringAsync(location && !text ? format.coordinates(location) : text).then(() => toast(t`Copied`), toastError);
    onClose();
  }
  function discard(): void {
    forgetUnsent(id);
    onClose();
  }
  function showRemoved(): void {
    void tellListeners({ type: 'message', message: { ...message, text: '', location: null, isRemoved: true } });
    onClose();
  }

  return (
    <Dialog title={isConfirming ? t`Remove this message?` : sender.username} onClose={onClose}>
      <Text color="muted" numberOfLines={4}>
        {summaryOf(message)}
      </Text>
      {isConfirming ? (
        <>
          <ErrorNotice error={removal.error} />
          <Button
            variant="danger"
            label={t`Remove for everyone`}
            busy={removal.isPending}
            onPress={() => removal.mutate({ params: { messageId: id } }, { onSuccess: showRemoved })}
          />
        </>
      ) : (
        <RowGroup>
          <ListRow icon={Copy} title={t`Copy`} onPress={copy} />
          {!isMine && (
            <ListRow icon={UserRound} title={t`View profile`} href={`/people/${sender.username}`} onPress={onClose} />
          )}
          {!isMine && (
            <ListRow
              icon={Flag}
              tone="warning"
              title={t`Report`}
              href={`/report?kind=message&id=${id}`}
              onPress={onClose}
            />
          )}
          {(isMine || isModerator) && (
            <ListRow
              icon={Trash}
              tone="danger"
              title={t`Remove`}
              onPress={unsent ? discard : () => setIsConfirming(true)}
            />
          )}
        </RowGroup>
      )}
    </Dialog>
  );
}
