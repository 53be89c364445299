import { useEffect, useEffectEvent, useState } from 'react';
import { onReconnect } from '../connection';
import { showFile } from './showing';
import type { Bytes, FileKind } from './types';

export interface ShownFileQuery {
  /** The address to show. */
  data: string | undefined;
  error: unknown;
  refetch: () => void;
}

/** Loads the file named by `key` for as long as it is on screen. */
export function useShownFile(
  key: string | null,
  kind: FileKind,
  load: (key: string) => Promise<Bytes>,
): ShownFileQuery {
  const [result, setResult] = useState<{ key: string; data?: string; error?: unknown }>();
  const [attempt, setAttempt] = useState(0);
  const loadBytes = useEffectEvent(load);

  useEffect(() => {
    if (!key) return;
    let isWanted = true;
    const showing = loadBytes(key).then((bytes) => showFile(bytes, kind));
    showing.then(
      ({ uri }) => isWanted && setResult({ key, data: uri }),
      (error: unknown) => isWanted && setResult({ key, error }),
    );
    return () => {
      isWanted = false;
      showing.then(({ release }) => release()).catch(() => undefined);
    };
  }, [key, kind, attempt]);

  const current = result?.key === key ? result : undefined;
  const hasFailed = Boolean(current?.error);
  useEffect(() => (hasFailed ? onReconnect(() => setAttempt((count) => count + 1)) : undefined), [hasFailed]);

  return { data: current?.data, error: current?.error, refetch: () => setAttempt(attempt + 1) };
}
