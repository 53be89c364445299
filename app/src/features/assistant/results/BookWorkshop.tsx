import { useLingui } from '@lingui/react/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactNode } from 'react';
import type { Check } from '@garage/core/assistant/contracts';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Card, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useIsDesktop } from '../../../ui/theme';
import { useVehicle } from '../../garage/GarageProvider';
import { bookingNote } from './bookingNote';

/** Leads to the workshops. The result goes along only once the owner has read the note and agreed. */
export function BookWorkshop({ check }: { check: Check }): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);
  const workshops = `/providers?kind=workshop${useVehicle(check.vehicleId) ? `&vehicleId=${check.vehicleId}` : ''}`;
  const note = bookingNote(check);
  return (
    <>
      <Button compact={isDesktop} icon={CalendarCheck} label={t`Book a workshop`} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog title={t`Tell the workshop?`} onClose={close}>
          <Text color="muted">{t`This note can go into your booking. You can edit it there before it is sent.`}</Text>
          <Card>
            <Text>{note}</Text>
          </Card>
          <Stack gap="sm">
            <Button
              label={t`Include the note`}
              href={`${workshops}&note=${encodeURIComponent(note)}`}
              onPress={close}
            />
            <Button label={t`Book without it`} variant="plain" href={workshops} onPress={close} />
          </Stack>
        </Dialog>
      )}
    </>
  );
}
