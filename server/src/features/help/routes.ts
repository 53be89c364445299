import * as contracts from '@garage/core/help/contracts';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { pointsOf } from './points.ts';
import { allowanceOf, nearbyRequests, ownRequests, requestFor } from './reads.ts';
import { closeExpiredRequests, sendRequest } from './sending.ts';
import { driverOf, forgetOldPositions, move, optIn, optOut, setRadius, settingsOf } from './settings.ts';
import { accept, cancel, reopen, resolve, widen, withdraw } from './steps.ts';
import { takeTurn } from './turns.ts';

const STEPS = [
  [contracts.acceptHelpRequest, accept],
  [contracts.withdrawHelp, withdraw],
  [contracts.reopenHelpRequest, reopen],
  [contracts.widenHelpRequest, widen],
  [contracts.cancelHelpRequest, cancel],
  [contracts.resolveHelpRequest, resolve],
] as const;

export function registerHelp(api: Api, context: Context): void {
  const { db, jobs } = context;

  api.handle(contracts.getHelpSettings, ({ userId }) => settingsOf(context, userId));
  api.handle(contracts.setHelpRadius, ({ userId, body }) => setRadius(context, userId, body.radiusKm));
  api.handle(contracts.optInToHelp, ({ userId, body }) => optIn(context, userId, body));
  api.handle(contracts.optOutOfHelp, ({ userId }) => optOut(context, userId));
  api.handle(contracts.moveHelper, ({ userId, body }) => move(context, userId, body));

  api.handle(contracts.requestHelp, ({ userId, body }) => sendRequest(context, userId, body));
  api.handle(contracts.listHelpRequests, async ({ userId }) => {
    const driver = await driverOf(context, db, userId);
    return {
      mine: await ownRequests(db, driver),
      nearby: await nearbyRequests(db, driver),
      allowance: await allowanceOf(db, driver),
    };
  });
  api.handle(contracts.getHelpRequest, async ({ userId, params }) =>
    requestFor(db, await driverOf(context, db, userId), params.requestId),
  );
  for (const [contract, step] of STEPS) {
    api.handle(contract, ({ userId, params }) => takeTurn(context, userId, params.requestId, step));
  }

  api.handle(contracts.getPoints, ({ userId }) => pointsOf(db, userId));

  jobs.every('* * * * *', 'close-expired-help-requests', () => closeExpiredRequests(context));
  jobs.every('47 * * * *', 'forget-old-helper-positions', () => forgetOldPositions(context));
}
