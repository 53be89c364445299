import { randomUUID } from 'expo-crypto';

/** Made on the device, so that a double tap or a retry creates a thing once. */
export const newId = (): string => randomUUID().toLowerCase();
