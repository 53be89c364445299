import type { ReactNode } from 'react';

export const SharedGarages = (): ReactNode => null;
