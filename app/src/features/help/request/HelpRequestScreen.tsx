import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getHelpRequest, type HelpRequest } from '@garage/core/help/contracts';
import type { Instant } from '@garage/core/measures/time';
import { useApiQuery } from '../../../platform/queries';
import { Columns, Stack } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Loaded } from '../../../ui/states';
import { Ended } from './Ended';
import { Offer } from './Offer';
import { RequestDetails } from './RequestDetails';
import { Together } from './Together';
import { Waiting } from './Waiting';

export function HelpRequestScreen(): ReactNode {
  const { t } = useLingui();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const query = useApiQuery(getHelpRequest, { params: { requestId } }, { refetchInterval: 3000 });
  // Every attempt moves this on, so time also passes on screen without a connection.
  const now = new Date(Math.max(query.dataUpdatedAt, query.errorUpdatedAt)).toISOString();

  return (
    <Screen title={t`Help request`} back="/help" width="wide">
      <Loaded query={query}>
        {(request) => (
          <Columns stackOnPhone>
            <Stack gap="lg">
              <Stage request={request} now={now} />
            </Stack>
            <RequestDetails request={request} />
          </Columns>
        )}
      </Loaded>
    </Screen>
  );
}

function Stage({ request, now }: { request: HelpRequest; now: Instant }): ReactNode {
  const { role, status, partner } = request;
  if (role === 'neighbour' || role === 'former_helper') return <Offer request={request} />;
  if (status === 'open') return <Waiting request={request} now={now} />;
  if (status === 'accepted' && partner) return <Together request={request} partner={partner} />;
  return <Ended request={request} now={now} />;
}
