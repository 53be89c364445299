import type { SelectQueryBuilder } from 'kysely';
import { errors } from '@garage/core/api/errors';
import { DAY_MS } from '@garage/core/measures/time';
import { pinErrors, PINS_A_DAY, type NewPin, type Pin } from '@garage/core/pins/contracts';
import { lifetimeOf, scheduleFault } from '@garage/core/pins/lifetime';
import { spend, type Cap } from '../../platform/caps.ts';
import type { Database, Tables, Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { personIn } from '../people/persons.ts';

export interface PinHooks {
  /** Runs in the removing transaction, while the pin and whatever hangs on it still exist. */
  beforeRemoval: (platform: Platform, trx: Transaction, pinId: string) => Promise<void>;
}

const NEW_PINS: Cap = { name: 'new-pins', limit: PINS_A_DAY, windowMs: DAY_MS };

/** The pins that have not expired, to be narrowed further. */
export const livePins = (db: Database, now: Date): SelectQueryBuilder<Tables, 'pins', Pin> =>
  db
    .selectFrom('pins')
    .select(['pins.id', 'pins.kind', 'pins.title', 'pins.note', 'pins.lat', 'pins.lng'])
    .select(['pins.startsAt', 'pins.expiresAt', 'pins.createdAt', personIn('pins.authorId').as('author')])
    .where('pins.expiresAt', '>', now.toISOString());

export const livePin = (db: Database, now: Date, pinId: string): Promise<Pin> =>
  livePins(db, now)
    .where('pins.id', '=', pinId)
    .executeTakeFirstOrThrow(() => errors.not_found());

export function addPin({ db, clock }: Platform, authorId: string, draft: NewPin): Promise<Pin> {
  const { id, kind, title, note, lat, lng } = draft;
  const now = clock.now();
  const fault = scheduleFault(draft, now);
  if (fault) throw pinErrors[fault]();

  return db.transaction().execute(async (trx) => {
    const created = await trx
      .insertInto('pins')
      .values({ id, kind, title, note, lat, lng, authorId, createdAt: now.toISOString(), ...lifetimeOf(draft, now) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) await spend({ db: trx, clock }, NEW_PINS, authorId);
    const pin = await livePin(trx, now, id);
    if (pin.author.id !== authorId) throw errors.not_found();
    return pin;
  });
}

/** Removes any pin, as an operator may; given `authorId`, only that user's. Says whether there was one. */
export function removePin(
  platform: Platform,
  pinId: string,
  { beforeRemoval, authorId }: PinHooks & { authorId?: string },
): Promise<boolean> {
  return platform.db.transaction().execute(async (trx) => {
    const pin = await trx.selectFrom('pins').select('authorId').where('id', '=', pinId).forUpdate().executeTakeFirst();
    if (!pin || (authorId && pin.authorId !== authorId)) return false;
    await beforeRemoval(platform, trx, pinId);
    await trx.deleteFrom('pins').where('id', '=', pinId).execute();
    return true;
  });
}
