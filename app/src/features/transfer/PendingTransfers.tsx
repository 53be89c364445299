import type { ReactNode } from 'react';

export const PendingTransfers = (): ReactNode => null;
