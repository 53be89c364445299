import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';
import type { ChildTable, VehicleRecords } from '@garage/core/garage/tables';
import { newId } from '../../../platform/ids';
import { CostForm } from '../costs/CostForm';
import { DocumentForm } from '../documents/DocumentForm';
import { FuelForm } from '../fuel/FuelForm';
import { tabHref, tableOfSlug } from '../kinds';
import { ModForm } from '../mods/ModForm';
import { PartForm } from '../parts/PartForm';
import { ReminderForm } from '../reminders/ReminderForm';
import { ResaleForm } from '../resale/ResaleForm';
import { ServiceForm } from '../service/ServiceForm';
import { useRefusedRecord } from '../sync/useRefusedRecord';
import { OwnVehicle } from '../vehicles/OwnVehicle';
import type { RecordFormProps } from './useRecordForm';

const FORMS: { [T in ChildTable]: ComponentType<RecordFormProps<T>> } = {
  fuelLogs: FuelForm,
  serviceRecords: ServiceForm,
  parts: PartForm,
  costs: CostForm,
  reminders: ReminderForm,
  documents: DocumentForm,
  modifications: ModForm,
  resaleEntries: ResaleForm,
};

export function RecordFormScreen(): ReactNode {
  const { kind, recordId } = useLocalSearchParams<{ kind: string; recordId: string }>();
  const table = tableOfSlug(kind);
  if (!table) return <Redirect href="/" />;
  return (
    <OwnVehicle outlivesRemoval>
      {(records) => <OpenedForm table={table} recordId={recordId} records={records} />}
    </OwnVehicle>
  );
}

function OpenedForm({
  table,
  recordId,
  records,
}: {
  table: ChildTable;
  recordId: string;
  records: VehicleRecords;
}): ReactNode {
  const { refused, settle } = useRefusedRecord();
  const [stored] = useState(() => records[table].find(({ id }) => id === recordId));
  const [id] = useState(() => (stored ?? refused)?.id ?? newId());
  if (!stored && recordId !== 'new') return <Redirect href={tabHref(records.vehicle.id, table)} />;

  const Form = FORMS[table] as ComponentType<RecordFormProps<ChildTable>>;
  return (
    <Form
      table={table}
      id={id}
      records={records}
      draft={stored ?? (refused as object | undefined) ?? {}}
      isNew={!stored}
      onSaved={settle}
    />
  );
}
