import type { ReactNode } from 'react';

export const ImportInvitation = (): ReactNode => null;
