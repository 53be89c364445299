// Safari has a heading of its own, and gives it only after asking, which takes a tap.
type Orientation = DeviceOrientationEvent & { webkitCompassHeading?: number };
const consent = globalThis.DeviceOrientationEvent as { requestPermission?: () => Promise<unknown> } | undefined;

const EVENTS = ['deviceorientationabsolute', 'deviceorientation'] as const;

export const compassNeedsConsent = (): boolean => navigator.maxTouchPoints > 0 && Boolean(consent?.requestPermission);
export const askForCompass = async (): Promise<unknown> => consent?.requestPermission?.();

export function watchHeading(onHeading: (degrees: number) => void): () => void {
  function report({ webkitCompassHeading, absolute, alpha }: Orientation): void {
    // `alpha` runs anticlockwise, and starts at north only when it is absolute.
    const heading = webkitCompassHeading ?? (absolute && alpha !== null ? 360 - alpha : -1);
    if (heading >= 0) onHeading((heading + screen.orientation.angle) % 360);
  }
  for (const name of EVENTS) window.addEventListener(name, report);
  return () => {
    for (const name of EVENTS) window.removeEventListener(name, report);
  };
}
