import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { keyValues } from './keyValues';

const resetsOnSignOut: (() => void)[] = [];

/** A small store that survives a restart. What belongs to the `account` is erased on signing out. */
export function remembered<State extends object>(
  owner: 'device' | 'account',
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, { name: `${owner}.${name}`, storage: createJSONStorage(() => keyValues) }),
  );
  if (owner === 'account') resetsOnSignOut.push(() => void store.setState(initial, true));
  return store;
}

export function forgetAccountValues(): void {
  for (const reset of resetsOnSignOut) reset();
  // This also reaches stores whose screens were not opened since the app started.
  for (const key of keyValues.keys()) if (key.startsWith('account.')) keyValues.removeItem(key);
}
