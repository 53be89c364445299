// What can happen to a request once it is sent. Repeating a step that has already happened changes nothing.
import { errors } from '@garage/core/api/errors';
import { roomIdOf } from '@garage/core/chat/rooms';
import { helpErrors } from '@garage/core/help/contracts';
import { isUnderWay, MAX_RADIUS_KM, mayReopen } from '@garage/core/help/rules';
import { HOUR_MS, instantAfter } from '@garage/core/measures/time';
import { profileOf } from '../account/profiles.ts';
import { leaveRoom, openRoom } from '../chat/rooms.ts';
import { broadcast, hourFrom, recipientsOf } from './broadcast.ts';
import { news } from './notices.ts';
import { awardPoints } from './points.ts';
import type { Turn } from './turns.ts';

// When a helper withdraws or a block comes later than this, the driver is long gone, and nobody should be sent there.
const STILL_STRANDED_MS = 3 * HOUR_MS;

export async function accept({ platform, trx, userId, request, role, status, change, tell }: Turn): Promise<void> {
  if (role === 'requester') throw helpErrors.help_own_request();
  if (role === 'former_helper') throw helpErrors.help_stood_down();
  if (role === 'helper' && status === 'accepted') return;
  if (status !== 'open') throw status === 'accepted' ? helpErrors.help_taken() : helpErrors.help_ended();

  await change({ helperId: userId });
  await openRoom(platform, trx, roomIdOf('help', request.id), [request.requesterId, userId]);
  await tell([request.requesterId], news.accepted(await profileOf(trx, userId)));
  const waiting = await recipientsOf(trx, request.id, { stoodDown: false });
  await tell(
    waiting.filter((id) => id !== userId),
    news.taken(),
  );
}

export async function withdraw(turn: Turn): Promise<void> {
  const { userId, request, role, status, tell } = turn;
  if (role === 'former_helper') return;
  if (role !== 'helper') throw errors.not_found();
  if (status !== 'accepted') throw helpErrors.help_ended();

  await handBack(turn, userId);
  await tell([request.requesterId], news.withdrawn());
}

export async function reopen(turn: Turn): Promise<void> {
  const { now, request, role, status, tell } = turn;
  if (role !== 'requester') throw errors.not_found();
  if (status === 'open') return;
  if (!mayReopen({ status, endedAt: request.endedAt }, now)) throw helpErrors.help_ended();

  if (request.helperId) {
    await standDown(turn, request.helperId);
    await tell([request.helperId], news.replaced());
  }
  await askAgain(turn);
}

/** Whoever is blocked gets the news of an ordinary withdrawal or reopening, which does not give the block away. */
export async function separate(turn: Turn, blockerId: string, blockedId: string): Promise<void> {
  const { request, status, tell } = turn;
  const { helperId } = request;
  if (status !== 'accepted' || !helperId || ![blockerId, blockedId].includes(helperId)) return;

  await handBack(turn, helperId);
  await tell([blockedId], helperId === blockerId ? news.withdrawn() : news.replaced());
}

export async function widen({ platform, trx, request, role, status, change }: Turn): Promise<void> {
  if (role !== 'requester') throw errors.not_found();
  if (status !== 'open') throw status === 'accepted' ? helpErrors.help_taken() : helpErrors.help_ended();
  if (request.radiusKm === MAX_RADIUS_KM) return;

  await broadcast(platform, trx, await change({ radiusKm: MAX_RADIUS_KM }), await recipientsOf(trx, request.id));
}

export async function cancel({ trx, now, request, role, status, change, tell }: Turn): Promise<void> {
  if (role !== 'requester') throw errors.not_found();
  if (!isUnderWay({ status })) return;

  await change({ outcome: 'cancelled', endedAt: now });
  const waiting = request.helperId ? [request.helperId] : await recipientsOf(trx, request.id, { stoodDown: false });
  await tell(waiting, news.cancelled());
}

export async function resolve({ trx, now, request, role, status, change, tell }: Turn): Promise<void> {
  if (role !== 'requester' && role !== 'helper') throw errors.not_found();
  if (status === 'resolved') return;
  if (!isUnderWay({ status })) throw helpErrors.help_ended();
  if (!request.helperId) throw helpErrors.help_not_accepted();

  await change({ outcome: 'resolved', endedAt: now });
  const points = await awardPoints(trx, request, request.helperId, now);
  await tell([request.helperId], news.thanked(points));
  if (role === 'helper') await tell([request.requesterId], news.resolvedByHelper());
}

async function handBack(turn: Turn, helperId: string): Promise<void> {
  await standDown(turn, helperId);
  if (turn.now < instantAfter(turn.request.openedAt, STILL_STRANDED_MS)) await askAgain(turn);
}

async function standDown({ trx, request, change }: Turn, helperId: string): Promise<void> {
  await change({ helperId: null });
  await leaveRoom(trx, roomIdOf('help', request.id), [helperId]);
  await trx
    .insertInto('helpRecipients')
    .values({ requestId: request.id, userId: helperId, stoodDown: true })
    .onConflict((conflict) => conflict.columns(['requestId', 'userId']).doUpdateSet({ stoodDown: true }))
    .execute();
}

async function askAgain({ platform, trx, now, change }: Turn): Promise<void> {
  const reopened = await change({ outcome: null, endedAt: null, reached: 0, ...hourFrom(now) });
  await broadcast(platform, trx, reopened, await recipientsOf(trx, reopened.id, { stoodDown: true }));
}
