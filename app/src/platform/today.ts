import { create } from 'zustand';
import { dayOf, type Day } from '@garage/core/measures/days';
import { onForeground } from './foreground';

export const today = (): Day => dayOf(new Date());

/** Today, redrawn when the app is opened on a later day. */
export const useToday = create<Day>(today);
onForeground(() => useToday.setState(today(), true));
