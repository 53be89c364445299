import type { ReactNode } from 'react';

export const MapScreen = (): ReactNode => null;
