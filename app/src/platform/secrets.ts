import * as SecureStore from 'expo-secure-store';
import { keyValues } from './keyValues';

// Readable while the phone is locked, since a sync may finish in the background. A backup takes it to no other phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// iOS keeps the keychain when an app is deleted. This mark goes with the app, so a new install starts signed out.
const markOf = (name: string): string => `secret.${name}`;

export function readSecret(name: string): string | null {
  if (keyValues.getItem(markOf(name)) === null) return null;
  try {
    return SecureStore.getItem(name, options);
  } catch {
    // Android's keystore can lose a key. Signing in again mends that; a crash at every start would not.
    return null;
  }
}

export function writeSecret(name: string, value: string): void {
  SecureStore.setItem(name, value, options);
  keyValues.setItem(markOf(name), 'written');
}

export async function removeSecret(name: string): Promise<void> {
  keyValues.removeItem(markOf(name));
  await SecureStore.deleteItemAsync(name, options);
}
