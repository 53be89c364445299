import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { uploadAvatar } from '@garage/core/account/contracts';
import { HOUR_MS } from '@garage/core/measures/time';
import { addVehicle, pushAll } from '../../../dev/records.ts';
import { addDocument } from '../../../test/support/documents.ts';
import { pdf, photo } from '../../../test/support/files.ts';
import { outcomeOf, race, serverForTests } from '../../../test/support/jestServer.ts';

const server = serverForTests({ settings: { storageQuotaMb: 1 } });
const LARGE_PDF = Buffer.concat([pdf(), Buffer.alloc(400_000)]);

const save = ({ id }, full = LARGE_PDF) =>
  server.context.files.save(server.db, id, { contentType: 'application/pdf', full });
const isOnDisk = (id) => existsSync(server.context.files.pathOf(id));
const sweep = () => server.context.jobs.run('remove-orphaned-files');

test("parallel uploads cannot pass a user's quota, and leave other users theirs", async () => {
  const user = await server.signUp();

  expect(await race(6, () => save(user))).toEqual({ ok: 2, storage_full: 4 });
  expect(await outcomeOf(save(await server.signUp()))).toBe('ok');
});

test('deleting a document makes room at once', async () => {
  const user = await server.signUp();
  const vehicleId = await addVehicle(user);
  const add = () => addDocument(user, vehicleId, Uint8Array.from(LARGE_PDF));
  const [{ id }] = [await add(), await add()];
  expect(await outcomeOf(add())).toBe('storage_full');

  await pushAll(user, [{ table: 'documents', id, action: 'delete', fields: {} }]);
  expect(await outcomeOf(add())).toBe('ok');
});

test('the sweep removes files that nothing refers to, once no upload can still be under way', async () => {
  const user = await server.signUp();
  const { avatarId } = await user.call(uploadAvatar, {}, { upload: await photo() });
  const [unreferenced, rowless] = [await save(user), await save(user)];
  await server.db.deleteFrom('storedFiles').where('id', '=', rowless).execute();

  await sweep();
  expect([avatarId, unreferenced, rowless].map(isOnDisk)).toEqual([true, true, true]);
  server.clock.advance(2 * HOUR_MS);
  await sweep();
  expect([avatarId, unreferenced, rowless].map(isOnDisk)).toEqual([true, false, false]);
});

test('the sweep leaves a volume alone that belongs to another database', async () => {
  const id = await save(await server.signUp(), Buffer.from(randomUUID()));
  await server.db.deleteFrom('profiles').execute();

  server.clock.advance(2 * HOUR_MS);
  await sweep();
  expect(isOnDisk(id)).toBe(true);
});
