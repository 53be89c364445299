import { useLingui } from '@lingui/react/macro';
import { useMemo, type ReactNode } from 'react';
import { per100Km, type FuelEntry } from '@garage/core/garage/consumption';
import { Badge } from '../../../ui/Badge';
import { format, joined } from '../../../ui/format';
import { figures } from '../figures';
import { fuelUnitsOf } from '../fuelUnits';
import { FUEL_LABELS } from '../labels';
import { costText, readingText } from '../records/cells';
import { RecordList, type TabProps } from '../records/RecordList';
import type { RecordLine } from '../records/RecordRow';
import { FuelSummary } from './FuelSummary';

export function FuelTab({ records }: TabProps): ReactNode {
  const { t } = useLingui();
  const { vehicle } = records;
  const history = figures.fuel(records);
  const entries = useMemo(() => [...history.entries].reverse(), [history]);

  function badgeOf({ log, stretch, flag }: FuelEntry): ReactNode {
    if (flag === 'duplicate') return <Badge tone="warning" label={t`Duplicate`} />;
    if (flag === 'out_of_order') return <Badge tone="warning" label={t`Reading out of order`} />;
    if (stretch?.isGap) return <Badge tone="warning" label={t`Gap in the records`} />;
    if (log.missedPrevious) return <Badge label={t`After a missed fill-up`} />;
    return log.fullTank ? null : <Badge label={t`Partial`} />;
  }

  function describe(entry: FuelEntry): RecordLine {
    const { log, stretch } = entry;
    const units = fuelUnitsOf(vehicle, log.fuel);
    const shown = units.shown(log.quantity);
    const quantity = joined(
      `${format.number(shown, 0, 3)}\u00a0${units.quantityUnit}`,
      history.summaries.length > 1 && t(FUEL_LABELS[log.fuel]),
    );
    const unitPrice = log.costMinor === null ? '' : format.money(log.costMinor / shown, log.currency);
    const consumption =
      stretch && !stretch.isGap
        ? `${format.number(units.consumption(per100Km(stretch)), 1)} ${units.consumptionUnit}`
        : '';
    const [day, reading, cost, badge] = [
      format.day(log.date),
      readingText(log.odometerKm, vehicle),
      costText(log),
      badgeOf(entry),
    ];
    return {
      title: day,
      subtitle: joined(reading, quantity),
      value: cost,
      detail: consumption,
      badge,
      cells: [day, log.notes, reading, quantity, unitPrice, cost, consumption || badge],
    };
  }

  return (
    <RecordList
      records={records}
      table="fuelLogs"
      items={entries}
      idOf={({ log }) => log.id}
      describe={describe}
      summary={<FuelSummary vehicle={vehicle} history={history} />}
      columns={[
        { label: t`Date`, weight: 1.1 },
        { label: t`Notes` },
        { label: t`Odometer`, numeric: true },
        { label: t`Quantity`, numeric: true, weight: 1.3 },
        { label: t`Unit price`, numeric: true },
        { label: t`Total price`, numeric: true, weight: 1.2 },
        { label: t`Consumption`, numeric: true, weight: 1.5 },
      ]}
    />
  );
}
