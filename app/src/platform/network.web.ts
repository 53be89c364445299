// Not NetInfo, which in Chromium listens for a change of connection type and so misses these events.
export function watchNetwork(listener: (hasNetwork: boolean) => void): void {
  const report = (): void => listener(navigator.onLine);
  addEventListener('online', report);
  addEventListener('offline', report);
  report();
}
