import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const TAKES_TURNS = Platform.OS === 'ios';
const FADE_OUT_MS = 550;

let freeAt = 0;

/** False while the last modal fades out. iOS ignores one that is presented then, and React Native never tries again. */
export function useTurnToPresent(): boolean {
  const [hasTurn, setHasTurn] = useState(!TAKES_TURNS);
  useEffect(() => {
    if (!TAKES_TURNS) return;
    const timer = setTimeout(() => setHasTurn(true), Math.max(0, freeAt - performance.now()));
    return () => {
      clearTimeout(timer);
      freeAt = performance.now() + FADE_OUT_MS;
    };
  }, []);
  return hasTurn;
}
