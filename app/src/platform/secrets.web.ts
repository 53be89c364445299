import { keyValues } from './keyValues';

export const readSecret = (name: string): string | null => keyValues.getItem(name);
export const writeSecret = (name: string, value: string): void => keyValues.setItem(name, value);
export const removeSecret = (name: string): Promise<void> => Promise.resolve(keyValues.removeItem(name));
