import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { format } from '../../ui/format';
import { Icon, IconTile } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space, themed, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DirectionsButton } from '../providers/contactButtons';
import type { Entry } from './entries';

interface Props {
  entry: Entry;
  showsSender: boolean;
  onPress: () => void;
}

export function Bubble({ entry: { message, unsent, isMine, startsRun }, showsSender, onPress }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { sender, text, location, sentAt, isRemoved } = message;
  const [ink, faintInk] = isMine ? (['onAccent', 'onAccent'] as const) : (['text', 'muted'] as const);
  const shape = [
    styles.bubble,
    isMine ? styles.mine : styles.theirs,
    !startsRun && (isMine ? styles.mineContinued : styles.theirsContinued),
  ];

  if (isRemoved) {
    return (
      <View style={[shape, styles.content, styles.removed]}>
        <Text variant="caption" color="muted">{t`Message removed`}</Text>
      </View>
    );
  }
  return (
    <View style={shape}>
      <Touchable onPress={onPress} onLongPress={onPress} style={styles.content}>
        {showsSender && (
          <Text variant="label" color="accent" numberOfLines={1}>
            {sender.username}
          </Text>
        )}
        {location && (
          <Row style={styles.place}>
            <IconTile icon={MapPin} />
            <Stack gap="none" style={styles.words}>
              <Text variant="strong" color={ink}>{t`Shared location`}</Text>
              <Text variant="caption" color={faintInk} tabular>
                {format.coordinates(location)}
              </Text>
            </Stack>
          </Row>
        )}
        <Row gap="none" align="flex-end" wrap>
          {text ? (
            <Text color={ink} style={styles.words}>
              {text}
            </Text>
          ) : null}
          <Row gap="xs" style={styles.time}>
            <Text variant="caption" color={faintInk} tabular style={styles.clock}>
              {format.time(sentAt)}
            </Text>
            {isMine && <Icon icon={unsent ? Clock : Check} color={faintInk} size={13} />}
          </Row>
        </Row>
      </Touchable>
      {location && !isMine && (
        <View style={styles.directions}>
          <DirectionsButton to={location} name={sender.username} compact />
        </View>
      )}
    </View>
  );
}

const TAIL = 6;

const useStyles = themed((colors) => ({
  bubble: { maxWidth: '82%', flexShrink: 1, borderRadius: 20 },
  mine: { backgroundColor: colors.accent, borderBottomRightRadius: TAIL },
  theirs: { backgroundColor: colors.surface, borderBottomLeftRadius: TAIL },
  mineContinued: { borderTopRightRadius: TAIL },
  theirsContinued: { borderTopLeftRadius: TAIL },
  removed: { backgroundColor: colors.sunken },
  content: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 14, paddingVertical: space.sm },
  place: { paddingTop: space.xs },
  words: { flexShrink: 1, maxWidth: '100%' },
  time: { marginLeft: 'auto', paddingLeft: space.sm },
  clock: { fontSize: 11 },
  directions: { paddingHorizontal: space.sm, paddingBottom: space.sm },
}));
