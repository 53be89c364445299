import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

export { openGarage } from '../store/garage/openGarage';

const routes = require.context('../app');

export const Router = (): ReactNode => <ExpoRoot context={routes} />;
