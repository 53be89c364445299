import { useLingui } from '@lingui/react/macro';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { getPoints } from '@garage/core/help/contracts';
import { POINTS_FOR_HELP } from '@garage/core/help/rules';
import { useApiQuery } from '../../platform/queries';
import { format } from '../../ui/format';
import { Card, Columns } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Stat } from '../../ui/Stat';
import { EmptyState, Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';
import { PROBLEMS } from './problems';

export function PointsScreen(): ReactNode {
  const { t } = useLingui();
  const query = useApiQuery(getPoints, {});
  const points = POINTS_FOR_HELP;
  return (
    <Screen title={t`Points`} back="/profile" scroll={false}>
      <Loaded query={query}>
        {({ balance, timesHelped, history }) => (
          <List
            header={
              <Card>
                <Columns>
                  <Stat large label={t`Balance`} value={format.number(balance)} />
                  <Stat large label={t`Times you helped`} value={format.number(timesHelped)} />
                </Columns>
              </Card>
            }
            items={history}
            keyOf={({ id }) => id}
            renderItem={({ reason, amount, createdAt }) => (
              <ListRow
                icon={PROBLEMS[reason].icon}
                title={t(PROBLEMS[reason].label)}
                subtitle={format.dayAt(createdAt)}
                value={<Text variant="figure" color="success">{`+${format.number(amount)}`}</Text>}
              />
            )}
            empty={
              <EmptyState
                icon={Award}
                title={t`No points yet`}
                text={t`You earn ${points} points each time you get a stranded driver going again.`}
                action={{ label: t`Help drivers near me`, href: '/help' }}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
