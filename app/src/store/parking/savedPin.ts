import { create } from 'zustand';
import type { ParkingPin } from '@garage/core/parking/pin';
import { LocalDatabase } from '../localDatabase';
import { openSql } from '../openSql';
import { parkingDatabase, type ParkingRows } from './schema';

type Database = LocalDatabase<ParkingRows>;

export interface SavedPin {
  status: 'opening' | 'open' | 'refused';
  pin: ParkingPin | null;
}

/** What is on the disk, from the first `openParking` on. */
export const useSavedPin = create<SavedPin>(() => ({ status: 'opening', pin: null }));

let opening: Promise<Database> | undefined;

export const openParking = (): Promise<Database> => (opening ??= open());

async function open(): Promise<Database> {
  try {
    const db = await LocalDatabase.open<ParkingRows>(await openSql(parkingDatabase.name), parkingDatabase);
    useSavedPin.setState({ status: 'open', pin: await pinIn(db) });
    db.observe('pins', ([stored]) => useSavedPin.setState({ pin: stored ?? null }));
    return db;
  } catch (error) {
    useSavedPin.setState({ status: 'refused' });
    throw error;
  }
}

const pinIn = async (db: Database): Promise<ParkingPin | null> => (await db.all('pins'))[0] ?? null;

export const readPin = async (): Promise<ParkingPin | null> => pinIn(await openParking());

/** Stores what `change` makes of the saved pin, and answers the one that was there before. */
export async function changePin(change: (saved: ParkingPin | null) => ParkingPin | null): Promise<ParkingPin | null> {
  const db = await openParking();
  return db.write(async (batch) => {
    const before = await pinIn(db);
    const after = change(before);
    if (before && before.id !== after?.id) batch.remove('pins', before.id);
    if (after && after !== before) batch.put('pins', after);
    return before;
  });
}

/** Does nothing if that pin has been cleared or replaced meanwhile. */
export async function amendPin(id: string, fields: Partial<ParkingPin>): Promise<void> {
  await changePin((saved) => (saved?.id === id ? { ...saved, ...fields } : saved));
}

export const removePin = (): Promise<ParkingPin | null> => changePin(() => null);
