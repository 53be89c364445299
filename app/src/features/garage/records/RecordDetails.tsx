import type { ReactNode } from 'react';
import { Dialog } from '../../../ui/Dialog';
import { Card, Stack } from '../../../ui/layout';
import type { Column } from '../../../ui/Table';
import { Text } from '../../../ui/Text';

interface Props {
  title: string;
  columns: Column[];
  cells: ReactNode[];
  onClose: () => void;
}

/** A whole record, for a viewer who has no form to open. */
export const RecordDetails = ({ title, columns, cells, onClose }: Props): ReactNode => (
  <Dialog title={title} onClose={onClose}>
    <Card>
      {columns.map(({ label }, index) => {
        const cell = cells[index];
        return cell ? (
          <Stack key={label} gap="none">
            <Text variant="caption" color="muted">
              {label}
            </Text>
            {typeof cell === 'string' ? <Text selectable>{cell}</Text> : cell}
          </Stack>
        ) : null;
      })}
    </Card>
  </Dialog>
);
