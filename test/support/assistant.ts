import { randomUUID } from 'node:crypto';
import { allowanceMonth } from '@garage/core/assistant/allowance';
import { getAllowance, runCheck, uploadDamagePhoto } from '@garage/core/assistant/contracts';
import { addVehicle } from '../../dev/records.ts';
import type { TestServer } from './server.ts';

/** Far from the turn of a month, when allowances reset. */
export const MID_MONTH = '2027-01-15T12:00:00Z';

/** An owner of one car, who has already used some of this month's checks. */
export async function asker(server: TestServer, { used = 0, vehicle = {}, records = {} } = {}) {
  const user = await server.signUp();
  const vehicleId = await addVehicle(user, vehicle, records);
  await server.db
    .insertInto('aiUsage')
    .values({ userId: user.id, month: allowanceMonth(server.clock.now()), used })
    .execute();
  return {
    ...user,
    vehicleId,
    ask: (fields = {}, { call } = user) =>
      call(runCheck, {
        body: { id: randomUUID(), vehicleId, mode: 'symptom', description: 'Brakes squeal', ...fields },
      }),
    used: async () => (await user.call(getAllowance)).used,
    async upload(bytes, photoId = randomUUID()) {
      await user.call(uploadDamagePhoto, { params: { photoId } }, { upload: bytes });
      return photoId;
    },
  };
}
