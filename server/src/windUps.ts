import type { WindUp } from './features/account/deletion.ts';
import { windUpVisits } from './features/booking/windUp.ts';
import { windUpChats } from './features/chat/windUp.ts';
import { windUpEvents } from './features/community/events/windUp.ts';
import { windUpHelp } from './features/help/windUp.ts';
import { windUpPushes } from './features/notifications/windUp.ts';
import { windUpTransfers } from './features/transfer/windUp.ts';

/** What the features do before an account is deleted, whether by its owner or by an operator. */
export const WIND_UPS: WindUp[] = [windUpTransfers, windUpVisits, windUpEvents, windUpHelp, windUpChats, windUpPushes];

/** What the features do once an account is suspended. Whatever can wait for it to be reinstated stays. */
export const SUSPENSION_WIND_UPS: WindUp[] = [windUpHelp];
