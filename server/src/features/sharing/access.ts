import type { MayViewGarage } from '../garage/vehicleFiles.ts';

export const mayViewGarage: MayViewGarage = (_db, userId, ownerId) => Promise.resolve(userId === ownerId);
