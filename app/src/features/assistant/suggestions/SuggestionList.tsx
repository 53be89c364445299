import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Cog from 'lucide-react-native/icons/cog';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SUGGESTION_TABLES, type CheckSummary } from '@garage/core/assistant/contracts';
import { Button } from '../../../ui/Button';
import { IconTile } from '../../../ui/Icon';
import { Row, RowGroup, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useVehicle } from '../../garage/GarageProvider';
import { tabHref } from '../../garage/kinds';
import { appliedRecordId } from './appliedRecord';

export function SuggestionList({ check: { id, vehicleId, suggestions } }: { check: CheckSummary }): ReactNode {
  const { t } = useLingui();
  const records = useVehicle(vehicleId);
  return (
    <>
      <RowGroup>
        {suggestions.map((suggestion, place) => {
          const { kind, name } = suggestion;
          return (
            <Row key={place} gap="sm" justify="flex-end" wrap style={styles.row}>
              <Row style={styles.words}>
                <IconTile icon={kind === 'part' ? Cog : Wrench} tone="neutral" />
                <Stack gap="none" grow>
                  <Text variant="strong">{name}</Text>
                  <Text variant="caption" color="muted">
                    {kind === 'part' ? t`Part` : t`Service`}
                  </Text>
                </Stack>
              </Row>
              {records &&
                (appliedRecordId(records, suggestion) ? (
                  <Button
                    compact
                    variant="plain"
                    icon={Check}
                    label={t`In the garage`}
                    fullLabel={t`In the garage: ${name}`}
                    href={tabHref(vehicleId, SUGGESTION_TABLES[kind])}
                  />
                ) : (
                  <Button
                    compact
                    variant="secondary"
                    label={t`Apply to garage`}
                    fullLabel={t`Apply to garage: ${name}`}
                    href={`/assistant/${id}/apply?suggestion=${place}&vehicleId=${vehicleId}`}
                  />
                ))}
            </Row>
          );
        })}
      </RowGroup>
      {!records && <Text variant="caption" color="muted">{t`This vehicle is not in your garage`}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: 10 },
  words: { flexGrow: 1, flexBasis: 180 },
});
