import * as contracts from '@garage/core/transfer/contracts';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { acceptTransfer, callOffTransfer, type OnTransfer } from './answers.ts';
import { expireOffers } from './expiry.ts';
import { offerTransfer, transfersOf } from './offers.ts';

export function registerTransfer(api: Api, context: Context, { onTransfer }: { onTransfer: OnTransfer[] }): void {
  api.handle(contracts.listTransfers, ({ userId }) => transfersOf(context, userId));
  api.handle(contracts.offerTransfer, ({ userId, body }) => offerTransfer(context, userId, body));

  api.handle(contracts.acceptTransfer, ({ userId, params }) =>
    acceptTransfer(context, userId, params.transferId, onTransfer),
  );
  api.handle(contracts.declineTransfer, ({ userId, params }) =>
    callOffTransfer(context, { ...params, userId, status: 'declined' }),
  );
  api.handle(contracts.cancelTransfer, ({ userId, params }) =>
    callOffTransfer(context, { ...params, userId, status: 'cancelled' }),
  );

  context.jobs.every('*/10 * * * *', 'expire-transfer-offers', () => expireOffers(context));
}
