import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';

export const registerChat: (
  api: Api,
  context: Context,
  hooks: { rooms: Record<'community' | 'dm' | 'help', unknown> },
) => Promise<void> = () => Promise.resolve();
