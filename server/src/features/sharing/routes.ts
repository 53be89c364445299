import * as contracts from '@garage/core/sharing/contracts';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { inSnapshot } from '../../platform/reading.ts';
import { recordsOf } from '../garage/reads.ts';
import { viewableVehicle } from './access.ts';
import { garagesSharedWith } from './sharedGarages.ts';
import { endShare, shareGarage, sharesOf } from './shares.ts';

export function registerSharing(api: Api, context: Context): void {
  const { db } = context;

  api.handle(contracts.listShares, ({ userId }) => sharesOf(db, userId));
  api.handle(contracts.shareGarage, ({ userId, body }) => shareGarage(context, userId, body));
  api.handle(contracts.endShare, ({ userId, params }) => endShare(context, userId, params.shareId));

  api.handle(contracts.listSharedGarages, ({ userId }) => garagesSharedWith(db, userId));
  api.handle(contracts.getSharedVehicle, ({ userId, params }) =>
    inSnapshot(db, async (snapshot) => {
      const { owner, vehicle } = await viewableVehicle(snapshot, userId, params.vehicleId);
      return { owner, records: await recordsOf(snapshot, vehicle) };
    }),
  );
}
