import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DossierEntry } from '@garage/core/dossier/schemas';
import type { DistanceUnit } from '@garage/core/measures/units';
import { Badge } from '../../../ui/Badge';
import { format, joined } from '../../../ui/format';
import { IconTile } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { space, useIsDesktop } from '../../../ui/theme';
import { CATEGORY_LABELS } from '../../garage/labels';
import { ENTRY_KINDS, SOURCES } from './entryLabels';

/** One event in full: a buyer has no form to open for the rest. */
export function EntryRow({ entry, unit }: { entry: DossierEntry; unit: DistanceUnit }): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  const { kind, category, title, detail, odometerKm, cost, notes, source } = entry;
  const label = t(category && category !== 'other' ? CATEGORY_LABELS[category] : ENTRY_KINDS[kind].one);
  const day = format.day(entry.date);
  const reading = odometerKm !== null && format.odometer(odometerKm, unit);
  const particulars = joined(!isDesktop && joined(day, reading), title && label, detail);
  const price = (
    <Text variant="strong" tabular align="right" style={isDesktop && styles.side}>
      {cost && format.money(cost.minor, cost.currency)}
    </Text>
  );

  return (
    <Row align="flex-start" role="group" aria-label={title || label} style={styles.row}>
      {isDesktop && (
        <Stack gap="xs" style={styles.side}>
          <Text variant="label">{day}</Text>
          <Text variant="caption" color="muted" tabular>
            {reading}
          </Text>
        </Stack>
      )}
      <IconTile icon={ENTRY_KINDS[kind].icon} tone={SOURCES[source].tone} />
      <Stack gap="xs" grow>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="strong" style={styles.title}>
            {title || label}
          </Text>
          {!isDesktop && cost && price}
        </Row>
        {particulars ? (
          <Text variant="caption" color="muted">
            {particulars}
          </Text>
        ) : null}
        {notes ? (
          <Text variant="caption" selectable>
            {notes}
          </Text>
        ) : null}
        {!isDesktop && (
          <Row gap="xs" wrap style={styles.inline}>
            <Provenance {...entry} />
          </Row>
        )}
      </Stack>
      {isDesktop && (
        <Stack gap="xs" style={styles.column}>
          <Provenance {...entry} />
        </Stack>
      )}
      {isDesktop && price}
    </Row>
  );
}

function Provenance({ source, receivedOn, editedOn }: DossierEntry): ReactNode {
  const { t } = useLingui();
  const received = (day: string): string => t`received ${day}`;
  const edited = (day: string): string => t`edited ${day}`;
  return (
    <>
      <Badge tone={SOURCES[source].tone} label={t(SOURCES[source].label)} />
      {receivedOn ? (
        <Text variant="caption" color="muted">
          {joined(received(format.day(receivedOn)), editedOn && edited(format.day(editedOn)))}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  title: { maxWidth: '100%' },
  side: { width: 104 },
  column: { width: '24%' },
  inline: { columnGap: space.sm },
});
