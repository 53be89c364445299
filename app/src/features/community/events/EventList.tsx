import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { EVENT_LIMITS, listEvents, type Gathering } from '@garage/core/community/events/contracts';
import { distanceBetween, type Position } from '@garage/core/measures/geo';
import { requestLocation, useLocation, useLocationPermission } from '../../../platform/location/useLocation';
import { useApiQuery } from '../../../platform/queries';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { format, joined } from '../../../ui/format';
import { Row, Section } from '../../../ui/layout';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { EmptyState, Loaded } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { DateTile } from './DateTile';

export function EventList(): ReactNode {
  const { t } = useLingui();
  const permission = useLocationPermission();
  const { fix } = useLocation({ stepM: 1000, enabled: permission === 'granted' });
  const events = useApiQuery(listEvents, { query: { lat: fix?.lat, lng: fix?.lng } }, { keepPrevious: true });
  const add = { label: t`Add event`, icon: Plus, href: '/pins/new?kind=event' };
  const km = EVENT_LIMITS.nearbyKm;

  return (
    <Loaded query={events}>
      {(gatherings) => (
        <List
          header={
            <>
              {permission === 'undetermined' && (
                <Notice
                  text={t`Use your location to see what is near you.`}
                  action={{ label: t`Allow`, onPress: requestLocation }}
                />
              )}
              {gatherings.length > 0 && (
                <Section title={t`Coming up`} action={<Button compact variant="secondary" {...add} />}>
                  <Text variant="caption" color="muted">
                    {fix ? t`Yours, and others within ${km} km` : t`Everywhere`}
                  </Text>
                </Section>
              )}
            </>
          }
          items={gatherings}
          keyOf={({ id }) => id}
          renderItem={(gathering) => <EventRow gathering={gathering} here={fix} />}
          empty={
            <EmptyState
              icon={CalendarHeart}
              title={t`Nothing planned yet`}
              text={t`Put a meetup, a drive or a track day on the map, and see who is coming.`}
              action={add}
            />
          }
        />
      )}
    </Loaded>
  );
}

function EventRow({ gathering, here }: { gathering: Gathering; here: Position | null }): ReactNode {
  const { t } = useLingui();
  const { id, title, startsAt, going, isGoing } = gathering;
  return (
    <ListRow
      leading={<DateTile instant={startsAt} />}
      title={title}
      subtitle={joined(format.dayAndTime(startsAt), here && format.metres(distanceBetween(here, gathering)))}
      href={`/events/${id}`}
    >
      {going > 0 && (
        <Row gap="sm" wrap>
          <Text variant="caption" color="muted">
            {plural(going, { one: '# going', other: '# going' })}
          </Text>
          {isGoing && <Badge tone="success" label={t`You are going`} />}
        </Row>
      )}
    </ListRow>
  );
}
