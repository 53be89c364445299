import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/database.ts';

export const registerTransfer: (
  api: Api,
  context: Context,
  hooks: { onTransfer: ((context: Context, trx: Transaction, vehicleId: string) => Promise<void>)[] },
) => void = () => undefined;
