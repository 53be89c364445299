import type { ReactNode } from 'react';

export const AssistantScreen = (): ReactNode => null;
