import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { askForCompass, compassNeedsConsent, watchHeading } from './compass';

interface Compass {
  /** Whole degrees clockwise from north, or null where there is no compass. */
  heading: number | null;
  /** Present while a tap could still switch the compass on. */
  ask?: () => Promise<unknown>;
}

/** Follows the compass while the screen is in view. Enable it only once location is allowed. */
export function useCompass({ enabled }: { enabled: boolean }): Compass {
  const isWanted = useIsFocused() && enabled;
  const [heading, setHeading] = useState<number | null>(null);
  const [wasAsked, setWasAsked] = useState(false);

  useEffect(() => {
    if (isWanted) return watchHeading((degrees) => setHeading(Math.round(degrees)));
  }, [isWanted, wasAsked]);

  const canAsk = enabled && heading === null && !wasAsked && compassNeedsConsent();
  return { heading, ask: canAsk ? () => askForCompass().finally(() => setWasAsked(true)) : undefined };
}
