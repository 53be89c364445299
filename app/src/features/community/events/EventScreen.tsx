import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { getEvent } from '@garage/core/community/events/contracts';
import { SpotMap } from '../../../platform/map/SpotMap';
import { useApiQuery } from '../../../platform/queries';
import { useProfile } from '../../../platform/session';
import { Button } from '../../../ui/Button';
import { format } from '../../../ui/format';
import { Card, Columns, Row, RowGroup, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { Avatar } from '../../account/Avatar';
import { DirectionsButton } from '../../providers/contactButtons';
import { CancelEventButton } from './CancelEventButton';
import { DateTile } from './DateTile';
import { Guests } from './Guests';
import { Rsvp } from './Rsvp';

const LIST = '/community?tab=events';
const TEXTS = { not_found: msg`This event is over, or was cancelled.` };

export function EventScreen(): ReactNode {
  const { t } = useLingui();
  const profile = useProfile();
  const { pinId } = useLocalSearchParams<{ pinId: string }>();
  const query = useApiQuery(getEvent, { params: { pinId } });

  return (
    <Screen title={query.data?.kind === 'meetup' ? t`Meetup` : t`Event`} back={LIST} width="wide">
      <Loaded query={query} texts={TEXTS}>
        {({ guests, ...event }) => (
          <Columns stackOnPhone>
            <Stack gap="lg">
              <Card>
                <Row>
                  <DateTile instant={event.startsAt} />
                  <Stack gap="none" grow>
                    <Text variant="figure" role="heading" aria-level={2}>
                      {event.title}
                    </Text>
                    <Text color="muted">{format.span(event.startsAt, event.expiresAt)}</Text>
                  </Stack>
                </Row>
                {event.note ? <Text selectable>{event.note}</Text> : null}
                <Rsvp gathering={event} />
              </Card>
              <Card>
                <SpotMap at={event} icon={CalendarHeart} label={t`Where it takes place`} />
                <DirectionsButton to={event} name={event.title} />
              </Card>
            </Stack>
            <Stack gap="lg">
              <RowGroup>
                <ListRow
                  leading={<Avatar person={event.author} />}
                  title={`@${event.author.username}`}
                  subtitle={t`Host`}
                  href={`/people/${event.author.username}`}
                />
              </RowGroup>
              <Guests guests={guests} going={event.going} />
              {event.author.id === profile.id ? (
                <CancelEventButton pinId={pinId} back={LIST} />
              ) : (
                <Button variant="plain" icon={Flag} label={t`Report`} href={`/report?kind=pin&id=${pinId}`} />
              )}
            </Stack>
          </Columns>
        )}
      </Loaded>
    </Screen>
  );
}
