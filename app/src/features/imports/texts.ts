import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { ApiError } from '@garage/core/api/errors';
import type { importErrors } from '@garage/core/imports/contracts';
import { IMPORT_LIMITS } from '@garage/core/imports/options';
import type { FormatName } from '@garage/core/imports/preview';
import { errorText, type ErrorTexts } from '../../ui/errorText';

const { tableMb, archiveMb, unpackedMb, rows, columns, tables, vehicles } = IMPORT_LIMITS;

const IMPORT_ERRORS: ErrorTexts<typeof importErrors> = {
  empty_file: msg`This file has no rows to import. Export it again, or choose another.`,
  not_a_table: msg`This file is not a table of dated records. Choose a CSV file, an Excel workbook (xlsx) or an archive from this app.`,
  not_utf8: msg`This file is not text in the UTF-8 encoding. Open it in a spreadsheet and save it as “CSV UTF-8” or as xlsx.`,
  unclosed_quote: msg`A quotation mark in this file is never closed, so its rows cannot be told apart. Remove it and try again.`,
  broken_archive: msg`This file is damaged, or has a password. Save it again, or choose another.`,
  file_too_large: msg`This file is too large. The limit is ${tableMb} MB, or ${archiveMb} MB for an archive from this app.`,
  unpacked_too_large: msg`The tables in this file take more than ${unpackedMb} MB once unpacked. Split it, or save it as CSV.`,
  too_many_rows: msg`This file has more than ${rows} rows. Split it and import each part.`,
  too_many_columns: msg`This file has more than ${columns} columns. Remove those that you do not need.`,
  too_many_tables: msg`This file has more than ${tables} tables. Split it and import each part.`,
  too_many_vehicles: msg`This file names more than ${vehicles} vehicles. Split it and import each part.`,
  questions_open: msg`Nothing was imported. Answer the questions first.`,
  garage_busy: msg`Nothing was imported, because your garage kept changing meanwhile. Try again.`,
};

/** What went wrong, and where in the file if the server said. */
export function importErrorText(error: unknown): string {
  const { line, file } = error instanceof ApiError ? error.details : {};
  const where =
    typeof line === 'number' ? t`See line ${line}.` : typeof file === 'string' ? t`See ${file} in the archive.` : '';
  return `${errorText(error, IMPORT_ERRORS)} ${where}`.trim();
}

export const FORMAT_LABELS: Record<FormatName, MessageDescriptor> = {
  garage: msg`Garage Roadside export`,
  fuelio: msg`Fuelio export`,
  drivvo: msg`Drivvo export`,
  fuelly: msg`Fuelly export`,
  spritmonitor: msg`Spritmonitor export`,
  roadtrip: msg`Road Trip export`,
  lubelogger: msg`LubeLogger export`,
  spreadsheet: msg`Spreadsheet`,
};
