import { parkingPin, type ParkingPin } from '@garage/core/parking/pin';
import type { DatabaseDefinition } from '../localDatabase';

/** Apart from the garage's, so that sync cannot see it and it opens with nobody signed in. It holds one pin at most. */
export const parkingDatabase: DatabaseDefinition = {
  name: 'parking',
  version: 1,
  migrations: [],
  tables: { pins: parkingPin },
};

export interface ParkingRows {
  pins: ParkingPin;
}
