import { randomUUID } from 'node:crypto';
import { glob, mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FastifyReply } from 'fastify';
import { sql, type Generated } from 'kysely';
import { errors } from '@garage/core/api/errors';
import { uploadErrors } from '@garage/core/api/uploads';
import type { Instant } from '@garage/core/measures/time';
import type { Clock } from '../ports/clock.ts';
import type { Database } from './database.ts';
import type { Upload } from './uploads.ts';

declare module './database.ts' {
  interface Tables {
    storedFiles: {
      id: string;
      ownerId: string;
      contentType: Upload['contentType'];
      bytes: number;
      isReleased: Generated<boolean>;
      createdAt: Instant;
    };
  }
}

export const DEFAULT_STORAGE_QUOTA_MB = 2048;

const SIZES = ['full', 'thumbnail'] as const;
type Size = (typeof SIZES)[number];

const ID_IN_NAME = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(?=\.full$)/;

/** Photos and documents on the file volume. Features decide who may read one, and refer to it by a foreign key. */
export class FileStore {
  readonly #directory: string;
  readonly #clock: Clock;
  readonly #quotaBytes: number;

  constructor(directory: string, clock: Clock, quotaMb = DEFAULT_STORAGE_QUOTA_MB) {
    this.#directory = directory;
    this.#clock = clock;
    this.#quotaBytes = quotaMb * 1024 * 1024;
  }

  pathOf(id: string, size: Size = 'full'): string {
    return join(this.#directory, id.slice(0, 2), `${id}.${size}`);
  }

  /** Throws `storage_full` past the quota. The bytes reach the disk first, so a row never names a missing file. */
  async save(db: Database, ownerId: string, upload: Upload): Promise<string> {
    if (!db.isTransaction) return db.transaction().execute((trx) => this.save(trx, ownerId, upload));
    const { contentType, full } = upload;
    await this.#reserve(db, ownerId, full.length);

    const id = randomUUID();
    await mkdir(dirname(this.pathOf(id)), { recursive: true });
    for (const size of SIZES) {
      if (upload[size]) await writeFile(this.pathOf(id, size), upload[size], { flush: true, mode: 0o600 });
    }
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
    await this.erase(ids);
  }

  /** Removes the bytes of files whose rows are gone. The full size goes last, since a sweep finds a file by it. */
  async erase(ids: string[]): Promise<void> {
    for (const id of ids) for (const size of SIZES.toReversed()) await rm(this.pathOf(id, size), { force: true });
  }

  /** One folder at a time. Whatever else lies on the volume is left out. */
  async *idsOnDisk(): AsyncGenerator<string[]> {
    for await (const folder of glob('[0-9a-f][0-9a-f]/', { cwd: this.#directory })) {
      const names = await readdir(join(this.#directory, folder));
      yield names.flatMap((name) => ID_IN_NAME.exec(name)?.[0] ?? []);
    }
  }

  isWrittenSince(id: string, instant: Instant): Promise<boolean> {
    return stat(this.pathOf(id)).then(
      ({ mtime }) => mtime.toISOString() >= instant,
      () => false,
    );
  }

  // One owner's uploads take turns until the commit, so that parallel ones cannot pass the quota together.
  async #reserve(trx: Database, ownerId: string, bytes: number): Promise<void> {
    await sql`select pg_advisory_xact_lock(hashtext('storage'), hashtext(${ownerId}))`.execute(trx);
    const { used } = await trx
      .selectFrom('storedFiles')
      .select(sql<number>`coalesce(sum(bytes), 0)`.as('used'))
      .where('ownerId', '=', ownerId)
      .where('isReleased', '=', false)
      .executeTakeFirstOrThrow();
    if (used + bytes > this.#quotaBytes) throw uploadErrors.storage_full();
  }
}
