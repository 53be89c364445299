import type { Platform } from '../../platform/platform.ts';
import { separate } from './steps.ts';
import { takeTurn } from './turns.ts';

/** Neither of the two is left helping the other, whose messages they no longer get. */
export async function endHelpBetween(platform: Platform, blockerId: string, blockedId: string): Promise<void> {
  // Also those with no helper yet: the turn waits for an acceptance that began before the block.
  const requests = await platform.db
    .selectFrom('helpRequests')
    .select(['id', 'requesterId'])
    .where('requesterId', 'in', [blockerId, blockedId])
    .where('outcome', 'is', null)
    .execute();
  for (const { id, requesterId } of requests) {
    await takeTurn(platform, requesterId, id, (turn) => separate(turn, blockerId, blockedId));
  }
}
