import { errors } from '@garage/core/api/errors';
import { DAY_MS, instantAfter } from '@garage/core/measures/time';
import { createPin, deletePin, getPin } from '@garage/core/pins/contracts';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { areBlocked } from '../people/blocks.ts';
import { addPin, livePin, removePin, type PinHooks } from './pins.ts';

// Long enough for an operator to work a report about one.
const EXPIRED_KEPT_MS = 30 * DAY_MS;

export function registerPins(api: Api, context: Context, hooks: PinHooks): void {
  const { db, clock, jobs } = context;

  api.handle(createPin, ({ userId, body }) => addPin(context, userId, body));
  api.handle(getPin, async ({ userId, params }) => {
    const pin = await livePin(db, clock.now(), params.pinId);
    if (await areBlocked(db, userId, pin.author.id)) throw errors.not_found();
    return pin;
  });
  api.handle(deletePin, async ({ userId, params }) => {
    if (!(await removePin(context, params.pinId, { ...hooks, authorId: userId }))) throw errors.not_found();
  });

  jobs.every('37 3 * * *', 'forget-expired-pins', () =>
    db.deleteFrom('pins').where('expiresAt', '<', instantAfter(clock.now(), -EXPIRED_KEPT_MS)).execute(),
  );
}
