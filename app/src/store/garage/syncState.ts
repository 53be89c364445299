import type { Garage, GarageBatch, GarageRows } from './schema';

const ID = 'state';

export async function syncStateOf({ db }: Garage): Promise<GarageRows['syncState']> {
  const state = await db.find('syncState', ID);
  if (!state) throw new Error('The garage has no owner.');
  return state;
}

/** Remembers a counter from any reply, so that a server that has forgotten it can be noticed. */
export async function noteCounter(
  garage: Garage,
  batch: GarageBatch,
  counter: number,
  isCursor = false,
): Promise<void> {
  const state = await syncStateOf(garage);
  batch.put('syncState', { ...state, seen: Math.max(state.seen, counter), cursor: isCursor ? counter : state.cursor });
}

export async function eraseGarage({ db, files }: Garage): Promise<void> {
  await db.erase();
  for (const name of await files.names()) await files.remove(name);
}

/**
 * Makes the device's garage this owner's, erasing any other's. The owner is an email address, which
 * outlives the account's id if the server is restored to a day before the account was made.
 */
export async function claimGarage(garage: Garage, owner: string): Promise<void> {
  const state = await garage.db.find('syncState', ID);
  if (state?.owner === owner) return;
  if (state) await eraseGarage(garage);
  await garage.db.write((batch) => batch.put('syncState', { id: ID, owner, cursor: 0, seen: 0 }));
}
