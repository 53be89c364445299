import { downloadFile } from '@garage/core/garage/contracts';
import { completionEdits } from '../../app/src/features/garage/reminders/completion.ts';
import { putBack } from '../../app/src/store/garage/attention.ts';
import { deleteRecord, saveRecords } from '../../app/src/store/garage/edits.ts';
import { addVehicle, newRecord } from '../../dev/records.ts';
import { pdf } from '../support/files.ts';
import { sell } from '../support/handovers.ts';
import { serverForTests } from '../support/jestServer.ts';
import { backUp } from './backups.ts';
import { startDevice } from './device.ts';

const server = serverForTests();

async function twoDevices(children) {
  const owner = await server.signUp();
  const vehicleId = await addVehicle(owner, {}, children);
  const [phone, laptop] = [await startDevice(server, owner), await startDevice(server, owner)];
  const syncBoth = () => phone.sync().then(laptop.sync).then(phone.sync);
  await syncBoth();
  return { owner, vehicleId, phone, laptop, syncBoth };
}

const retype = (device, cost, typed) =>
  saveRecords(device, { table: 'costs', id: cost.id, fields: { ...cost, ...typed }, changed: Object.keys(typed) });

const putAllBack = async (device) =>
  putBack(
    device,
    (await device.attention()).map(({ id }) => id),
  );

test('after a restore, one action puts back everything that the server lost, files included', async () => {
  const { owner, vehicleId, phone, laptop, syncBoth } = await twoDevices();
  const restore = await backUp(server);
  const car = newRecord('vehicles', { model: 'Aqua' });
  await saveRecords(phone, newRecord('vehicles', { plate: 'NEW' }, vehicleId), car, {
    ...newRecord('documents', { vehicleId: car.id }),
    file: pdf(),
  });
  await phone.sync();

  await restore();
  await phone.sync();
  expect((await phone.attention()).map(({ reason }) => reason)).toEqual(['restored', 'restored', 'restored']);
  await putAllBack(phone);
  await syncBoth();

  expect(await laptop.db.find('vehicles', vehicleId)).toMatchObject({ plate: 'NEW' });
  const [{ fileId }] = await laptop.db.all('documents');
  expect(await owner.download(downloadFile, { params: { fileId }, query: {} })).toEqual(pdf());
  expect(await phone.attention()).toEqual([]);
});

test('an edit that a delete beat can be put back as a new record', async () => {
  const { phone, laptop, syncBoth } = await twoDevices({ costs: [{}] });
  const [cost] = await phone.db.all('costs');
  await deleteRecord(phone, 'costs', cost.id);
  await saveRecords(laptop, { table: 'costs', id: cost.id, fields: { ...cost, title: 'Worth keeping' } });
  await syncBoth();
  expect(await laptop.db.all('costs')).toEqual([]);

  await putAllBack(laptop);
  await syncBoth();
  expect(await phone.db.all('costs')).toMatchObject([{ title: 'Worth keeping' }]);
});

test('a form that stayed open while its car was sold and bought back changes only the field that was typed in', async () => {
  const { owner, vehicleId, phone, laptop, syncBoth } = await twoDevices({ costs: [{ notes: 'Old' }] });
  const [opened] = await phone.db.all('costs');
  const buyer = await server.signUp();
  await sell(owner, buyer, vehicleId);
  await phone.sync();
  await sell(buyer, owner, vehicleId);
  await retype(laptop, opened, { notes: 'Newer' });
  await laptop.sync();

  await retype(phone, opened, { title: 'Typed late' });
  await syncBoth();
  expect(await laptop.db.all('costs')).toMatchObject([{ title: 'Typed late', notes: 'Newer' }]);
});

test('a form that outlived its record keeps what was typed in Needs attention, and brings nothing back', async () => {
  const { phone, laptop, syncBoth } = await twoDevices({ costs: [{}, {}] });
  const [typedIn, untouched] = await laptop.db.all('costs');
  for (const { id } of [typedIn, untouched]) await deleteRecord(phone, 'costs', id);
  await syncBoth();

  await retype(laptop, typedIn, { title: 'Typed late' });
  await retype(laptop, untouched, {});
  await syncBoth();
  expect(await laptop.db.all('costs')).toEqual([]);
  expect(await laptop.attention()).toMatchObject([{ reason: 'gone', record: { title: 'Typed late' } }]);
});

test('completing a reminder on two devices makes one successor', async () => {
  const { phone, laptop, syncBoth } = await twoDevices({ reminders: [{ repeatMonths: 12 }] });
  for (const device of [phone, laptop]) {
    const [[vehicle], [reminder]] = [await device.db.all('vehicles'), await device.db.all('reminders')];
    await saveRecords(
      device,
      ...completionEdits({ vehicle }, reminder, { doneOn: '2026-04-20', doneOdometerKm: null }),
    );
  }
  await syncBoth();
  expect((await phone.db.all('reminders')).map(({ status }) => status).sort()).toEqual(['active', 'done']);
});

test('a batch that is refused whole waits in Needs attention and blocks nothing after it', async () => {
  const owner = await server.signUp();
  const answers = [new Response('Too large', { status: 413 })];
  const device = await startDevice(server, owner, async (send) => answers.pop() ?? send());
  await saveRecords(device, newRecord('vehicles', { model: 'Refused' }));
  await device.sync();
  await saveRecords(device, newRecord('vehicles', { model: 'Accepted' }));
  await device.sync();

  expect(await device.attention()).toMatchObject([{ record: { model: 'Refused' } }]);
  expect(await device.db.all('vehicles')).toMatchObject([{ model: 'Accepted', _status: 'synced' }]);
});
