import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type { ProviderSource } from '@garage/core/providers/listing';
import { Text } from '../../ui/Text';
import { TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Nothing for a real place. */
export function SampleMark({ source }: { source: ProviderSource }): ReactNode {
  const { t } = useLingui();
  return source === 'sample' ? <Text variant="caption" color="warning">{t`Sample`}</Text> : null;
}

/** The credit that OpenStreetMap's licence asks for, if any of these providers came from it. */
export function OsmCredit({ providers }: { providers: { source: ProviderSource }[] }): ReactNode {
  const { t } = useLingui();
  if (!providers.some(({ source }) => source === 'osm')) return null;
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL('https://www.openstreetmap.org/copyright')}
      style={styles.credit}
    >
      <Text variant="caption" color="muted">
        {t`© OpenStreetMap contributors`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  credit: { minHeight: TOUCH_TARGET, alignSelf: 'flex-start', justifyContent: 'center' },
});
