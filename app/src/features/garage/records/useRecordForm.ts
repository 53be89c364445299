import type { z } from 'zod';
import { recordSchemas } from '@garage/core/garage/records';
import type { ChildTable, Fields, VehicleRecords } from '@garage/core/garage/tables';
import { saveRecords, type Edit } from '../../../store/garage/edits';
import { asTyped } from '../../../ui/form/FieldReader';
import { useForm, type Form, type FormOptions } from '../../../ui/form/useForm';
import { figures } from '../figures';
import { useGarage } from '../GarageProvider';

export interface RecordFormProps<T extends ChildTable> {
  table: T;
  id: string;
  records: VehicleRecords;
  /** The record being edited, or whatever a new one starts with. */
  draft: Partial<Fields<T>>;
  isNew: boolean;
  onSaved?: () => Promise<void>;
}

interface Options<T extends ChildTable, Values> extends Omit<FormOptions<Values, Fields<T>>, 'schema' | 'onSubmit'> {
  /** All that saving stores, when that is more than the record itself. */
  editsOf?: (edit: Edit<T>, values: Values) => Edit[];
}

/** A form that saves one of a vehicle's records to the device. */
export function useRecordForm<T extends ChildTable, Values extends object>(
  { table, id, records, isNew, onSaved }: RecordFormProps<T>,
  { read, editsOf, ...options }: Options<T, Values>,
): Form<Values> {
  const garage = useGarage();
  return useForm({
    ...options,
    schema: recordSchemas[table] as unknown as z.ZodType<Fields<T>>,
    read: (values, fields) => ({ ...values, ...read?.(values, fields), vehicleId: records.vehicle.id }),
    async onSubmit(fields, changed, values) {
      const edit = { table, id, fields, changed: isNew ? undefined : changed };
      await saveRecords(garage, ...(editsOf?.(edit, values) ?? [edit]));
      await onSaved?.();
    },
  });
}

/** What the price fields start with: the record's own, or else the currency that was last used. */
export function initialPrice(
  { costMinor, currency }: { costMinor?: number | null; currency?: string },
  records: VehicleRecords,
): { costMinor: string; currency: string } {
  const code = currency ?? figures.lastCurrency(records);
  return { costMinor: asTyped.minor(costMinor, code), currency: code };
}
