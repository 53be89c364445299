/** A browser has no home-screen widgets. */
export const startWidget = (): void => undefined;
