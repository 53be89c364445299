import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { uploadFile } from '@garage/core/garage/contracts';
import type { Fields } from '@garage/core/garage/tables';
import { addDays, addMonths, dayOf, type Day } from '@garage/core/measures/days';
import { addVehicle } from '../records.ts';
import type { User } from '../users.ts';
import type { Demo } from './demo.ts';
import { fillUps, type FillUp } from './driving.ts';

const JOBS = [
  { title: 'Oil change', costMinor: 16_500, notes: '0W-20 and a new filter' },
  { title: 'Front brake pads and discs', costMinor: 48_000 },
  { title: 'Oil change', costMinor: 17_500 },
  { title: 'Wheel alignment', costMinor: 6000 },
  { title: 'Oil change and spark plugs', costMinor: 32_000 },
  { title: 'Coolant and cabin filter', costMinor: 14_000 },
];

const servicesAlong = (fills: FillUp[]): Partial<Fields<'serviceRecords'>>[] =>
  JOBS.map((job, index) => {
    const fill = fills[Math.floor(((index + 0.7) * fills.length) / JOBS.length)];
    return { ...job, date: fill?.date, odometerKm: fill?.odometerKm, workshop: 'Sample Auto Service' };
  });

const SAMPLE_POLICY = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" font-family="sans-serif">
  <rect width="900" height="600" fill="#F7F4EA"/><rect width="900" height="130" fill="#00607A"/>
  <text x="50" y="84" font-size="48" fill="white">Sample insurance policy</text>
  <path d="M50 220h520M50 290h760M50 360h680M50 430h720M50 500h300" stroke="#C9C4B2" stroke-width="22"/></svg>`;

async function addPrius(owner: User, today: Day): Promise<void> {
  const fuelLogs = fillUps({
    count: 78,
    lastDay: addDays(today, -4),
    daysApart: 14,
    startKm: 118_400,
    kmApart: 680,
    per100Km: 4.9,
    price: 389,
  });
  const odometerKm = fuelLogs.at(-1)?.odometerKm ?? 0;
  const fileId = randomUUID();
  const vehicleId = await addVehicle(
    owner,
    {
      make: 'Toyota',
      model: 'Prius',
      year: 2015,
      fuelType: 'hybrid',
      plate: 'DE-101-MO',
      chassisNumber: 'ZVW30-0000001',
    },
    {
      fuelLogs,
      serviceRecords: servicesAlong(fuelLogs),
      parts: [
        { name: 'Winter tyres, 195/65 R15', installedOn: addMonths(today, -2), costMinor: 76_000 },
        { name: '12 V battery', partNumber: 'S46B24R', costMinor: 34_000 },
      ],
      costs: [-31, -19, -7].flatMap((months) => [
        { date: addMonths(today, months), category: 'insurance' as const, title: 'Yearly policy', costMinor: 62_000 },
        {
          date: addMonths(today, months + 3),
          category: 'other' as const,
          title: 'City parking permit',
          costMinor: 5000,
        },
      ]),
      reminders: [
        { title: 'Technical inspection', dueDate: addDays(today, 9), repeatMonths: 12 },
        { title: 'Oil change', dueDate: null, dueOdometerKm: odometerKm + 2400, repeatKm: 10_000, repeatMonths: 12 },
      ],
      documents: [{ type: 'insurance', title: 'Sample policy', fileId, expiresOn: addMonths(today, 5) }],
      modifications: [{ date: addMonths(today, -14), title: 'Dash camera', costMinor: 28_000 }],
      resaleEntries: [
        {
          date: addDays(today, -20),
          askingPriceMinor: 890_000,
          currency: 'USD',
          notes: 'Two sets of tyres. Serviced on time.',
        },
      ],
    },
  );
  const upload = Uint8Array.from(await sharp(Buffer.from(SAMPLE_POLICY)).png().toBuffer());
  await owner.call(uploadFile, { params: { vehicleId, fileId } }, { upload });
}

async function addForester(owner: User, today: Day): Promise<void> {
  const fuelLogs = fillUps({
    count: 64,
    lastDay: addDays(today, -9),
    daysApart: 12,
    startKm: 142_000,
    kmApart: 360,
    per100Km: 11.6,
    price: 210,
    fuel: 'lpg',
  });
  await addVehicle(
    owner,
    { make: 'Subaru', model: 'Forester', year: 2017, fuelType: 'petrol_lpg', plate: 'DE-202-MO', distanceUnit: 'mi' },
    {
      fuelLogs,
      serviceRecords: servicesAlong(fuelLogs),
      costs: [{ date: addMonths(today, -26), category: 'tax', title: 'Customs clearance', costMinor: 310_000 }],
      reminders: [{ title: 'LPG filter', dueDate: addMonths(today, 3), repeatMonths: 12 }],
      modifications: [{ date: addMonths(today, -25), title: 'LPG conversion', costMinor: 180_000 }],
    },
  );
}

export async function loadGarageSamples({ owner, context }: Demo): Promise<void> {
  const today = dayOf(context.clock.now());
  await addPrius(owner, today);
  await addForester(owner, today);
}
