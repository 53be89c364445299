import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { AgendaEntry } from '@garage/core/booking/contracts';
import { addDays, type Day } from '@garage/core/measures/days';
import { localDayOf } from '@garage/core/measures/localTime';
import { IconButton } from '../../../ui/Button';
import { Card, Columns, Row, Section } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { providerName } from '../../providers/kinds';
import { dayText } from '../../providers/localFormat';
import { ProviderInAddress } from '../../providers/ProviderInAddress';
import { DayStrip } from '../DayStrip';
import { AgendaCard } from './AgendaCard';
import { useAgenda, type Agenda } from './useAgenda';

const showDay = (day: Day): void => router.setParams({ day });

export function AgendaScreen(): ReactNode {
  const { t } = useLingui();
  const query = useAgenda();
  return (
    <ProviderInAddress title={t`Agenda`} mustBeMine>
      {(listing) => (
        <Screen title={t`Agenda`} subtitle={providerName(listing)} back="/business" width="wide">
          <Loaded query={query}>
            {(agenda) => (
              <Columns stackOnPhone>
                <Section title={t`Booking requests`}>
                  <Visits
                    visits={agenda.requests}
                    empty={t`No request is waiting. You get a notification for each new one.`}
                  />
                </Section>
                <DayOfAgenda agenda={agenda} />
              </Columns>
            )}
          </Loaded>
        </Screen>
      )}
    </ProviderInAddress>
  );
}

function DayOfAgenda({ agenda: { day, visits, busyDays } }: { agenda: Agenda }): ReactNode {
  const { t } = useLingui();
  const comingWeek = Array.from({ length: 7 }, (_, index) => addDays(localDayOf(new Date()), index));
  const days = [...new Set([day, ...comingWeek, ...busyDays.map((busy) => busy.day)])].sort();

  function visitsOn(other: Day): string | undefined {
    const count = busyDays.find((busy) => busy.day === other)?.count;
    return count ? plural(count, { one: '# visit', other: '# visits' }) : undefined;
  }

  return (
    <Section
      title={dayText(day, 'EEEE, d MMMM')}
      action={
        <Row gap="none" style={LEVEL_WITH_TITLE}>
          <IconButton icon={ChevronLeft} label={t`Previous day`} onPress={() => showDay(addDays(day, -1))} />
          <IconButton icon={ChevronRight} label={t`Next day`} onPress={() => showDay(addDays(day, 1))} />
        </Row>
      }
    >
      <DayStrip days={days} value={day} onChange={showDay} noteOn={visitsOn} />
      <Visits visits={visits} empty={t`Nothing is confirmed for this day.`} />
    </Section>
  );
}

const LEVEL_WITH_TITLE = { marginVertical: -8 };

const Visits = ({ visits, empty }: { visits: AgendaEntry[]; empty: string }): ReactNode =>
  visits.length > 0 ? (
    visits.map((visit) => <AgendaCard key={visit.id} visit={visit} />)
  ) : (
    <Card>
      <Text color="muted">{empty}</Text>
    </Card>
  );
