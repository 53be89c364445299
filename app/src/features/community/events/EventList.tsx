import type { ReactNode } from 'react';

export const EventList = (): ReactNode => null;
