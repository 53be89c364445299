import { randomUUID } from 'node:crypto';
import { addDays, addMonths, dayOf } from '@garage/core/measures/days';
import { shareGarage } from '@garage/core/sharing/contracts';
import { addVehicle } from '../records.ts';
import type { Demo } from './demo.ts';
import { fillUps } from './driving.ts';

const JOBS = [
  { title: 'Oil change', costMinor: 14_000 },
  { title: 'Gearbox fluid', costMinor: 26_000 },
  { title: 'Rear shock absorbers', costMinor: 42_000 },
];

/** The friend has a car, and shares their garage with the owner. */
export async function loadSharingSamples({ owner, friend, context }: Demo): Promise<void> {
  const today = dayOf(context.clock.now());
  const fuelLogs = fillUps({
    count: 24,
    lastDay: addDays(today, -6),
    daysApart: 15,
    startKm: 86_300,
    kmApart: 520,
    per100Km: 6.3,
    price: 389,
  });
  await addVehicle(
    friend,
    { make: 'Honda', model: 'Fit', year: 2016, plate: 'DE-303-MO', chassisNumber: 'GK3-0000001' },
    {
      fuelLogs,
      serviceRecords: JOBS.map((job, index) => {
        const fill = fuelLogs[4 + index * 8];
        return { ...job, date: fill?.date, odometerKm: fill?.odometerKm, workshop: 'Sample Auto Service' };
      }),
      reminders: [{ title: 'Technical inspection', dueDate: addMonths(today, 4), repeatMonths: 12 }],
    },
  );
  await friend.call(shareGarage, { body: { id: randomUUID(), username: owner.username } });
}
