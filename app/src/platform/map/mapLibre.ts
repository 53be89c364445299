/** On a phone, MapLibre is part of the app. */
export const loadMapLibre = (): Promise<void> => Promise.resolve();
