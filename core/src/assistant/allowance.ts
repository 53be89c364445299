import { z } from 'zod';
import { addMonths, day, monthOf, type Day } from '../measures/days.ts';
import { plan } from '../plans/contracts.ts';

export const allowance = z.object({ plan, used: z.int(), limit: z.int(), resetsOn: day });
export type Allowance = z.infer<typeof allowance>;

/** The allowance's month as `YYYY-MM`. It turns in UTC, wherever the user is. */
export const allowanceMonth = (now: Date): string => monthOf(now.toISOString());

export const resetDayAfter = (month: string): Day => addMonths(`${month}-01`, 1);

/** Someone whose Plus ended may have used more than the free plan allows. */
export const checksLeft = ({ used, limit }: Allowance): number => Math.max(0, limit - used);
