import { Platform } from 'react-native';

// Only one browser tab can hold the databases. The newest takes over, and the other reloads into a waiting screen,
// since nothing short of that makes its worker close the files.
const WAITING = 'waiting-for-storage';

const forever = (): Promise<never> => new Promise(() => undefined);
let holding: Promise<void> | undefined;

export const isOpenInAnotherTab = (): boolean => Platform.OS === 'web' && window.name === WAITING;

export function nameBrowserTab(title: string): void {
  if (Platform.OS === 'web') document.title = title;
}

function reloadAs(name: string): void {
  window.name = name;
  location.reload();
}

export const takeOverFromOtherTab = (): void => reloadAs('');

export function holdStorage(): Promise<void> {
  holding ??= new Promise((resolve, reject) => {
    navigator.locks.request('newest-tab', { steal: true }, forever).catch((error: Error) => {
      if (error.name === 'AbortError') reloadAs(WAITING);
    });
    navigator.locks
      .request('storage', () => {
        resolve();
        return forever();
      })
      .catch(reject);
    // Asks the browser not to evict records that may exist nowhere else yet.
    void navigator.storage.persist();
  });
  return holding;
}
