import { msg } from '@lingui/core/macro';
import { ApiError } from '@garage/core/api/errors';
import { deleteRecord } from '../../../store/garage/edits';
import type { OpenGarage } from '../../../store/garage/openGarage';
import type { ErrorTexts } from '../../../ui/errorText';

export const sendingTexts: ErrorTexts = {
  unsent_changes: msg`Some of your changes have not reached the server yet. Try again in a moment.`,
};

/** Resolves once the server has the garage as this device shows it. */
export async function sendEverything(garage: OpenGarage): Promise<void> {
  // A delete is held back while Undo is on offer, and a paper that looks removed must not go to a buyer.
  for (const { table, id } of await garage.db.all('deletions')) await deleteRecord(garage, table, id);
  await garage.sync.syncNow();
  if (garage.contents.getState().unsent > 0) throw new ApiError(0, 'unsent_changes', 'Some changes are still unsent.');
}
