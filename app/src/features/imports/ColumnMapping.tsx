import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import type { ColumnRole } from '@garage/core/imports/options';
import type { Preview, TablePreview } from '@garage/core/imports/preview';
import { Button } from '../../ui/Button';
import { useInputStyles } from '../../ui/form/FieldFrame';
import { Select } from '../../ui/form/SelectField';
import { Card, Columns, Section, Stack } from '../../ui/layout';
import { optionsOf } from '../../ui/options';
import { Text } from '../../ui/Text';
import type { Review } from './useReview';

const ROLE_LABELS: Record<ColumnRole | 'none', MessageDescriptor> = {
  none: msg`Not imported`,
  date: msg`Date`,
  odometer: msg`Odometer`,
  quantity: msg`Quantity`,
  total: msg`Total paid`,
  unitPrice: msg`Unit price`,
  currency: msg`Currency`,
  quantityUnit: msg`Unit of the quantity`,
  fuel: msg`Kind of fuel`,
  full: msg`Full tank`,
  partial: msg`Partial fill-up`,
  missed: msg`Missed fill-up`,
  title: msg`Description`,
  category: msg`Category`,
  place: msg`Station or workshop`,
  notes: msg`Notes`,
  vehicle: msg`Vehicle`,
};

export function ColumnMapping({
  review,
  preview: { tables, questions },
}: {
  review: Review;
  preview: Preview;
}): ReactNode {
  const { t } = useLingui();
  const [wasOpened, setWasOpened] = useState(false);
  const isOpen =
    wasOpened || review.options.columns !== undefined || questions.some(({ option }) => option === 'columns');
  const names = tables
    .flatMap(({ columns }) => columns.filter(({ role, header, example }) => !role && header && example))
    .map(({ header }) => header);
  const unread = [...new Set(names)].join(', ');

  return (
    <Section title={t`Columns`}>
      {isOpen ? (
        tables.map((table, index) => <TableColumns key={index} review={review} table={table} tableIndex={index} />)
      ) : (
        <Card>
          <Text variant="caption" color="muted">
            {unread ? t`These columns are not imported: ${unread}` : t`Every column that is filled in is imported.`}
          </Text>
          <Button variant="secondary" compact label={t`Change the columns`} onPress={() => setWasOpened(true)} />
        </Card>
      )}
    </Section>
  );
}

function TableColumns({
  review,
  table,
  tableIndex,
}: {
  review: Review;
  table: TablePreview;
  tableIndex: number;
}): ReactNode {
  const { t } = useLingui();
  const { box } = useInputStyles();

  function correct(column: number, chosen: ColumnRole | 'none'): void {
    const others = (review.options.columns ?? []).filter(
      (choice) => choice.table !== tableIndex || choice.column !== column,
    );
    review.answer({ columns: [...others, { table: tableIndex, column, role: chosen === 'none' ? null : chosen }] });
  }

  return (
    <Card>
      {table.title ? <Text variant="strong">{table.title}</Text> : null}
      {table.columns.map(({ header, example, role }, column) => {
        const position = column + 1;
        const name = header || t`Column ${position}`;
        return example ? (
          <Columns key={column}>
            <Stack gap="none">
              <Text variant="label" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {example}
              </Text>
            </Stack>
            <Select
              label={name}
              options={optionsOf(ROLE_LABELS)}
              value={role ?? 'none'}
              onChange={(chosen) => correct(column, chosen)}
              style={box}
            />
          </Columns>
        ) : null;
      })}
    </Card>
  );
}
