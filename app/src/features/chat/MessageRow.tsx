import { useLingui } from '@lingui/react/macro';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasCode } from '@garage/core/api/errors';
import { Button } from '../../ui/Button';
import { errorText } from '../../ui/errorText';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themed, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Avatar } from '../account/Avatar';
import { Bubble } from './Bubble';
import type { Entry } from './entries';
import { trySending, useAttempts, type Unsent } from './outbox';
import { dayHeading, sendingTexts } from './texts';

interface Props {
  entry: Entry;
  isGroup: boolean;
  onPress: () => void;
}

export function MessageRow({ entry, isGroup, onPress }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { message, unsent, isMine, opensDay, isFirstUnread, startsRun, endsRun } = entry;
  const { username } = message.sender;
  const namesSender = isGroup && !isMine;
  return (
    <View>
      {opensDay && (
        <View style={styles.day}>
          <Text variant="caption" color="muted" role="heading" aria-level={2} style={styles.heading}>
            {dayHeading(opensDay)}
          </Text>
        </View>
      )}
      {isFirstUnread && (
        <Row style={styles.unread}>
          <View style={styles.rule} />
          <Text variant="caption" color="accent" style={styles.heading}>{t`New messages`}</Text>
          <View style={styles.rule} />
        </Row>
      )}
      <Row
        gap="none"
        align="flex-end"
        justify={isMine ? 'flex-end' : 'flex-start'}
        style={startsRun ? styles.apart : styles.close}
      >
        {namesSender &&
          (endsRun ? (
            <Touchable href={`/people/${username}`} aria-label={t`Profile of ${username}`} style={styles.avatar}>
              <Avatar person={message.sender} size={36} />
            </Touchable>
          ) : (
            <View style={styles.avatar} />
          ))}
        <Bubble entry={entry} showsSender={namesSender && startsRun} onPress={onPress} />
      </Row>
      {unsent && <RetryLine unsent={unsent} />}
    </View>
  );
}

function RetryLine({ unsent }: { unsent: Unsent }): ReactNode {
  const { t } = useLingui();
  const attempt = useAttempts((attempts) => attempts[unsent.id]);
  if (attempt === 'sending') return null;
  // The banner already says so when the connection is to blame.
  const hasOwnCause = attempt && !hasCode(attempt.error, 'offline');
  return (
    <Row gap="none">
      <Text variant="caption" color="danger" role="alert" align="right" grow>
        {hasOwnCause ? errorText(attempt.error, sendingTexts) : t`Not sent`}
      </Text>
      <Button
        compact
        variant="plain"
        icon={RotateCw}
        label={t`Retry`}
        fullLabel={t`Retry sending`}
        onPress={() => trySending(unsent)}
      />
    </Row>
  );
}

const useStyles = themed((colors) => ({
  day: {
    alignSelf: 'center',
    marginTop: space.lg,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  heading: { fontWeight: '600' },
  unread: { paddingTop: space.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent, opacity: 0.35 },
  apart: { paddingTop: 10 },
  close: { paddingTop: 2 },
  avatar: { width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'flex-end' },
}));
