import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ParkingDetails } from '@garage/core/parking/pin';
import { Card, Columns, Divider, RowGroup, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';

const LONGEST_SIGN = 4;

/** The floor and the spot, as large as the signs in a car park. */
export function SpotCard({ details: { floor, spot, note } }: { details: ParkingDetails }): ReactNode {
  const { t } = useLingui();
  const hasSigns = floor !== '' || spot !== '';
  if (!hasSigns && !note) {
    return (
      <RowGroup>
        <ListRow
          icon={Pencil}
          title={t`Add floor, spot or note`}
          subtitle={t`GPS cannot tell floors apart.`}
          href="/parking/edit"
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      {hasSigns && (
        <Columns>
          {floor !== '' && <Sign label={t`Floor`} value={floor} />}
          {spot !== '' && <Sign label={t`Spot`} value={spot} />}
        </Columns>
      )}
      {hasSigns && note !== '' && <Divider />}
      {note !== '' && (
        <Text variant="heading" align="center" selectable>
          {note}
        </Text>
      )}
    </Card>
  );
}

const Sign = ({ label, value }: { label: string; value: string }): ReactNode => (
  <Stack gap="none" role="group" aria-label={label}>
    <Text variant="label" color="muted" align="center">
      {label}
    </Text>
    <Text
      variant="title"
      align="center"
      maxFontSizeMultiplier={1.2}
      style={value.length <= LONGEST_SIGN && styles.sign}
    >
      {value}
    </Text>
  </Stack>
);

const styles = StyleSheet.create({ sign: { fontSize: 48, lineHeight: 56, letterSpacing: -1 } });
