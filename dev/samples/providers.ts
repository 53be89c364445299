import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { bookVisit, completeVisit, confirmVisit, rateVisit } from '@garage/core/booking/contracts';
import { addDays } from '@garage/core/measures/days';
import { localDayOf, localMoment } from '@garage/core/measures/localTime';
import { instantAfter, MINUTE_MS } from '@garage/core/measures/time';
import { claimListing, getProvider, updateListing } from '@garage/core/providers/contracts';
import { ALL_DAY, everyDay } from '@garage/core/providers/hours';
import type { ProviderPage } from '@garage/core/providers/listing';
import { vehiclesOf } from '../../server/src/features/garage/reads.ts';
import { approveClaim } from '../../server/src/features/providers/claims.ts';
import { importedId } from '../../server/src/features/providers/importing/entry.ts';
import { importFuelPrices } from '../../server/src/features/providers/importing/importFuelPrices.ts';
import { importProviders } from '../../server/src/features/providers/importing/importProviders.ts';
import type { Context } from '../../server/src/platform/context.ts';
import type { User } from '../users.ts';
import type { Demo } from './demo.ts';

const sampleFile = (name: string): Promise<string> => readFile(new URL(name, import.meta.url), 'utf8');

/** Invented listings and prices. Their phone numbers are from a range that Ofcom reserves for fiction. */
export async function importSampleProviders(context: Context): Promise<void> {
  const reports = [
    await importProviders(context.db, await sampleFile('providers.json'), { areSamples: true }),
    await importFuelPrices(context, await sampleFile('fuel-prices.csv')),
  ];
  const [skipped] = reports.flatMap((report) => report.skipped);
  if (skipped) throw new Error(`A sample was skipped, ${skipped.row}: ${skipped.reason}`);
}

/** Open day and night with starts every 15 minutes, so that every booking rule can be tried at any hour. */
async function runSampleWorkshop(context: Context, member: User): Promise<ProviderPage> {
  const params = { providerId: importedId('sample/workshop-24') };
  const claim = { id: randomUUID(), evidence: 'A sample claim.' };
  await member.call(claimListing, { params, body: claim });
  await approveClaim(context, claim.id);
  const workshop = await member.call(getProvider, { params });
  await member.call(updateListing, {
    params,
    body: { ...workshop, hours: everyDay([ALL_DAY]), bays: 3, slotStepMin: 15 },
  });
  return workshop;
}

export async function loadProviderSamples({ context, owner, provider }: Demo): Promise<void> {
  await importSampleProviders(context);
  const workshop = await runSampleWorkshop(context, provider);
  const vehicles = await vehiclesOf(context.db, owner.id);

  async function request(service: string, car: number, inDays: number, note = ''): Promise<{ appointmentId: string }> {
    const body = {
      id: randomUUID(),
      providerId: workshop.id,
      serviceId: workshop.catalog.find(({ name }) => name === service)?.id ?? '',
      vehicleId: vehicles.at(car)?.id ?? '',
      slotStart: new Date(localMoment(addDays(localDayOf(context.clock.now()), inDays), '11:00')).toISOString(),
      note,
    };
    await owner.call(bookVisit, { body });
    return { appointmentId: body.id };
  }

  const done = await request('Tyre change', -1, 1);
  await provider.call(confirmVisit, { params: done });
  await provider.call(completeVisit, {
    params: done,
    body: { title: 'Tyre change', odometerKm: null, costMinor: 6000, currency: 'GEL', notes: 'All four balanced.' },
  });
  await owner.call(rateVisit, { params: done, body: { stars: 5 } });
  // Nobody can book the past, so the finished visit is moved there.
  const lastFullHour = new Date(context.clock.now().setUTCMinutes(0, 0, 0));
  await context.db
    .updateTable('appointments')
    .set({ slotStart: instantAfter(lastFullHour, -45 * MINUTE_MS), slotEnd: lastFullHour.toISOString() })
    .where('id', '=', done.appointmentId)
    .execute();

  await provider.call(confirmVisit, { params: await request('Oil change', 0, 2) });
  await request('Computer diagnostics', -1, 4, 'The engine light comes on when the car is cold.');
}
