import type { Context } from '../../server/src/platform/context.ts';
import type { User } from '../users.ts';
import type { DEMO_ACCOUNTS } from './accounts.ts';

/** What each feature's samples are loaded with. */
export type Demo = Record<keyof typeof DEMO_ACCOUNTS, User> & { context: Context };
