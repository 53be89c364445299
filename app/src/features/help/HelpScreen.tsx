import { useLingui } from '@lingui/react/macro';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { getHelpSettings, listHelpRequests } from '@garage/core/help/contracts';
import { isUnderWay } from '@garage/core/help/rules';
import { useApiQuery } from '../../platform/queries';
import { Button } from '../../ui/Button';
import { Card, Columns, RowGroup, Section, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';
import { HelpSettingsCard } from './HelpSettingsCard';
import { EmergencyButtons } from './OtherWays';
import { PointsRow } from './PointsRow';
import { RequestList } from './RequestList';

export function HelpScreen(): ReactNode {
  const { t } = useLingui();
  const settings = useApiQuery(getHelpSettings, {});
  const requests = useApiQuery(listHelpRequests, {}, { refetchInterval: 10_000 });
  const { mine = [], nearby = [] } = requests.data ?? {};

  return (
    <Screen title={t`Help on the road`} back="/community" width="wide">
      <Columns stackOnPhone>
        <Stack gap="lg">
          <RequestList title={t`Under way`} requests={mine.filter(isUnderWay)} />
          <RequestList title={t`Needs help nearby`} requests={nearby} />
          <Card>
            <Stack gap="xs">
              <Text variant="title">{t`Stuck on the road?`}</Text>
              <Text color="muted">{t`Ask the drivers around you for a jump start, a tow, or a hand with a tyre.`}</Text>
            </Stack>
            <Button icon={HandHelping} label={t`Request help`} href="/help/request" />
            <EmergencyButtons />
          </Card>
          <RowGroup>
            <PointsRow />
          </RowGroup>
        </Stack>
        <Stack gap="lg">
          <Loaded query={settings}>{(current) => <HelpSettingsCard settings={current} />}</Loaded>
          {settings.data?.isReachable && nearby.length === 0 && (
            <Loaded query={requests}>
              {() => (
                <Section title={t`Needs help nearby`}>
                  <RowGroup>
                    <ListRow
                      icon={ShieldCheck}
                      tone="success"
                      title={t`All quiet`}
                      subtitle={t`You will be told when a driver in reach asks for help.`}
                    />
                  </RowGroup>
                </Section>
              )}
            </Loaded>
          )}
          <RequestList title={t`Earlier`} requests={mine.filter((request) => !isUnderWay(request))} />
        </Stack>
      </Columns>
    </Screen>
  );
}
