import { tableSchema, type ColumnSchema, type TableSchema } from '@nozbe/watermelondb';
import { z } from 'zod';

function columnOf(name: string, field: z.core.$ZodType): ColumnSchema {
  if (field instanceof z.ZodNullable) return { ...columnOf(name, field.unwrap()), isOptional: true };
  return { name, type: field instanceof z.ZodNumber ? 'number' : field instanceof z.ZodBoolean ? 'boolean' : 'string' };
}

/** A device table with a column for each field of a flat zod object. Every table has `id` anyway. */
export const tableOf = (name: string, { shape }: z.ZodObject<z.ZodRawShape>): TableSchema =>
  tableSchema({
    name,
    columns: Object.entries(shape).flatMap(([column, field]) => (column === 'id' ? [] : columnOf(column, field))),
  });
