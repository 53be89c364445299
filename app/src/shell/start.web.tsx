// The website comes in two parts: the sign-in, which a first visit waits for, and all the rest, which then opens
// every screen with no further request.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { startTransition, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { SignInScreen } from '../features/account/SignInScreen';
import { isOpenInAnotherTab } from '../platform/browserTabs';
import { useSession } from '../platform/session';
import { openSql, startSql } from '../store/openSql.web';
import { ErrorState, Loading } from '../ui/states';
import { AppFrame } from './AppFrame';

// Leaves the network to the sign-in's fonts first.
const PREFETCH_AFTER_MS = 500;

const owner = useSession.getState()?.profile.email;
const isReturning = owner !== undefined;
const opensGarage = isReturning && !isOpenInAnotherTab();

// Whoever needs the thing later reports its failure.
const ignore = (): void => undefined;

async function loadRouter(): Promise<ComponentType> {
  // The database's thread is started before any screen is drawn, and reads the garage meanwhile.
  if (opensGarage) openSql('garage').catch(ignore);
  const [{ Router, openGarage }] = await Promise.all([import('./Router.web'), opensGarage && startSql().catch(ignore)]);
  if (opensGarage) openGarage(owner).catch(ignore);
  // Only now, so that storing the whole site does not compete with what the user is waiting for.
  if (!__DEV__ && 'serviceWorker' in navigator) navigator.serviceWorker.register('/sw.js').catch(ignore);
  return Router;
}

function Website(): ReactNode {
  const [loaded, setLoaded] = useState<{ Router?: ComponentType; error?: unknown }>({});
  const [path, setPath] = useState(location.pathname);
  const isAtFrontDoor = useSession((session) => session === null) && !isReturning && path === '/';

  useEffect(() => {
    const load = (): void =>
      void loadRouter().then(
        // As a transition, drawing pauses for the database's messages.
        (Router) => startTransition(() => setLoaded({ Router })),
        (error: unknown) => setLoaded({ error }),
      );
    if (!isAtFrontDoor) return load();
    const timer = setTimeout(load, PREFETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isAtFrontDoor]);

  function enterAt(href: string): void {
    history.replaceState(null, '', href);
    setPath(href);
  }

  if (loaded.Router && !isAtFrontDoor) return <loaded.Router />;
  // The screens come from the device then, and drawing a spinner first would only hold them up.
  if (isReturning && !loaded.error) return null;
  return (
    <AppFrame>
      {isAtFrontDoor ? (
        <SignInScreen onOpen={enterAt} />
      ) : loaded.error ? (
        <ErrorState error={loaded.error} onRetry={() => location.reload()} />
      ) : (
        <Loading />
      )}
    </AppFrame>
  );
}

registerRootComponent(Website);
// Only after that call, which loads Expo, and with it what `import()` needs.
if (isReturning) loadRouter().catch(ignore);
