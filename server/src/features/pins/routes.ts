import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';

export const registerPins: (
  api: Api,
  context: Context,
  hooks: { beforeRemoval: (platform: Platform, trx: Transaction, pinId: string) => Promise<void> },
) => void = () => undefined;
