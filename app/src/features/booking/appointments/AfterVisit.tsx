import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FileCheck from 'lucide-react-native/icons/file-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getAppointments, rateVisit, type Appointment } from '@garage/core/booking/contracts';
import { useApiMutation } from '../../../platform/queries';
import { Button } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/layout';
import { ErrorNotice } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { space, TOUCH_TARGET, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useGarage } from '../../garage/GarageProvider';
import { tabHref } from '../../garage/kinds';
import { BOOKING_TEXTS } from '../texts';

export function AfterVisit({ appointment: { id, stars, vehicleId } }: { appointment: Appointment }): ReactNode {
  const { t } = useLingui();
  const { star, outline } = useColors();
  const { sync } = useGarage();
  const rating = useApiMutation(rateVisit, { refreshes: [getAppointments] });
  const shown = (rating.isPending ? rating.variables.body.stars : stars) ?? 0;
  const label = stars ? t`Your rating` : t`Rate this visit`;
  return (
    <>
      <Stack gap="none">
        <Text variant="label" aria-hidden>
          {label}
        </Text>
        <Row role="radiogroup" aria-label={label} gap="none" style={styles.stars}>
          {[1, 2, 3, 4, 5].map((count) => (
            <Touchable
              key={count}
              role="radio"
              aria-checked={count === stars}
              aria-label={plural(count, { one: '# star', other: '# stars' })}
              onPress={() => rating.mutate({ params: { appointmentId: id }, body: { stars: count } })}
              style={styles.star}
            >
              <Star size={28} color={count <= shown ? star : outline} fill={count <= shown ? star : 'none'} />
            </Touchable>
          ))}
        </Row>
      </Stack>
      <ErrorNotice error={rating.error} texts={BOOKING_TEXTS} />
      {vehicleId ? (
        <Button
          compact
          variant="secondary"
          icon={FileCheck}
          label={t`See the service record`}
          href={tabHref(vehicleId, 'serviceRecords')}
          onPress={sync.syncSoon}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  stars: { marginLeft: -space.sm },
  star: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
