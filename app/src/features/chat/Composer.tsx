import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { MAX_MESSAGE_LENGTH } from '@garage/core/chat/contracts';
import { remembered } from '../../platform/remembered';
import { IconButton } from '../../ui/Button';
import { useInputStyles } from '../../ui/form/FieldFrame';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themed, useColors, useIsDesktop } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { offerNotifications, useNotificationPermission } from '../notifications/device';
import { sendText } from './outbox';
import { ShareLocationDialog } from './ShareLocationDialog';

/** What was typed and not yet sent, by room. */
const useDrafts = remembered<Record<string, string | undefined>>('account', 'chat-drafts', {});

export function Composer({ roomId }: { roomId: string }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const field = useInputStyles();
  const colors = useColors();
  const hasKeyboard = useIsDesktop() && Platform.OS === 'web';
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const permission = useNotificationPermission();
  const hasOfferedAlerts = useRef(false);
  const draft = useDrafts((drafts) => drafts[roomId] ?? '');
  const { length } = draft.trim();
  const limit = MAX_MESSAGE_LENGTH;
  const canSend = length > 0 && length <= limit;

  function send(): void {
    if (!canSend) return;
    void sendText(roomId, draft.trim());
    useDrafts.setState({ [roomId]: undefined });
    input.current?.focus();
    if (permission === 'undetermined' && !hasOfferedAlerts.current) void offerNotifications();
    hasOfferedAlerts.current = true;
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      {length > limit && (
        <Text variant="caption" color="danger" role="alert">
          {t`This message is too long: ${length} of ${limit} characters.`}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <View style={[field.box, styles.box, isFocused && field.focused]}>
          <TextInput
            ref={input}
            multiline
            aria-label={t`Message`}
            placeholder={t`Message`}
            placeholderTextColor={colors.muted}
            value={draft}
            onChangeText={(typed) => useDrafts.setState({ [roomId]: typed || undefined })}
            onKeyPress={hasKeyboard ? sendOnEnter : undefined}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            autoFocus={hasKeyboard}
            style={[field.input, styles.input]}
          />
          <IconButton icon={MapPin} color="accent" label={t`Share your location`} onPress={() => setIsSharing(true)} />
        </View>
        <Touchable aria-label={t`Send`} disabled={!canSend} onPress={send} style={styles.send}>
          <Icon icon={SendHorizontal} color="onAccent" size={22} />
        </Touchable>
      </Row>
      {isSharing && <ShareLocationDialog roomId={roomId} onClose={() => setIsSharing(false)} />}
    </>
  );
}

const HEIGHT = 46;
// A phone's field grows with its text by itself.
const GROWS_WITH_TEXT = Platform.select<object>({ web: { fieldSizing: 'content' } });

const useStyles = themed((colors) => ({
  box: {
    flex: 1,
    minHeight: HEIGHT,
    alignItems: 'flex-end',
    gap: 0,
    paddingLeft: space.lg,
    paddingRight: 2,
    borderRadius: HEIGHT / 2,
  },
  input: { maxHeight: 132, paddingVertical: 11, lineHeight: 22, ...GROWS_WITH_TEXT },
  send: {
    width: HEIGHT,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
