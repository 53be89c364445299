import type { HelpSettings } from '@garage/core/help/contracts';
import { areaAround, DEFAULT_RADIUS_KM, POSITION_KEPT_MS } from '@garage/core/help/rules';
import type { Position } from '@garage/core/measures/geo';
import { instantAfter, type Instant } from '@garage/core/measures/time';
import type { Database } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';

const NOWHERE = { lat: null, lng: null, locatedAt: null };

/** A position taken before this is no longer used. */
export const oldestPositionAt = (now: Date | Instant): Instant => instantAfter(now, -POSITION_KEPT_MS);

/** A user at one moment, as help knows them. Without an `area`, no request reaches them. */
export interface Driver {
  userId: string;
  optedIn: boolean;
  radiusKm: number;
  area: Position | null;
  now: Instant;
}

export async function driverOf({ clock }: Platform, db: Database, userId: string): Promise<Driver> {
  const now = clock.now().toISOString();
  const stored = await db
    .selectFrom('helpers')
    .select(['optedIn', 'radiusKm', 'lat', 'lng', 'locatedAt'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  const { lat, lng, locatedAt, ...choices } = stored ?? { optedIn: false, radiusKm: DEFAULT_RADIUS_KM, ...NOWHERE };
  const isKnown = lat !== null && lng !== null && locatedAt !== null && locatedAt > oldestPositionAt(now);
  return { userId, ...choices, area: isKnown ? { lat, lng } : null, now };
}

export async function settingsOf(platform: Platform, userId: string): Promise<HelpSettings> {
  const { optedIn, radiusKm, area } = await driverOf(platform, platform.db, userId);
  return { optedIn, radiusKm, isReachable: area !== null };
}

export async function setRadius({ db }: Platform, userId: string, radiusKm: number): Promise<void> {
  await db
    .insertInto('helpers')
    .values({ userId, optedIn: false, radiusKm })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ radiusKm }))
    .execute();
}

export async function optIn({ db, clock }: Platform, userId: string, position: Position): Promise<void> {
  const joined = { optedIn: true, ...areaAround(position), locatedAt: clock.now().toISOString() };
  await db
    .insertInto('helpers')
    .values({ userId, radiusKm: DEFAULT_RADIUS_KM, ...joined })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(joined))
    .execute();
}

export async function optOut({ db }: Platform, userId: string): Promise<void> {
  await db
    .updateTable('helpers')
    .set({ optedIn: false, ...NOWHERE })
    .where('userId', '=', userId)
    .execute();
}

/** Another device may still report a position after the user has opted out. It is dropped. */
export async function move({ db, clock }: Platform, userId: string, position: Position): Promise<void> {
  await db
    .updateTable('helpers')
    .set({ ...areaAround(position), locatedAt: clock.now().toISOString() })
    .where('userId', '=', userId)
    .where('optedIn', '=', true)
    .execute();
}

export async function forgetOldPositions({ db, clock }: Platform): Promise<void> {
  await db.updateTable('helpers').set(NOWHERE).where('locatedAt', '<=', oldestPositionAt(clock.now())).execute();
}
