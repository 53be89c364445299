import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import yazl from 'yazl';
import type { ApiClient } from '@garage/core/api/client';
import { previewImport, runImport } from '@garage/core/imports/contracts';
import type { ImportOptions } from '@garage/core/imports/options';

type Content = string | Uint8Array;

function formOf(content: Content, options?: ImportOptions) {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), 'log.csv');
  if (options) form.append('options', JSON.stringify(options));
  return form;
}

export const previewOf = (user: ApiClient, content: Content, options?: ImportOptions) =>
  user.call(previewImport, {}, { upload: formOf(content, options) });

export const importOf = (user: ApiClient, content: Content, options?: ImportOptions, importId: string = randomUUID()) =>
  user.call(runImport, { params: { importId } }, { upload: formOf(content, options) });

/** Answers whatever a plain metric fuel log leaves open. */
export const USUAL_ANSWERS: ImportOptions = {
  distance: 'km',
  volume: 'l',
  fuel: 'petrol',
  currency: 'GEL',
  vehicles: [{ key: '', make: 'Honda', model: 'Fit', year: 2012 }],
};

export function zipOf(files: Record<string, Content>) {
  const zip = new yazl.ZipFile();
  for (const [name, content] of Object.entries(files)) zip.addBuffer(Buffer.from(content), name);
  zip.end();
  return buffer(zip.outputStream);
}
