import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { useQuery } from '@tanstack/react-query';
import ky from 'ky';
import { z } from 'zod';
import { getMapStyle } from '@garage/core/map/style';
import { api } from '../api';
import { remembered } from '../remembered';

const lastKnown = remembered('device', 'mapStyle', { url: '' });

// As much as joining it to the outline relies on. MapLibre checks the rest.
const streetStyle = z.looseObject({ sources: z.looseObject({}), layers: z.array(z.looseObject({ type: z.string() })) });

async function fetchStreetStyle(): Promise<StyleSpecification | null> {
  // The tile server may well answer while ours does not.
  await api.call(getMapStyle).then(
    (style) => lastKnown.setState(style),
    () => undefined,
  );
  const { url } = lastKnown.getState();
  if (!url) return null;
  return streetStyle.parse(
    await ky(url, { fetch: (...request) => fetch(...request) }).json(),
  ) as unknown as StyleSpecification;
}

/** The operator's street style, or null while it loads, when it fails, and where there is none. */
export function useStreetStyle(isWanted: boolean): StyleSpecification | null {
  const { data } = useQuery({
    queryKey: ['street-style'],
    queryFn: fetchStreetStyle,
    enabled: isWanted,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return (isWanted && data) || null;
}
