import type { ReactNode } from 'react';

export const PlanRow = (): ReactNode => null;
