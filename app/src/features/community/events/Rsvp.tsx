import { useLingui } from '@lingui/react/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { getEvent, setRsvp, type Gathering } from '@garage/core/community/events/contracts';
import { useApiMutation } from '../../../platform/queries';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { ErrorNotice } from '../../../ui/states';
import { offerNotifications } from '../../notifications/device';

export function Rsvp({ gathering: { id, isGoing } }: { gathering: Gathering }): ReactNode {
  const { t } = useLingui();
  const rsvp = useApiMutation(setRsvp, { refreshes: [getEvent] });
  const answer = (): void => {
    rsvp.mutate({ params: { pinId: id }, body: { isGoing: !isGoing } });
    if (!isGoing) void offerNotifications();
  };
  return (
    <>
      {isGoing && (
        <Notice
          tone="success"
          icon={CalendarCheck}
          title={t`You are going`}
          text={t`Guests are told an hour before the start, and if it is cancelled.`}
        />
      )}
      <ErrorNotice error={rsvp.error} />
      <Button
        variant={isGoing ? 'plain' : 'primary'}
        label={isGoing ? t`I cannot go` : t`I am going`}
        busy={rsvp.isPending}
        onPress={answer}
      />
    </>
  );
}
