import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { format, joined } from '../../../ui/format';
import { figures } from '../figures';
import { CATEGORY_LABELS } from '../labels';
import { RecordList, type TabProps } from '../records/RecordList';
import { SpendingSummary } from './SpendingSummary';

export function CostsTab({ records }: TabProps): ReactNode {
  const { t } = useLingui();
  return (
    <RecordList
      records={records}
      table="costs"
      items={figures.ledger(records)}
      idOf={({ refId }) => refId}
      summary={<SpendingSummary records={records} />}
      columns={[
        { label: t`Date` },
        { label: t`Category` },
        { label: t`Title`, weight: 4 },
        { label: t`Amount`, numeric: true, weight: 1.2 },
      ]}
      describe={({ table, date, category, title, minor, currency }) => {
        const [day, kind, amount] = [format.day(date), t(CATEGORY_LABELS[category]), format.money(minor, currency)];
        return {
          table,
          title: title || kind,
          subtitle: joined(day, title && kind),
          value: amount,
          cells: [day, kind, title, amount],
        };
      }}
    />
  );
}
