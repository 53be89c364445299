import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Stack } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { ErrorState } from '../ui/states';
import { AppFrame } from './AppFrame';

/** Stands in for a screen that threw. The rest of the app goes on working. */
export function CrashedScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen title="Garage Roadside" back="/">
      <ErrorState error={error} onRetry={retry} />
    </Screen>
  );
}

/** Stands in for everything when a layout threw, and took the navigation with it. */
export const CrashedApp = ({ error }: ErrorBoundaryProps): ReactNode => (
  <AppFrame>
    <Stack grow justify="center">
      <ErrorState error={error} onRetry={() => reloadAppAsync()} />
    </Stack>
  </AppFrame>
);
