import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { memo, use, useCallback, useState, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import type { ChildTable } from '@garage/core/garage/tables';
import { IconButton } from '../../../ui/Button';
import { Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { SwipeToDelete } from '../../../ui/SwipeToDelete';
import { TableRow, type Column } from '../../../ui/Table';
import { Text } from '../../../ui/Text';
import { useIsDesktop } from '../../../ui/theme';
import type { Action } from '../../../ui/Touchable';
import { useGarage } from '../GarageProvider';
import { formHref } from '../kinds';
import { ReadOnly } from '../readOnly';
import { deleteWithUndo } from './deleteWithUndo';
import { RecordDetails } from './RecordDetails';

/** How one record reads in a list. */
export interface RecordLine {
  /** When the record is not of the tab's own kind, as in the cost ledger. */
  table?: ChildTable;
  title: string;
  subtitle?: string;
  value?: string;
  /** Under the value. */
  detail?: string;
  badge?: ReactNode;
  leading?: ReactNode;
  /** One for each of the tab's columns. */
  cells: ReactNode[];
  /** The owner's buttons besides Delete. */
  controls?: ReactNode;
  /** The line only refers to its record, so it offers no Delete. */
  isMention?: boolean;
  /** In place of opening the form. */
  onPress?: () => void;
}

interface Props extends RecordLine {
  id: string;
  vehicleId: string;
  table: ChildTable;
  columns: Column[];
  controlsWidth: number;
}

/** Redrawn only when its own words change, so that saving one record does not redraw the list. */
export const RecordRow = memo(Line, isEqual);

function Line({ id, vehicleId, table, columns, controlsWidth, onPress, ...line }: Props): ReactNode {
  const { t } = useLingui();
  const garage = useGarage();
  const isDesktop = useIsDesktop();
  const isReadOnly = use(ReadOnly);
  const [showsDetails, setShowsDetails] = useState(false);
  const remove = useCallback(() => void deleteWithUndo(garage, table, id), [garage, table, id]);

  const { title, cells } = line;
  const action: Action = onPress
    ? { onPress }
    : isReadOnly
      ? { onPress: () => setShowsDetails(true) }
      : { href: formHref(vehicleId, table, id) };
  const canChange = !isReadOnly && !line.isMention;
  const controls = canChange && (
    <>
      {line.controls}
      <IconButton icon={Trash} color="muted" label={t`Delete ${title}`} onPress={remove} />
    </>
  );
  const row = isDesktop ? (
    <TableRow columns={columns} controlsWidth={controlsWidth} cells={cells} controls={controls} {...action} />
  ) : (
    <ListRow
      title={title}
      subtitle={line.subtitle}
      leading={line.leading}
      value={<Figures {...line} />}
      controls={controls}
      {...action}
    >
      {line.badge}
    </ListRow>
  );

  if (canChange) return <SwipeToDelete onDelete={remove}>{row}</SwipeToDelete>;
  return (
    <>
      {row}
      {showsDetails && (
        <RecordDetails title={title} columns={columns} cells={cells} onClose={() => setShowsDetails(false)} />
      )}
    </>
  );
}

const Figures = ({ value, detail }: Pick<RecordLine, 'value' | 'detail'>): ReactNode => (
  <Stack gap="none" align="flex-end">
    {value ? (
      <Text variant="strong" tabular>
        {value}
      </Text>
    ) : null}
    {detail ? (
      <Text variant="caption" color="muted" tabular>
        {detail}
      </Text>
    ) : null}
  </Stack>
);
