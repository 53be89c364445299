import type { ReactNode } from 'react';

export const SosShortcut = (): ReactNode => null;
