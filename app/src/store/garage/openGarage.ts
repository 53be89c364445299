import { create, type StoreApi } from 'zustand';
import type { ApiClient } from '@garage/core/api/client';
import type { Endpoint } from '@garage/core/api/endpoint';
import { api } from '../../platform/api';
import { onReconnect } from '../../platform/connection';
import { deviceFiles } from '../../platform/files/deviceFiles';
import { onForeground } from '../../platform/foreground';
import { newId } from '../../platform/ids';
import { useSession } from '../../platform/session';
import { LocalDatabase } from '../localDatabase';
import { openSql } from '../openSql';
import { garageDatabase, type Garage, type GarageRows } from './schema';
import { startSyncLoop, type SyncLoop } from './syncLoop';
import { claimGarage, eraseGarage } from './syncState';
import { observeGarage, type GarageContents } from './view';

export interface OpenGarage extends Garage {
  contents: StoreApi<GarageContents>;
  sync: SyncLoop;
  /** Stops syncing and removes the garage from the device. */
  erase: () => Promise<void>;
}

/** What the last `openGarage` came to. */
export const useOpenGarage = create<OpenGarage | 'closed' | 'refused'>(() => 'closed');

let database: Promise<LocalDatabase<GarageRows>> | undefined;
let current: { owner: string; opening: Promise<OpenGarage> } | undefined;

/** The signed-in owner's garage on this device, kept in sync from now on. */
export function openGarage(owner: string): Promise<OpenGarage> {
  if (current?.owner === owner) return current.opening;
  current = { owner, opening: open(owner) };
  current.opening.then(
    (garage) => useOpenGarage.setState(garage, true),
    () => useOpenGarage.setState('refused', true),
  );
  return current.opening;
}

async function open(owner: string): Promise<OpenGarage> {
  database ??= openSql(garageDatabase.name).then((sql) => LocalDatabase.open<GarageRows>(sql, garageDatabase));
  const closing = new AbortController();
  const garage: Garage = { db: await database, files: deviceFiles, api: until(closing.signal), newId, now: Date.now };
  await claimGarage(garage, owner);

  const view = await observeGarage(garage);
  const sync = startSyncLoop(garage);
  const subscriptions = [
    view.stop,
    onReconnect(sync.syncSoon),
    onForeground(sync.syncSoon),
    useSession.subscribe((now, before) => now?.token && now.token !== before?.token && sync.syncSoon()),
  ];

  async function erase(): Promise<void> {
    for (const unsubscribe of subscriptions) unsubscribe();
    closing.abort();
    await sync.stop();
    await eraseGarage(garage);
    current = undefined;
    useOpenGarage.setState('closed', true);
  }
  return { ...garage, contents: view.contents, sync, erase };
}

/** Once a garage is closed, nothing of it may be sent under the next account's session. */
const until = (signal: AbortSignal): ApiClient => ({
  call: (contract, ...[input, options]) => api.call<Endpoint>(contract, input, { ...options, signal }) as never,
  download: (contract, ...[input, options]) => api.download<Endpoint>(contract, input, { ...options, signal }),
});
