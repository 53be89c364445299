import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const pressedBy = (key: string): object => ({
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== key) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
});

// React Native Web gives Space to buttons alone, and leaves Enter on a link to the browser, which wants an address.
const MISSING: Partial<Record<Role, object>> = {
  checkbox: pressedBy(' '),
  radio: pressedBy(' '),
  tab: pressedBy(' '),
  link: pressedBy('Enter'),
};

export const pressKeysOf = (role: Role | undefined): object | undefined => role && MISSING[role];
