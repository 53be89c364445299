import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { defineErrors } from '../api/errors.ts';
import { id, instant } from '../api/fields.ts';
import { IMPORT_LIMITS as LIMITS } from './options.ts';
import { formatName, preview } from './preview.ts';

export const importErrors = defineErrors({
  empty_file: [422, 'The file has no rows to import.'],
  not_a_table: [415, 'The file is not a table of dated records. Use a CSV file, an xlsx workbook or our own archive.'],
  not_utf8: [415, 'The file is not text in the UTF-8 encoding. Save it as "CSV UTF-8" or as xlsx.'],
  unclosed_quote: [422, 'A quotation mark in the file is never closed, so its rows cannot be told apart.'],
  broken_archive: [422, 'The workbook or archive is damaged, or has a password.'],
  file_too_large: [
    413,
    `The file is too large: the limit is ${LIMITS.tableMb} MB, or ${LIMITS.archiveMb} MB for an archive.`,
  ],
  unpacked_too_large: [413, `The file is too large once unpacked: its tables may take ${LIMITS.unpackedMb} MB.`],
  too_many_rows: [413, `The file has more than ${LIMITS.rows} rows. Split it.`],
  too_many_columns: [413, `The file has more than ${LIMITS.columns} columns.`],
  too_many_tables: [413, `The file has more than ${LIMITS.tables} tables. Split it.`],
  too_many_vehicles: [413, `The file names more than ${LIMITS.vehicles} vehicles. Split it.`],
  questions_open: [422, "Answer the preview's questions first."],
  garage_busy: [409, 'The garage kept changing during the import, and nothing was imported. Try again.'],
});

const pastImport = z.object({ id, fileName: z.string(), format: formatName, records: z.number(), importedAt: instant });
export type PastImport = z.infer<typeof pastImport>;

export const previewImport = endpoint({
  method: 'POST',
  path: '/imports/preview',
  summary: 'See what a file would add (multipart `file`, and optional `options` as JSON)',
  response: preview,
});

export const runImport = endpoint({
  method: 'PUT',
  path: '/imports/:importId',
  summary: "Import a file, all or nothing (multipart `file`, and `options` that answer the preview's questions)",
  params: z.object({ importId: id }),
  response: pastImport,
});

export const listImports = endpoint({
  method: 'GET',
  path: '/imports',
  summary: 'List your latest imports that can be undone',
  response: z.array(pastImport),
});

export const undoImport = endpoint({
  method: 'DELETE',
  path: '/imports/:importId',
  summary: 'Remove what an import added',
  params: z.object({ importId: id }),
});
