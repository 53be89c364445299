import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Person } from '@garage/core/account/contracts';
import { IconTile, type IconType } from '../../ui/Icon';
import { Card, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space, type Tone } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Avatar } from '../account/Avatar';

type Props = ({ icon: IconType; tone?: Tone } | { person: Person }) & {
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
};

/** Where things stand, to be read at a glance. */
export function StatusCard({ title, text, children, ...emblem }: Props): ReactNode {
  return (
    <Card>
      <Stack role="status" aria-live="polite" align="center" gap="sm" style={styles.words}>
        {'person' in emblem ? (
          <Touchable aria-label={`@${emblem.person.username}`} href={`/people/${emblem.person.username}`}>
            <Avatar person={emblem.person} size={64} />
          </Touchable>
        ) : (
          <IconTile {...emblem} size={64} />
        )}
        <Text variant="title" role="heading" aria-level={2} align="center" style={styles.line}>
          {title}
        </Text>
        <Text color="muted" align="center" style={styles.line}>
          {text}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { paddingVertical: space.sm }, line: { maxWidth: '100%' } });
