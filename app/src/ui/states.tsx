import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { hasCode } from '@garage/core/api/errors';
import { Button, type ButtonProps } from './Button';
import { errorText, type ErrorTexts } from './errorText';
import { IconTile, type IconType } from './Icon';
import { Stack } from './layout';
import { Notice } from './Notice';
import { Text } from './Text';
import { space, useColors, type Tone } from './theme';

interface EmptyProps {
  icon: IconType;
  title: string;
  text: string;
  tone?: Tone;
  /** The first thing to do. */
  action?: ButtonProps;
}

export function EmptyState({ icon, title, text, tone, action }: EmptyProps): ReactNode {
  return (
    <Stack align="center" gap="lg" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Stack gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {text}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

export function Loading({ text }: { text?: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Stack align="center" style={styles.state}>
      <ActivityIndicator aria-label={text ?? t`Loading`} color={useColors().accent} size="large" />
      {text ? (
        <Text color="muted" align="center">
          {text}
        </Text>
      ) : null}
    </Stack>
  );
}

interface ErrorProps {
  error: unknown;
  texts?: ErrorTexts;
}

export function ErrorState({ error, texts, onRetry }: ErrorProps & { onRetry: () => unknown }): ReactNode {
  const { t } = useLingui();
  const text = errorText(error, texts);
  if (hasCode(error, 'not_found'))
    return <EmptyState icon={SearchX} tone="neutral" title={t`Nothing here`} text={text} />;
  const isOffline = hasCode(error, 'offline');
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone="warning"
      title={isOffline ? t`This needs a connection` : t`This could not be loaded`}
      text={text}
      action={{ label: t`Try again`, variant: 'secondary', onPress: onRetry }}
    />
  );
}

/** Why an action failed, beside its button. Nothing without an error. */
export const ErrorNotice = ({ error, texts }: ErrorProps): ReactNode =>
  error ? <Notice tone="danger" text={errorText(error, texts)} /> : null;

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  texts?: ErrorTexts;
  children: (data: Data) => ReactNode;
}

/** A query's loading and error states, then its data. Data outlives a lost connection, but not lost access. */
export function Loaded<Data>({ query: { data, error, refetch }, texts, children }: LoadedProps<Data>): ReactNode {
  if (data !== undefined && !hasCode(error, 'not_found')) return children(data);
  return error ? <ErrorState error={error} texts={texts} onRetry={refetch} /> : <Loading />;
}

const styles = StyleSheet.create({
  state: { alignSelf: 'center', width: '100%', maxWidth: 400, paddingVertical: 48, paddingHorizontal: space.lg },
});
