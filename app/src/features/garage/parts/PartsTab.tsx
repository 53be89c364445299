import { useLingui } from '@lingui/react/macro';
import { useMemo, type ReactNode } from 'react';
import { compareDays } from '@garage/core/measures/days';
import { format, joined } from '../../../ui/format';
import { costText } from '../records/cells';
import { byId, RecordList, type TabProps } from '../records/RecordList';

export function PartsTab({ records }: TabProps): ReactNode {
  const { t } = useLingui();
  // Parts that are still to be fitted come first.
  const parts = useMemo(
    () => [...records.parts].sort((a, b) => compareDays(b.installedOn ?? '9999', a.installedOn ?? '9999')),
    [records.parts],
  );
  return (
    <RecordList
      records={records}
      table="parts"
      items={parts}
      idOf={byId}
      columns={[
        { label: t`Name`, weight: 2 },
        { label: t`Part number`, weight: 1.3 },
        { label: t`Installed on`, weight: 1.5 },
        { label: t`Notes`, weight: 2 },
        { label: t`Cost`, numeric: true },
      ]}
      describe={(part) => {
        const state = joined(
          part.installedOn ? format.day(part.installedOn) : t`Not installed`,
          part.source === 'ai' && t`Suggested by AI`,
        );
        return {
          title: part.name,
          subtitle: joined(state, part.partNumber),
          value: costText(part),
          cells: [part.name, part.partNumber, state, part.notes, costText(part)],
        };
      }}
    />
  );
}
