import { randomUUID } from 'node:crypto';
import { createApiClient } from '@garage/core/api/client';
import * as contracts from '@garage/core/dossier/contracts';
import { findingsOf } from '@garage/core/dossier/findings';
import { uploadFile } from '@garage/core/garage/contracts';
import { undoImport } from '@garage/core/imports/contracts';
import { localDayOf } from '@garage/core/measures/localTime';
import { DAY_MS } from '@garage/core/measures/time';
import { addVehicle, newRecord, pushAll } from '../../../../dev/records.ts';
import { photo } from '../../../../test/support/files.ts';
import { sell } from '../../../../test/support/handovers.ts';
import { importOf, USUAL_ANSWERS } from '../../../../test/support/imports.ts';
import { outcomeOf, serverForTests } from '../../../../test/support/jestServer.ts';
import { pagesOf } from '../../../../test/support/pdfText.ts';

const server = serverForTests();
const visitor = () => createApiClient({ baseUrl: server.url, token: null, fetch });
const read = (link) => visitor().call(contracts.getPublicDossier, link);

async function carWith(children = {}, fields = {}) {
  const owner = await server.signUp();
  const params = { vehicleId: await addVehicle(owner, fields, children) };
  async function publish(body = {}, user = owner) {
    const { url } = await user.call(contracts.publishDossier, { params, body });
    return { params: { token: url.replace(`${server.url}/d/`, '') } };
  }
  const print = async () =>
    (await pagesOf(await owner.download(contracts.downloadDossier, { params, query: {} }))).join(' ');
  return { owner, params, publish, print };
}

describe('the public link', () => {
  test('names no person or document, and shows notes and costs only by choice', async () => {
    const fileId = randomUUID();
    const { owner, params, publish } = await carWith({
      serviceRecords: [{ title: 'Timing belt', notes: 'A private note', costMinor: 765_432 }],
      costs: [{ title: 'Speeding fine' }],
      documents: [{ title: 'My licence', fileId }],
    });
    const link = await publish();
    const never = [owner.email, owner.username, owner.id, params.vehicleId, fileId, 'My licence'];
    async function shown() {
      const text = JSON.stringify(await read(link));
      return ['Timing belt', 'private note', '765432', 'Speeding fine', ...never].filter((part) => text.includes(part));
    }

    expect(link.params.token).toMatch(/^[0-9a-f]{32}$/);
    expect(await shown()).toEqual(['Timing belt']);
    await publish({ showsNotes: true });
    expect(await shown()).toEqual(['Timing belt', 'private note']);
    await publish({ showsCosts: true });
    expect(await shown()).toEqual(['Timing belt', '765432', 'Speeding fine']);
  });

  test('ends for good when it is revoked, and when the vehicle is handed over', async () => {
    const { owner, params, publish } = await carWith({ serviceRecords: [{ date: '2020-01-01' }] });
    const first = await publish();
    await owner.call(contracts.unpublishDossier, { params });
    const second = await publish();
    expect([await outcomeOf(read(first)), await outcomeOf(read(second))]).toEqual(['not_found', 'ok']);

    const buyer = await server.signUp();
    await sell(owner, buyer, params.vehicleId);
    expect(await outcomeOf(read(second))).toBe('not_found');
    expect((await read(await publish({}, buyer))).entries).toMatchObject([
      { kind: 'transfer' },
      { kind: 'added' },
      { kind: 'service', source: 'previous_owner' },
    ]);
  });

  test("shows the vehicle's own photo, and never a file of another vehicle", async () => {
    const photoId = randomUUID();
    const [own, other] = [await carWith({}, { photoId }), await carWith({}, { photoId })];
    await own.owner.call(uploadFile, { params: { ...own.params, fileId: photoId } }, { upload: await photo() });
    const fetchPhoto = async (car) => outcomeOf(visitor().download(contracts.downloadPublicPhoto, await car.publish()));
    expect([await fetchPhoto(own), await fetchPhoto(other)]).toEqual(['ok', 'not_found']);
  });
});

// A number is so many days passing; an object is an edit.
test.each([
  ['corrected within a week', [6, { odometerKm: 120_000 }], [], 0],
  ['lowered after a week', [7, { odometerKm: 120_000 }], [200_000], 0],
  ['cleared after a week', [7, { odometerKm: null }], [200_000], 0],
  ['deleted at once', ['delete'], [], 1],
  ['deleted just after an edit to its notes', [7, { notes: 'New' }, 'delete'], [200_000], 1],
  ['deleted just after being raised a little', [7, { odometerKm: 200_001 }, 'delete'], [200_000], 1],
  ['mistyped in a late edit and put right', [7, { odometerKm: 2_000_000 }, 1, { odometerKm: 200_000 }], [], 0],
])('a buyer is told the truth about a reading of 200,000 km that was %s', async (_, steps, marked, removed) => {
  const { owner, params, publish } = await carWith({ fuelLogs: [{ date: '2025-01-01', odometerKm: 100_000 }] });
  const service = newRecord('serviceRecords', { ...params, odometerKm: 200_000 });
  await pushAll(owner, [service]);
  for (const step of steps) {
    if (typeof step === 'number') server.clock.advance(step * DAY_MS);
    else
      await pushAll(owner, [
        { ...service, ...(step === 'delete' ? { action: step } : { action: 'update', fields: step }) },
      ]);
  }

  const { odometer, counts } = await read(await publish());
  expect(odometer.withdrawn.map(({ km }) => km)).toEqual(marked);
  expect(counts.removed).toBe(removed);
});

test('a part that leaves the timeline by losing its day counts as removed, once, until it is back', async () => {
  const { owner, params } = await carWith();
  const part = newRecord('parts', { ...params, name: 'Airbag', installedOn: '2026-01-10' });
  const fittedOn = (installedOn) => ({ ...part, action: 'update', fields: { installedOn } });
  const counts: number[] = [];
  for (const change of [part, fittedOn(null), fittedOn('2026-01-11'), fittedOn(null), { ...part, action: 'delete' }]) {
    await pushAll(owner, [change as typeof part]);
    counts.push((await owner.call(contracts.getVehiclePast, { params })).removedEntries);
  }
  expect(counts).toEqual([0, 1, 0, 1, 1]);
});

test('of a large import that is undone after a week, the highest readings are sent and the rest are counted', async () => {
  const { owner, params, publish, print } = await carWith({ fuelLogs: [{ date: '2025-02-01', odometerKm: 100_000 }] });
  const rows = Array.from({ length: 620 }, (_, index) => `2025-01-01,${1001 + index},40`);
  const options = { ...USUAL_ANSWERS, vehicles: [{ key: '', into: params.vehicleId }] };
  const { id } = await importOf(owner, ['Date,Odometer,Litres', ...rows].join('\n'), options);
  server.clock.advance(7 * DAY_MS);
  await owner.call(undoImport, { params: { importId: id } });

  const { withdrawnReadings } = await owner.call(contracts.getVehiclePast, { params });
  expect(withdrawnReadings).toHaveLength(500);
  expect(Math.min(...withdrawnReadings.map(({ km }) => km))).toBe(1121);
  expect(findingsOf(await read(await publish()))[0]).toEqual({ kind: 'unchecked', tone: 'warning', count: 120 });
  expect(await print()).toContain('So many readings were removed that 120 are left unchecked.');
});

const [VIN, OTHER_VIN] = ['4T1BF1FK5FU000001', '4T1BF1FK5FU000002'];

async function carAfter(fields, steps) {
  const car = await carWith({}, fields);
  const editDays: string[] = [];
  for (const step of steps) {
    if (typeof step === 'number') server.clock.advance(step * DAY_MS);
    else {
      await pushAll(car.owner, [{ table: 'vehicles', id: car.params.vehicleId, action: 'update', fields: step }]);
      editDays.push(localDayOf(server.clock.now()));
    }
  }
  return { ...car, editDays, dossier: await read(await car.publish()) };
}

// The last column says which of the edits are owned up to.
test.each([
  ['a VIN corrected within a week', { vin: VIN }, [6, { vin: OTHER_VIN }], []],
  ['a VIN changed after a week', { vin: VIN }, [7, { vin: OTHER_VIN }], [0]],
  ['a VIN cleared, and another entered', { vin: VIN }, [7, { vin: '' }, 7, { vin: OTHER_VIN }], [0]],
  ['a VIN entered late and corrected', { vin: '' }, [7, { vin: VIN }, 1, { vin: OTHER_VIN }], []],
  ['a VIN changed twice', { vin: VIN }, [7, { vin: OTHER_VIN }, 7, { vin: '' }], [0, 1]],
  [
    'a VIN changed just after other edits',
    { vin: VIN },
    [6, { chassisNumber: 'A1', typedOdometerKm: 5, typedOdometerOn: '2026-01-01' }, 1, { vin: OTHER_VIN }],
    [1],
  ],
  ['a changed chassis number', { chassisNumber: 'NHP10-2345678' }, [7, { chassisNumber: 'NHP10-7654321' }], [0]],
  [
    'a chassis number written more neatly',
    { chassisNumber: 'nhp10 7654321' },
    [7, { chassisNumber: 'NHP10-7654321' }],
    [],
  ],
  ['both cleared at once', { vin: VIN, chassisNumber: 'NHP10-2345678' }, [7, { vin: '', chassisNumber: '' }], [0]],
])('a buyer is told the truth about %s, but never the old number', async (_, fields, steps, told) => {
  const { dossier, editDays, print } = await carAfter(fields, steps);
  const printed = await print();

  expect(findingsOf(dossier).filter(({ tone }) => tone === 'warning')).toEqual(
    told.map((edit) => ({ kind: 'identity_changed', tone: 'warning', date: editDays[edit] })),
  );
  expect(printed.match(/The VIN or chassis number was changed or removed on \d/g) ?? []).toHaveLength(told.length);
  expect(printed + JSON.stringify(dossier)).not.toMatch(new RegExp(`${VIN}|2345678`));
});

test("entering a VIN does not make the vehicle's own reading new again", async () => {
  const typed = { vin: '', typedOdometerKm: 200_000, typedOdometerOn: '2026-01-01' };
  const { dossier } = await carAfter(typed, [7, { vin: VIN }, { typedOdometerKm: 120_000 }]);
  expect(dossier.odometer.withdrawn).toMatchObject([{ km: 200_000 }]);
});
