import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { defineErrors } from '../api/errors.ts';
import { id } from '../api/fields.ts';
import { rowSchema, TABLES, type AnyRow, type Table } from './tables.ts';

export const PUSH_BATCH_SIZE = 500;
export const MAX_PUSH_BYTES = 16 * 1024 * 1024;
export const PULL_PAGE_SIZE = 2000;

/** A garage that has reached any of these takes nothing more. Devices, exports and dossiers hold it in memory. */
export const GARAGE_LIMITS = { vehicles: 500, records: 100_000, notesBytes: 30_000_000 };

export const garageErrors = defineErrors({
  garage_full: [409, 'Your garage is full. Export and delete old vehicles or records first.'],
});

const table = z.enum(TABLES);
const counter = z.coerce.number<number>().int().min(0);
const recordRef = z.object({ table, id });

// Fields are checked record by record, so that one bad record never blocks its batch.
const change = recordRef.extend({
  action: z.enum(['create', 'update', 'delete']),
  fields: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])).default({}),
});
export type Change = z.infer<typeof change>;

const refusal = recordRef.extend({
  reason: z.enum(['invalid', 'parent_gone', 'gone', 'garage_full']),
  /** The field at fault, when the reason is `invalid`. */
  field: z.string().optional(),
});
export type Refusal = z.infer<typeof refusal>;

const pushReply = z.object({ counter: z.number(), refusals: z.array(refusal) });
export type PushReply = z.infer<typeof pushReply>;

type RowsByTable = Partial<Record<Table, AnyRow[]>>;
const rowsByTable = z.object(
  Object.fromEntries(TABLES.map((name) => [name, z.array(rowSchema(name)).optional()])),
) as z.ZodType<RowsByTable>;

const pullPage = z.object({
  /** The last page's head is the device's new cursor. */
  head: z.number(),
  rows: rowsByTable,
  tombstones: z.array(recordRef),
  /** Passed as `page`, fetches the following page. */
  next: z.string().nullable(),
});
export type PullPage = z.infer<typeof pullPage>;

export const syncErrors = defineErrors({
  server_restored: [409, 'The server was restored from a backup that is older than this device has seen.'],
});

export const pullChanges = endpoint({
  method: 'GET',
  path: '/sync',
  summary: 'Fetch what changed in your garage after a cursor',
  query: z.object({
    cursor: counter.default(0),
    /** The highest counter that the device has seen in any reply. */
    seen: counter.default(0),
    page: z.string().max(100).optional(),
  }),
  response: pullPage,
});

export const pushChanges = endpoint({
  method: 'POST',
  path: '/sync',
  summary: 'Apply a batch of changes to your garage, once',
  body: z.object({ batchId: id, seen: counter.default(0), changes: z.array(change).max(PUSH_BATCH_SIZE) }),
  response: pushReply,
});

export const uploadFile = endpoint({
  method: 'PUT',
  path: '/vehicles/:vehicleId/files/:fileId',
  summary: 'Store the photo or PDF in the body (application/octet-stream) with a vehicle',
  params: z.object({ vehicleId: id, fileId: id }),
});

export const downloadFile = endpoint({
  method: 'GET',
  path: '/files/:fileId',
  summary: "Download a vehicle's photo or document",
  params: z.object({ fileId: id }),
  query: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
});
