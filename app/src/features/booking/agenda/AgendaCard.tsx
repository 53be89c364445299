import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { confirmVisit, getAgenda, type AgendaEntry } from '@garage/core/booking/contracts';
import { isOpen } from '@garage/core/booking/rules';
import { localDayOf, localTimeOf } from '@garage/core/measures/localTime';
import { useApiMutation } from '../../../platform/queries';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { joined } from '../../../ui/format';
import { Card, Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { toastError } from '../../../ui/toast';
import { Plate } from '../../garage/vehicles/Plate';
import { localDayAndTime } from '../../providers/localFormat';
import { Remark } from '../Remark';
import { StatusBadge } from '../StatusBadge';
import { BOOKING_TEXTS } from '../texts';
import { DeclineDialog } from './DeclineDialog';

export function AgendaCard({ visit }: { visit: AgendaEntry }): ReactNode {
  const { t } = useLingui();
  const { status, slotStart, slotEnd, plate, stars } = visit;
  return (
    <Card>
      <Stack gap="xs">
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="figure">
            {status === 'requested' ? localDayAndTime(slotStart) : `${localTimeOf(slotStart)}–${localTimeOf(slotEnd)}`}
          </Text>
          <StatusBadge status={status} />
        </Row>
        <Text variant="strong">{visit.serviceName}</Text>
        <Row gap="sm" wrap>
          <Text style={SHRINKS}>{visit.vehicleName}</Text>
          {plate ? <Plate plate={plate} /> : null}
        </Row>
        <Text variant="caption" color="muted">
          {joined(
            visit.customer ? `@${visit.customer}` : t`Deleted account`,
            stars !== null && plural(stars, { one: 'Rated # star', other: 'Rated # stars' }),
          )}
        </Text>
      </Stack>
      <Remark label={t`The customer's note`} text={visit.note} />
      <Remark label={t`Why it was declined`} text={visit.declineReason} />
      {isOpen(visit) && <Answers visit={visit} />}
    </Card>
  );
}

const SHRINKS = { flexShrink: 1 };

function Answers({ visit: { id, status, slotStart } }: { visit: AgendaEntry }): ReactNode {
  const { t } = useLingui();
  const { providerId } = useLocalSearchParams<{ providerId: string }>();
  const [isDeclining, setIsDeclining] = useState(false);
  const confirmation = useApiMutation(confirmVisit, { refreshes: [getAgenda] });
  const day = localDayOf(slotStart);

  // The visit moves from the requests to its day, so the agenda follows it there.
  const confirm = (): Promise<void> =>
    confirmation.mutateAsync({ params: { appointmentId: id } }).then(
      () => router.setParams({ day }),
      (error: unknown) => toastError(error, BOOKING_TEXTS),
    );

  return (
    <>
      <ButtonRow>
        <Button compact variant="secondary" label={t`Decline`} onPress={() => setIsDeclining(true)} />
        {status === 'requested' ? (
          <Button compact label={t`Confirm`} busy={confirmation.isPending} onPress={confirm} />
        ) : (
          <Button
            compact
            label={t`Complete`}
            href={`/business/${providerId}/complete?day=${day}&appointmentId=${id}`}
          />
        )}
      </ButtonRow>
      {isDeclining && <DeclineDialog appointmentId={id} onClose={() => setIsDeclining(false)} />}
    </>
  );
}
