import type { WindUp } from '../account/deletion.ts';
import { cancel, withdraw } from './steps.ts';
import { takeTurn, type Turn } from './turns.ts';

async function stepOut(turn: Turn): Promise<void> {
  if (turn.role === 'requester') await cancel(turn);
  else if (turn.status === 'accepted') await withdraw(turn);
}

/** Nobody is left driving to this user, or waiting for them. */
export const windUpHelp: WindUp = async (platform, userId) => {
  const requests = await platform.db
    .selectFrom('helpRequests')
    .select('id')
    .where((eb) => eb.or({ requesterId: userId, helperId: userId }))
    .where('outcome', 'is', null)
    .execute();
  for (const { id } of requests) await takeTurn(platform, userId, id, stepOut);
};
