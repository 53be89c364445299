import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { getSlots } from '@garage/core/booking/contracts';
import type { Day } from '@garage/core/measures/days';
import { MINUTE_MS, type Instant } from '@garage/core/measures/time';
import { useApiQuery } from '../../../platform/queries';
import { FieldFrame } from '../../../ui/form/FieldFrame';
import type { FieldBinding } from '../../../ui/form/useForm';
import { Notice } from '../../../ui/Notice';
import { Loaded } from '../../../ui/states';
import { localDayAndTime } from '../../providers/localFormat';
import { DayStrip } from '../DayStrip';
import { BOOKING_TEXTS } from '../texts';
import { TimeGrid } from './TimeGrid';

type Props = FieldBinding<Instant> & { providerId: string; serviceId: string };

export function SlotField({ providerId, serviceId, value, onChange, error }: Props): ReactNode {
  const { t } = useLingui();
  const [wanted, setWanted] = useState<Day>();
  const query = useApiQuery(
    getSlots,
    { params: { providerId }, query: { serviceId, day: wanted } },
    { keepPrevious: true, refetchInterval: MINUTE_MS },
  );
  const when = value && localDayAndTime(value);

  function chooseDay(day: Day): void {
    setWanted(day);
    onChange('');
  }

  return (
    <Loaded query={query} texts={BOOKING_TEXTS}>
      {({ freeDays, day, starts, earliestCancellable }) =>
        day === null ? (
          <Notice tone="warning" text={t`No time is free for this service in the coming month. Call the provider.`} />
        ) : (
          <>
            <FieldFrame label={t`Day`}>
              <DayStrip days={freeDays} value={freeDays.find((free) => free === wanted) ?? day} onChange={chooseDay} />
            </FieldFrame>
            <FieldFrame label={t`Time`} hint={when ? t`${when}, Georgian time` : t`Georgian time`} error={error}>
              <TimeGrid starts={starts} value={value} onChange={onChange} disabled={query.isPlaceholderData} />
            </FieldFrame>
            {value !== '' && value < earliestCancellable && (
              <Notice tone="warning" text={t`This is less than 2 hours away, so it cannot be cancelled.`} />
            )}
          </>
        )
      }
    </Loaded>
  );
}
