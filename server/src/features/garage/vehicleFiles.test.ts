import sharp from 'sharp';
import { MAX_FILE_BYTES } from '@garage/core/api/uploads';
import { downloadFile, uploadFile } from '@garage/core/garage/contracts';
import { addVehicle, newRecord, pushAll } from '../../../../dev/records.ts';
import { pdf, photo, sidewaysPhoto } from '../../../../test/support/files.ts';
import { outcomeOf, race, serverForTests } from '../../../../test/support/jestServer.ts';

const server = serverForTests();

async function documentAwaitingFile() {
  const owner = await server.signUp();
  const document = newRecord('documents', { vehicleId: await addVehicle(owner) });
  await pushAll(owner, [document]);
  const { vehicleId, fileId } = document.fields;
  return {
    owner,
    document,
    upload: (upload, user = owner, toVehicle = vehicleId) =>
      user.call(uploadFile, { params: { vehicleId: toVehicle, fileId } }, { upload }),
    download: (size, user = owner) => user.download(downloadFile, { params: { fileId }, query: { size } }),
  };
}

test('a sideways photo is stored upright, without its metadata, and with a thumbnail', async () => {
  const { upload, download } = await documentAwaitingFile();
  await upload(await sidewaysPhoto());

  const full = await sharp(await download('full')).metadata();
  expect(full).toMatchObject({ width: 400, height: 600 });
  expect(full.exif).toBeUndefined();
  expect(await sharp(await download('thumbnail')).metadata()).toMatchObject({ width: 320, height: 480 });
});

test('a PDF that is sent several times is stored once, unchanged', async () => {
  const { owner, upload, download } = await documentAwaitingFile();
  expect(await race(3, () => upload(pdf()))).toEqual({ ok: 3 });
  expect(await download('full')).toEqual(pdf());
  expect(await server.db.selectFrom('storedFiles').select('id').where('ownerId', '=', owner.id).execute()).toHaveLength(
    1,
  );
});

test.each([
  ['unsupported_file', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['unsupported_file', () => Buffer.alloc(0)],
  ['heic_photo', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ['broken_photo', async () => (await photo()).slice(0, 300)],
  ['too_large', () => Buffer.alloc(MAX_FILE_BYTES + 1)],
])('a file is refused as %s', async (code, make) => {
  const { upload } = await documentAwaitingFile();
  expect(await outcomeOf(upload(await make()))).toBe(code);
});

test('another account can neither read nor replace a file', async () => {
  const { upload, download } = await documentAwaitingFile();
  await upload(pdf());
  const stranger = await server.signUp();

  expect(await outcomeOf(download('full', stranger))).toBe('not_found');
  expect(await outcomeOf(upload(await photo(), stranger))).toBe('not_found');
  expect(await outcomeOf(upload(await photo(), stranger, await addVehicle(stranger)))).toBe('not_found');
  expect(await download('full')).toEqual(pdf());
});

test('a file goes with its document', async () => {
  const { owner, document, upload, download } = await documentAwaitingFile();
  await upload(pdf());
  await pushAll(owner, [{ ...document, action: 'delete' }]);
  expect(await outcomeOf(download('full'))).toBe('not_found');
});
