import * as Location from 'expo-location';

/** On a phone, the permission for location covers the compass. */
export const compassNeedsConsent = (): boolean => false;
export const askForCompass = (): Promise<unknown> => Promise.resolve();

/** Reports where the top of the device points, in degrees clockwise from north. Without a compass it stays silent. */
export function watchHeading(onHeading: (degrees: number) => void): () => void {
  const watching = Location.watchHeadingAsync(({ trueHeading, magHeading }) => {
    // True north needs a position, and is negative until there is one.
    const heading = trueHeading >= 0 ? trueHeading : magHeading;
    if (heading >= 0) onHeading(heading);
  }).catch(() => null);
  return () => void watching.then((subscription) => subscription?.remove());
}
