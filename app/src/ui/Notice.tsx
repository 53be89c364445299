import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconType } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET, useTone, type Tone } from './theme';
import { Touchable, type Action } from './Touchable';

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconType;
  action?: Action & { label: string };
}

/** A tinted banner that says what is the matter and, with `action`, what to do about it. */
export function Notice({ text, title, tone = 'accent', icon, action }: Props): ReactNode {
  const { backgroundColor } = useTone(tone);
  const color = tone === 'neutral' ? 'muted' : tone;
  const isProblem = tone === 'danger' || tone === 'warning';
  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor }]}>
      <Icon icon={icon ?? (isProblem ? CircleAlert : Info)} color={color} />
      <Row gap="none" justify="space-between" grow wrap style={styles.content}>
        <Stack gap="none" style={styles.words}>
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="label" style={styles.text}>
            {text}
          </Text>
        </Stack>
        {action && (
          <Touchable href={action.href} onPress={action.onPress} style={styles.action}>
            <Text variant="label" color={tone === 'neutral' ? 'accent' : tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.control, paddingHorizontal: space.md },
  content: { paddingVertical: space.md, columnGap: space.md, rowGap: space.sm },
  words: { maxWidth: '100%' },
  text: { fontWeight: '400' },
  // A thumb's height to press, but only a line's height in the layout.
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    marginVertical: -space.md,
    justifyContent: 'center',
  },
});
