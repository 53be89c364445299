import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, use, type ComponentType, type ReactNode } from 'react';
import { CHILD_TABLES, vehicleName, type ChildTable, type VehicleRecords } from '@garage/core/garage/tables';
import { Button } from '../../../ui/Button';
import { format, joined } from '../../../ui/format';
import { Menu, type MenuItem } from '../../../ui/Menu';
import { Screen } from '../../../ui/Screen';
import { TabStrip } from '../../../ui/TabStrip';
import { useIsDesktop } from '../../../ui/theme';
import { CostsTab } from '../costs/CostsTab';
import { DocumentsTab } from '../documents/DocumentsTab';
import { figures } from '../figures';
import { FuelTab } from '../fuel/FuelTab';
import { formHref, KINDS, tableOfSlug } from '../kinds';
import { ModsTab } from '../mods/ModsTab';
import { PartsTab } from '../parts/PartsTab';
import { ReadOnly } from '../readOnly';
import type { TabProps } from '../records/RecordList';
import { RemindersTab } from '../reminders/RemindersTab';
import { ResaleTab } from '../resale/ResaleTab';
import { ServiceTab } from '../service/ServiceTab';

const TABS: Record<ChildTable, ComponentType<TabProps>> = {
  fuelLogs: FuelTab,
  serviceRecords: ServiceTab,
  parts: PartsTab,
  costs: CostsTab,
  reminders: RemindersTab,
  documents: DocumentsTab,
  modifications: ModsTab,
  resaleEntries: ResaleTab,
};

/** A vehicle's eight tabs. It takes plain records, so it serves a shared garage too. */
export function VehicleScreen({ records, menu }: { records: VehicleRecords; menu: MenuItem[] }): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  const table = tableOfSlug(useLocalSearchParams<{ tab?: string }>().tab) ?? 'fuelLogs';
  const Tab = TABS[table];
  const { vehicle } = records;
  const odometer = figures.odometer(records);
  const add = !use(ReadOnly) && (
    <Button compact={isDesktop} icon={Plus} label={t(KINDS[table].add)} href={formHref(vehicle.id, table)} />
  );

  return (
    <Screen
      title={vehicleName(vehicle)}
      subtitle={joined(odometer !== null && format.odometer(odometer, vehicle.distanceUnit), vehicle.plate)}
      back="/"
      width="wide"
      scroll={false}
      actions={
        <>
          {isDesktop && add}
          <Menu label={t`Vehicle actions`} items={menu} />
        </>
      }
      footer={!isDesktop && add}
    >
      <KindTabs table={table} />
      <Tab records={records} />
    </Screen>
  );
}

const KindTabs = memo(function KindTabs({ table }: { table: ChildTable }): ReactNode {
  const { t } = useLingui();
  return (
    <TabStrip
      tabs={CHILD_TABLES.map((value) => ({ value, label: t(KINDS[value].tab) }))}
      value={table}
      onChange={(chosen) => router.setParams({ tab: KINDS[chosen].slug })}
    />
  );
});
