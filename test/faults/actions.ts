import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { requestCode, verifyCode } from '@garage/core/account/contracts';
import { downloadFile, pullChanges, pushChanges, uploadFile } from '@garage/core/garage/contracts';
import { getMapArea } from '@garage/core/map/contracts';
import { listProviders } from '@garage/core/providers/contracts';
import { say } from '../../dev/conversations.ts';
import { seededRandom } from '../../dev/random.ts';
import { newRecord } from '../../dev/records.ts';
import { pdf } from '../support/files.ts';
import type { Deployment } from './deployment.ts';
import type { Driver } from './drivers.ts';

/** Gives an attempt, which is repeated with the same ids until it succeeds, as the app would. */
type Action = (driver: Driver, scene: Deployment & { photo: Uint8Array<ArrayBuffer> }) => () => Promise<unknown>;

const random = seededRandom(9);
export const inTbilisi = () => ({ lat: 41.65 + random() * 0.15, lng: 44.7 + random() * 0.2 });

const documentNamed = (fileId: string) => Buffer.concat([pdf(), Buffer.alloc(100_000, fileId)]);

export async function pull(driver: Driver) {
  const { head, rows } = await driver.client().call(pullChanges, { query: { cursor: driver.cursor } });
  for (const { id } of rows.fuelLogs ?? []) driver.received.add(id);
  driver.cursor = head;
}

/** A document must come back byte for byte. A photo is re-encoded, so it must reach a JPEG's end marker. */
export async function isWhole({ client }: Driver, fileId: string) {
  const bytes = Buffer.from(await client().download(downloadFile, { params: { fileId }, query: {} }));
  return bytes.equals(documentNamed(fileId)) || bytes.subarray(-2).toString('hex') === 'ffd9';
}

function uploading({ client, vehicleId, saved }: Driver, contentOf: (fileId: string) => Uint8Array<ArrayBuffer>) {
  const fileId = randomUUID();
  return async () => {
    await client().call(uploadFile, { params: { vehicleId, fileId } }, { upload: contentOf(fileId) });
    saved.files.push(fileId);
  };
}

export const ACTIONS = {
  pull: (driver) => () => pull(driver),

  push({ client, vehicleId, saved }) {
    const record = newRecord('fuelLogs', { vehicleId });
    const body = { batchId: randomUUID(), changes: [record] };
    return async () => {
      assert.equal((await client().call(pushChanges, { body })).refusals.length, 0);
      saved.records.push(record.id);
    };
  },

  map({ client }) {
    const { lat, lng } = inTbilisi();
    const query = { west: lng, south: lat, east: lng + 0.02, north: lat + 0.03, zoom: 14 };
    return () => client().call(getMapArea, { query });
  },

  providers({ client }) {
    return () => client().call(listProviders, { query: { ...inTbilisi(), kind: 'workshop' } });
  },

  // Nobody marks a message as read, so each leads to a push.
  chat(driver) {
    const { client, roomId, saved } = driver;
    const id = randomUUID();
    driver.lastTried = id;
    return async () => {
      await say(client(), roomId, id, id);
      saved.messages.push(id);
    };
  },

  document: (driver) => uploading(driver, documentNamed),
  photo: (driver, { photo }) => uploading(driver, () => photo),

  download: (driver) => async () => {
    if (driver.saved.files.length === 0) await uploading(driver, documentNamed)();
    assert.ok(await isWhole(driver, driver.saved.files.at(-1) ?? ''));
  },

  signIn({ client, saved }, { codes }) {
    const email = `${randomUUID()}@example.com`;
    return async () => {
      await client().call(requestCode, { body: { email } });
      const { token } = await client().call(verifyCode, { body: { email, code: codes.get(email) ?? '' } });
      saved.sessions.push(token);
    };
  },
} satisfies Record<string, Action>;

export type ActionName = keyof typeof ACTIONS;
export const ACTION_NAMES = Object.keys(ACTIONS) as ActionName[];
