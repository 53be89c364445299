import { useLingui } from '@lingui/react/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { getAppointments, type Appointment } from '@garage/core/booking/contracts';
import { useApiQuery } from '../../../platform/queries';
import { Button } from '../../../ui/Button';
import { Columns, Section, Stack } from '../../../ui/layout';
import { useAddressTab } from '../../../ui/navigation';
import { Screen } from '../../../ui/Screen';
import { EmptyState, Loaded } from '../../../ui/states';
import { TabStrip } from '../../../ui/TabStrip';
import { useIsDesktop } from '../../../ui/theme';
import { AppointmentCard } from './AppointmentCard';

type Tab = 'upcoming' | 'past';

export function AppointmentsScreen(): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  const [tab, setTab] = useAddressTab<Tab>(['upcoming', 'past']);
  const query = useApiQuery(getAppointments, {}, { refetchInterval: 15_000 });
  const tabs = [
    { value: 'upcoming' as const, label: t`Upcoming` },
    { value: 'past' as const, label: t`Past` },
  ];
  const find = <Button compact={isDesktop} label={t`Find a workshop`} icon={Search} href="/providers?kind=workshop" />;

  return (
    <Screen
      title={t`Appointments`}
      back="/profile"
      width="wide"
      actions={isDesktop && find}
      footer={!isDesktop && find}
    >
      {!isDesktop && <TabStrip flush tabs={tabs} value={tab} onChange={setTab} />}
      <Loaded query={query}>
        {(lists) =>
          isDesktop ? (
            <Columns stackOnPhone>
              {tabs.map(({ value, label }) => (
                <Section key={value} title={label}>
                  <Cards tab={value} appointments={lists[value]} />
                </Section>
              ))}
            </Columns>
          ) : (
            <Cards tab={tab} appointments={lists[tab]} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Cards({ tab, appointments }: { tab: Tab; appointments: Appointment[] }): ReactNode {
  const { t } = useLingui();
  if (appointments.length === 0) {
    return (
      <EmptyState
        icon={CalendarCheck}
        title={tab === 'upcoming' ? t`No upcoming visits` : t`No past visits`}
        text={
          tab === 'upcoming'
            ? t`Find a workshop nearby and book a time that suits you.`
            : t`A completed visit goes into your car's history by itself.`
        }
      />
    );
  }
  return (
    <Stack>
      {appointments.map((appointment) => (
        <AppointmentCard key={appointment.id} appointment={appointment} isUpcoming={tab === 'upcoming'} />
      ))}
    </Stack>
  );
}
