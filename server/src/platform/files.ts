import { randomUUID } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FastifyReply } from 'fastify';
import { errors } from '@garage/core/api/errors';
import type { Instant } from '@garage/core/measures/time';
import type { Clock } from '../ports/clock.ts';
import type { Database } from './database.ts';
import type { Upload } from './uploads.ts';

declare module './database.ts' {
  interface Tables {
    storedFiles: { id: string; ownerId: string; contentType: Upload['contentType']; bytes: number; createdAt: Instant };
  }
}

const SIZES = ['full', 'thumbnail'] as const;
type Size = (typeof SIZES)[number];

/** Photos and documents on the file volume. Features decide who may read one, and refer to it by a foreign key. */
export class FileStore {
  readonly #directory: string;
  readonly #clock: Clock;

  constructor(directory: string, clock: Clock) {
    this.#directory = directory;
    this.#clock = clock;
  }

  pathOf(id: string, size: Size = 'full'): string {
    return join(this.#directory, id.slice(0, 2), `${id}.${size}`);
  }

  /** The bytes reach the disk before the row exists, so a row never names a missing file. */
  async save(db: Database, ownerId: string, upload: Upload): Promise<string> {
    const id = randomUUID();
    await mkdir(dirname(this.pathOf(id)), { recursive: true });
    for (const size of SIZES) {
      if (upload[size]) await writeFile(this.pathOf(id, size), upload[size], { flush: true, mode: 0o600 });
    }
    const { contentType, full } = upload;
    await db
      .insertInto('storedFiles')
      .values({ id, ownerId, contentType, bytes: full.length, createdAt: this.#clock.now().toISOString() })
      .execute();
    return id;
  }

  async send(db: Database, reply: FastifyReply, id: string, size: Size): Promise<void> {
    const file = await db.selectFrom('storedFiles').select('contentType').where('id', '=', id).executeTakeFirst();
    if (!file || (size === 'thumbnail' && file.contentType !== 'image/jpeg')) throw errors.not_found();
    const handle = await open(this.pathOf(id, size));
    await reply.type(file.contentType).send(handle.createReadStream());
  }

  /** Not for use inside a transaction: the disk does not roll back. */
  async remove(db: Database, ids: string[]): Promise<void> {
    await db
      .deleteFrom('storedFiles')
      .where((eb) => eb('id', '=', eb.fn.any(eb.val(ids))))
      .execute();
    for (const id of ids) for (const size of SIZES) await rm(this.pathOf(id, size), { force: true });
  }
}
