import type { ReactNode } from 'react';

export const ParkShortcut = (): ReactNode => null;
