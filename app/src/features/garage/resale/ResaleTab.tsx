import { useLingui } from '@lingui/react/macro';
import FileClock from 'lucide-react-native/icons/file-clock';
import { use, type ReactNode } from 'react';
import { format, joined } from '../../../ui/format';
import { RowGroup } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { CONDITION_LABELS } from '../labels';
import { ReadOnly } from '../readOnly';
import { newestFirst } from '../records/cells';
import { byId, RecordList, type TabProps } from '../records/RecordList';

export function ResaleTab({ records }: TabProps): ReactNode {
  const { t } = useLingui();
  const toDossier = (
    <RowGroup>
      <ListRow
        icon={FileClock}
        title={t`History dossier`}
        subtitle={t`Show buyers a history that they can trust, and print a for-sale sheet`}
        href={`/vehicles/${records.vehicle.id}/dossier`}
      />
    </RowGroup>
  );
  return (
    <RecordList
      records={records}
      table="resaleEntries"
      items={newestFirst(records.resaleEntries)}
      idOf={byId}
      summary={use(ReadOnly) ? undefined : toDossier}
      columns={[
        { label: t`Date` },
        { label: t`Condition` },
        { label: t`Notes`, weight: 4 },
        { label: t`Asking price`, numeric: true, weight: 1.2 },
      ]}
      describe={({ date, askingPriceMinor, currency, condition, notes }) => {
        const price = askingPriceMinor === null ? t`No price set` : format.money(askingPriceMinor, currency);
        const state = t(CONDITION_LABELS[condition]);
        return {
          title: price,
          subtitle: joined(format.day(date), state, notes),
          cells: [format.day(date), state, notes, price],
        };
      }}
    />
  );
}
