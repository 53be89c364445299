import { hasCode } from '@garage/core/api/errors';
import { pruneFiles, sendUploads } from './files';
import { freezeChanges } from './outbox';
import { pull, type OnProgress } from './pull';
import { sendOutbox } from './push';
import { adoptRestoredServer } from './restore';
import type { Garage } from './schema';

/** One round of the protocol in docs/sync.md. Rounds of one device must not overlap. */
export async function syncOnce(garage: Garage, onProgress?: OnProgress): Promise<void> {
  try {
    // An unanswered batch goes first: the server may have applied it, and a pull would mix that with later edits.
    await sendOutbox(garage);
    await freezeChanges(garage);
    await sendOutbox(garage);
    await pull(garage, onProgress);
  } catch (error) {
    if (!hasCode(error, 'server_restored')) throw error;
    await adoptRestoredServer(garage);
  }
  await sendUploads(garage);
  await pruneFiles(garage);
}
