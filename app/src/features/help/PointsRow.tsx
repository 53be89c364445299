import { useLingui } from '@lingui/react/macro';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { getPoints } from '@garage/core/help/contracts';
import { useApiQuery } from '../../platform/queries';
import { format } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function PointsRow(): ReactNode {
  const { t } = useLingui();
  const { data } = useApiQuery(getPoints, {});
  return (
    <ListRow
      icon={Award}
      title={t`Points`}
      subtitle={t`For helping other drivers`}
      value={data && <Text variant="figure">{format.number(data.balance)}</Text>}
      href="/profile/points"
    />
  );
}
