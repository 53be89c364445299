import { CrashedScreen } from '../shell/crashes';

export { CrashedApp as ErrorBoundary } from '../shell/crashes';
export { RootLayout as default } from '../shell/RootLayout';

export const unstable_settings = { screenErrorBoundary: CrashedScreen };
