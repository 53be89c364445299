import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { inChunksOf } from '@garage/core/api/chunks';
import { CHILD_TABLES, type VehicleRecords } from '@garage/core/garage/tables';
import { format } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Card, Divider, Row, Section } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { KINDS } from '../garage/kinds';

export function WhatGoes({ records }: { records: VehicleRecords }): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`What goes with the vehicle`}>
      <Card>
        {inChunksOf(2, CHILD_TABLES).map((pair) => (
          <Row key={pair[0]} gap="xl">
            {pair.map((table) => (
              <Row key={table} gap="sm" grow role="group" aria-label={t(KINDS[table].tab)}>
                <Icon icon={KINDS[table].icon} color="accent" size={18} />
                <Text variant="caption" numberOfLines={1} grow>
                  {t(KINDS[table].tab)}
                </Text>
                <Text variant="strong" tabular>
                  {format.number(records[table].length)}
                </Text>
              </Row>
            ))}
          </Row>
        ))}
        <Divider />
        <Text variant="caption" color="muted">
          {t`Records go with their notes and prices. Your AI results and past appointments stay yours. Open bookings are cancelled, and the public link stops working.`}
        </Text>
      </Card>
    </Section>
  );
}
