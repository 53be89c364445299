import { createStore } from 'zustand';
import type { Pin } from '@garage/core/pins/contracts';

/** The pin that the user has just made, for the map to show. */
export const lastAddedPin = createStore<Pin | null>(() => null);
