import { useLingui } from '@lingui/react/macro';
import { use, type ReactNode } from 'react';
import type { ChildTable, VehicleRecords } from '@garage/core/garage/tables';
import { List } from '../../../ui/List';
import { EmptyState } from '../../../ui/states';
import { TableHead, type Column } from '../../../ui/Table';
import { TOUCH_TARGET, useIsDesktop } from '../../../ui/theme';
import { formHref, KINDS } from '../kinds';
import { ReadOnly } from '../readOnly';
import { RecordRow, type RecordLine } from './RecordRow';

export interface TabProps {
  records: VehicleRecords;
}

interface Props<Item> extends TabProps {
  table: ChildTable;
  items: Item[];
  idOf: (item: Item) => string;
  /** The desktop's table. A phone shows each line's title, subtitle and value instead. */
  columns: Column[];
  describe: (item: Item) => RecordLine;
  /** How many buttons a row may have besides Delete. */
  controlCount?: number;
  /** Figures and charts above the list. */
  summary?: ReactNode;
}

/** The list that all eight tabs share. */
export function RecordList<Item>({
  records,
  table,
  items,
  idOf,
  columns,
  describe,
  controlCount = 0,
  summary,
}: Props<Item>): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  const isReadOnly = use(ReadOnly);
  const { icon, emptyTitle, emptyText } = KINDS[table];
  const vehicleId = records.vehicle.id;
  const controlsWidth = isReadOnly ? 0 : (controlCount + 1) * TOUCH_TARGET;
  const head = isDesktop && <TableHead columns={columns} controlsWidth={controlsWidth} />;

  return (
    <List
      items={items}
      keyOf={idOf}
      renderItem={(item) => (
        <RecordRow
          id={idOf(item)}
          vehicleId={vehicleId}
          table={table}
          columns={columns}
          controlsWidth={controlsWidth}
          {...describe(item)}
        />
      )}
      header={
        items.length > 0 &&
        (summary ?? head) && (
          <>
            {summary}
            {head}
          </>
        )
      }
      empty={
        <EmptyState
          icon={icon}
          title={t(emptyTitle)}
          text={isReadOnly ? t`The owner has not added any.` : t(emptyText)}
          action={
            isReadOnly
              ? undefined
              : { label: t`Add the first one`, variant: 'secondary', href: formHref(vehicleId, table) }
          }
        />
      }
    />
  );
}

export const byId = ({ id }: { id: string }): string => id;
