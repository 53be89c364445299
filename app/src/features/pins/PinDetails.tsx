import { useLingui } from '@lingui/react/macro';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasCode } from '@garage/core/api/errors';
import { deletePin, type Pin } from '@garage/core/pins/contracts';
import { useApiMutation } from '../../platform/queries';
import { useProfile } from '../../platform/session';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { confirm } from '../../ui/confirm';
import { format } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { ErrorNotice } from '../../ui/states';
import { Text } from '../../ui/Text';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Avatar } from '../account/Avatar';
import { DirectionsButton } from '../providers/contactButtons';

export function PinDetails({ pin, onRemoved }: { pin: Pin; onRemoved: () => void }): ReactNode {
  const { t } = useLingui();
  const { id, title, note, author, startsAt, expiresAt } = pin;
  const isMine = useProfile().id === author.id;
  const removal = useApiMutation(deletePin);
  const end = format.dayAndTime(expiresAt);

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Remove this from the map?`,
      text: startsAt
        ? t`Everyone who is going will be told that it is cancelled.`
        : t`Other drivers will no longer see it.`,
      confirmLabel: t`Remove from the map`,
      destructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate(
      { params: { pinId: id } },
      { onSettled: (_, error) => (!error || hasCode(error, 'not_found')) && onRemoved() },
    );
  }

  return (
    <>
      <Stack gap="xs">
        <Text variant="label">{startsAt ? format.span(startsAt, expiresAt) : t`On the map until ${end}`}</Text>
        {note ? <Text color="muted">{note}</Text> : null}
      </Stack>
      <ButtonRow>
        {startsAt && <Button compact label={t`Who is going`} href={`/events/${id}`} />}
        <DirectionsButton compact to={pin} name={title} />
      </ButtonRow>
      <ErrorNotice error={removal.error} />
      <Row>
        <Touchable href={`/people/${author.username}`} style={styles.author}>
          <Avatar person={author} size={28} />
          <Text variant="label" color="muted" numberOfLines={1} grow>{`@${author.username}`}</Text>
        </Touchable>
        {isMine ? (
          <Button
            compact
            variant="dangerSoft"
            icon={Trash}
            label={t`Remove`}
            busy={removal.isPending}
            onPress={remove}
          />
        ) : (
          <Button compact variant="plain" icon={Flag} label={t`Report`} href={`/report?kind=pin&id=${id}`} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  author: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
