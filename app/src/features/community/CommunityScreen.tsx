import type { ReactNode } from 'react';

export const CommunityScreen = (): ReactNode => null;
