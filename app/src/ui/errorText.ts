import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { ApiError, type errors } from '@garage/core/api/errors';
import type { uploadErrors } from '@garage/core/api/uploads';
import type { garageErrors } from '@garage/core/garage/contracts';

/** A sentence for each code of a `defineErrors` table. */
export type ErrorTexts<Errors = Record<string, unknown>> = Record<keyof Errors, MessageDescriptor>;

const COMMON: ErrorTexts<typeof errors & typeof uploadErrors & typeof garageErrors & { offline: never }> = {
  offline: msg`The server cannot be reached. Check your connection and try again.`,
  invalid: msg`The server could not accept this. Check what you typed.`,
  unauthorized: msg`Your session has ended. Sign in again to continue.`,
  not_found: msg`This no longer exists, or you do not have access to it.`,
  too_large: msg`This is too large to send. Choose something smaller.`,
  rate_limited: msg`Too many attempts. Wait a while and try again.`,
  server_error: msg`Something went wrong. Try again.`,
  unavailable: msg`The service is unavailable. Try again shortly.`,
  unsupported_file: msg`This file is not a JPEG, PNG, WebP or PDF. Choose another.`,
  heic_photo: msg`HEIC photos cannot be read. Save the photo as JPEG and add it again.`,
  broken_photo: msg`This photo is damaged or too large to read. Choose another.`,
  storage_full: msg`Your storage is full. Delete some documents first.`,
  garage_full: msg`Your garage is full. Export and delete old vehicles or records first.`,
};

export const textOfCode = (code: string, texts: ErrorTexts = {}): string =>
  i18n._(texts[code] ?? (COMMON as ErrorTexts)[code] ?? COMMON.server_error);

/** What happened and what to do next, in the user's language. */
export const errorText = (error: unknown, texts?: ErrorTexts): string =>
  textOfCode(error instanceof ApiError ? error.code : '', texts);
