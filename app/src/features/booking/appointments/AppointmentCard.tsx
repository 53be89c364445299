import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Appointment } from '@garage/core/booking/contracts';
import { joined } from '../../../ui/format';
import { Row, RowGroup, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { KIND_ICONS, providerName } from '../../providers/kinds';
import { localDayAndTime } from '../../providers/localFormat';
import { priceFromText } from '../../providers/texts';
import { Remark } from '../Remark';
import { StatusBadge } from '../StatusBadge';
import { AfterVisit } from './AfterVisit';
import { BeforeVisit } from './BeforeVisit';

export function AppointmentCard({
  appointment,
  isUpcoming,
}: {
  appointment: Appointment;
  isUpcoming: boolean;
}): ReactNode {
  const { t } = useLingui();
  const { provider, status, slotStart, serviceName, vehicleName, note, declineReason } = appointment;
  return (
    <RowGroup>
      <ListRow
        icon={KIND_ICONS[provider.kind]}
        title={providerName(provider)}
        subtitle={provider.isListed ? provider.address : t`No longer listed`}
        href={provider.isListed ? `/providers/${provider.id}` : undefined}
      />
      <Stack style={styles.body}>
        <Stack gap="xs">
          <Row justify="space-between" gap="xs" wrap>
            <Text variant="figure">{localDayAndTime(slotStart)}</Text>
            <StatusBadge status={status} />
          </Row>
          <Text>{serviceName}</Text>
          <Text variant="caption" color="muted">
            {joined(vehicleName, isUpcoming && priceFromText(appointment))}
          </Text>
        </Stack>
        {isUpcoming && <Remark label={t`Your note`} text={note} />}
        <Remark label={t`Why it was declined`} text={declineReason} />
        {isUpcoming && <BeforeVisit appointment={appointment} />}
        {status === 'completed' && <AfterVisit appointment={appointment} />}
      </Stack>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ body: { padding: space.lg } });
