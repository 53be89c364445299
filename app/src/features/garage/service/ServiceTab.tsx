import { useLingui } from '@lingui/react/macro';
import { useMemo, type ReactNode } from 'react';
import { Badge } from '../../../ui/Badge';
import { format, joined } from '../../../ui/format';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { costText, newestFirst, readingText } from '../records/cells';
import { byId, RecordList, type TabProps } from '../records/RecordList';

export function ServiceTab({ records }: TabProps): ReactNode {
  const { t } = useLingui();
  return (
    <RecordList
      records={records}
      table="serviceRecords"
      items={useMemo(() => newestFirst(records.serviceRecords), [records.serviceRecords])}
      idOf={byId}
      columns={[
        { label: t`Date` },
        { label: t`Work done`, weight: 2 },
        { label: t`Workshop`, weight: 1.8 },
        { label: t`Notes`, weight: 1.6 },
        { label: t`Odometer`, numeric: true },
        { label: t`Cost`, numeric: true },
      ]}
      describe={(service) => {
        const { title, workshop, notes, origin, editedAt } = service;
        const [day, reading, cost] = [
          format.day(service.date),
          readingText(service.odometerKm, records.vehicle),
          costText(service),
        ];
        const badge = origin === 'workshop' && !editedAt && <Badge tone="success" label={t`Confirmed by workshop`} />;
        const confirmedWorkshop = badge && (
          <Stack gap="xs">
            <Text>{workshop}</Text>
            {badge}
          </Stack>
        );
        return {
          title,
          subtitle: joined(day, reading, workshop),
          value: cost,
          badge,
          cells: [day, title, confirmedWorkshop || workshop, notes, reading, cost],
        };
      }}
    />
  );
}
