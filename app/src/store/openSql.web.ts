import { holdStorage } from '../platform/browserTabs';
import type { Sql } from './sql';

let opening: Promise<unknown> = Promise.resolve();

async function open(name: string, triesLeft = 20): Promise<Sql> {
  await holdStorage();
  // Imported only now, because its worker takes the files as soon as it loads.
  const { openDatabaseAsync } = await import('expo-sqlite');
  try {
    return await openDatabaseAsync(`${name}.db`);
  } catch (error) {
    // A closed page's worker lets go of the files a moment after its lock.
    if (triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, 150));
    return open(name, triesLeft - 1);
  }
}

/** One at a time: the worker sets itself up during the first. */
export function openSql(name: string): Promise<Sql> {
  const opened = opening.then(() => open(name));
  opening = opened.catch(() => undefined);
  return opened;
}
