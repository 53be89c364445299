import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, since a sync may finish in the background.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const readSecret = (name: string): string | null => SecureStore.getItem(name, options);
export const writeSecret = (name: string, value: string): void => SecureStore.setItem(name, value, options);
export const removeSecret = (name: string): Promise<void> => SecureStore.deleteItemAsync(name, options);
