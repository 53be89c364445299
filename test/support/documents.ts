import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@garage/core/api/client';
import { uploadFile } from '@garage/core/garage/contracts';
import { newRecord, pushAll } from '../../dev/records.ts';
import { pdf } from './files.ts';

/** Stores a PDF with its record. */
export async function addDocument(owner: ApiClient, vehicleId: string, upload = pdf()) {
  const fileId = randomUUID();
  const record = newRecord('documents', { vehicleId, fileId, fileKind: 'pdf' });
  await owner.call(uploadFile, { params: { vehicleId, fileId } }, { upload });
  await pushAll(owner, [record]);
  return { id: record.id, fileId };
}
