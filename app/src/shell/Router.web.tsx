import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

const routes = require.context('../app');

export const Router = (): ReactNode => <ExpoRoot context={routes} />;
