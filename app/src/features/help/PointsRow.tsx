import type { ReactNode } from 'react';

export const PointsRow = (): ReactNode => null;
