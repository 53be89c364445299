import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { SpotKind } from '@garage/core/map/contracts';
import { RESCUE_KINDS } from '@garage/core/map/rescuers';
import { Chip } from '../../ui/Chip';
import { space, useIsDesktop } from '../../ui/theme';
import { SPOT_ICONS } from './spots';

const FILTERS = [
  { label: msg`Workshops`, kinds: ['workshop'] },
  { label: msg`Towing`, kinds: RESCUE_KINDS },
  { label: msg({ message: 'Fuel', context: 'stations' }), kinds: ['fuel'] },
  { label: msg`Events`, kinds: ['event'] },
  { label: msg`Meetups`, kinds: ['meetup'] },
  { label: msg({ message: 'Community', context: 'pins by drivers' }), kinds: ['community'] },
] as const;

interface Props {
  /** With none chosen, the map shows everything. */
  chosen: SpotKind[];
  onChange: (chosen: SpotKind[]) => void;
}

export function FilterChips({ chosen, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const chips = FILTERS.map(({ label, kinds }) => {
    const isOn = chosen.includes(kinds[0]);
    const others = chosen.filter((kind) => !kinds.some((own) => own === kind));
    return (
      <Chip
        key={kinds[0]}
        role="checkbox"
        label={t(label)}
        icon={SPOT_ICONS[kinds[0]]}
        selected={isOn}
        onPress={() => onChange(isOn ? others : [...others, ...kinds])}
      />
    );
  });

  if (useIsDesktop()) return <View style={[styles.chips, styles.wrapped]}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', columnGap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  wrapped: { flexWrap: 'wrap' },
});
