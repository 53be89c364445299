import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { format } from '../../../ui/format';
import { costText, newestFirst } from '../records/cells';
import { byId, RecordList, type TabProps } from '../records/RecordList';

export function ModsTab({ records }: TabProps): ReactNode {
  const { t } = useLingui();
  return (
    <RecordList
      records={records}
      table="modifications"
      items={newestFirst(records.modifications)}
      idOf={byId}
      columns={[
        { label: t`Date` },
        { label: t`Title`, weight: 2.5 },
        { label: t`Notes`, weight: 3 },
        { label: t`Cost`, numeric: true },
      ]}
      describe={(mod) => ({
        title: mod.title,
        subtitle: format.day(mod.date),
        value: costText(mod),
        cells: [format.day(mod.date), mod.title, mod.notes, costText(mod)],
      })}
    />
  );
}
