import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unescape } from 'node:querystring';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '@garage/core/api/errors';
import { TEXT_LIMITS } from '@garage/core/api/fields';
import { importErrors } from '@garage/core/imports/contracts';
import { IMPORT_LIMITS, importOptions, megabytes, type ImportOptions } from '@garage/core/imports/options';
import { HOUR_MS } from '@garage/core/measures/time';
import { spend, type Cap } from '../../platform/caps.ts';
import type { Platform } from '../../platform/platform.ts';

export interface UploadedFile {
  path: string;
  fileName: string;
  options: ImportOptions;
}

// Each answer to a question sends the file again.
const UPLOADS: Cap = { name: 'import-uploads', limit: 1000, windowMs: HOUR_MS };
const LIMITS = { files: 1, fields: 5, fieldSize: 200_000, fileSize: megabytes(IMPORT_LIMITS.archiveMb) };

const invalid = (message: string): ApiError => new ApiError(400, 'invalid', message);
const malformed = (): ApiError => invalid('Send multipart form data with one `file`, and any `options` as JSON.');

/** Keeps the request's file on disk until disposed of, since an archive can be larger than the server's memory. */
export async function receiveUpload(
  platform: Platform,
  userId: string,
  request: FastifyRequest,
): Promise<UploadedFile & AsyncDisposable> {
  await spend(platform, UPLOADS, userId);
  const path = join(tmpdir(), `garage-import-${randomUUID()}`);
  const discard = (): Promise<void> => rm(path, { force: true });
  try {
    return { ...(await readParts(request, path)), [Symbol.asyncDispose]: discard };
  } catch (error) {
    await discard();
    const isDiskFailure = error instanceof Error && 'syscall' in error;
    throw error instanceof ApiError || isDiskFailure ? error : malformed();
  }
}

// Phones send a file's name percent-encoded.
const storableName = (sent: string): string =>
  unescape(sent).replaceAll('\0', '').slice(0, TEXT_LIMITS.title).toWellFormed();

async function readParts(request: FastifyRequest, path: string): Promise<UploadedFile> {
  let fileName: string | undefined;
  let sent: unknown = {};
  for await (const part of request.parts({ limits: LIMITS })) {
    if (part.type === 'file') {
      await pipeline(part.file, createWriteStream(path, { mode: 0o600 }));
      if (part.file.truncated) throw importErrors.file_too_large();
      fileName = storableName(part.filename || '');
    } else if (part.fieldname === 'options' && part.value) {
      sent = typeof part.value === 'string' ? JSON.parse(part.value) : part.value;
    }
  }
  if (fileName === undefined) throw malformed();
  const options = importOptions.safeParse(sent);
  if (!options.success) throw invalid(`options: ${z.prettifyError(options.error).slice(0, 500)}`);
  return { path, fileName, options: options.data };
}
