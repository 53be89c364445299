import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { requiredText } from '../api/fields.ts';
import { position, positionQuery } from '../measures/geo.ts';
import { pin, PIN_KINDS, type Pin } from '../pins/contracts.ts';
import { PROVIDER_KINDS, providerSummary } from '../providers/listing.ts';

export const SPOT_KINDS = [...PROVIDER_KINDS, ...PIN_KINDS] as const;
export type SpotKind = (typeof SPOT_KINDS)[number];

/** Anything that stands on the map. */
const spot = z.discriminatedUnion('kind', [providerSummary, pin]);
export type Spot = z.infer<typeof spot>;

export const isPin = (candidate: Spot): candidate is Pin => 'author' in candidate;

/** Its kind is null when it holds several. */
const cluster = position.extend({ count: z.int(), kind: z.enum(SPOT_KINDS).nullable() });
export type Cluster = z.infer<typeof cluster>;

export const NEARBY_SPOTS = 50;
export const MAP_SEARCH_LENGTH = 100;

const anyKind = `(${SPOT_KINDS.join('|')})`;
/** Separated by commas. */
const kinds = z
  .string()
  .max(100)
  .regex(new RegExp(`^${anyKind}(,${anyKind})*$`))
  .default(SPOT_KINDS.join());

const { lat, lng } = positionQuery.shape;

export const getMapArea = endpoint({
  method: 'GET',
  path: '/map/area',
  summary:
    'Read the providers and pins in and just around an area; those that would overlap at the zoom come as clusters',
  query: z.object({
    west: lng,
    south: lat,
    east: lng,
    north: lat,
    zoom: z.coerce.number<number>().min(0).max(22),
    kinds,
  }),
  response: z.object({ spots: z.array(spot), clusters: z.array(cluster) }),
});

export const listNearbySpots = endpoint({
  method: 'GET',
  path: '/map/nearby',
  summary: `List the nearest ${NEARBY_SPOTS} providers and pins`,
  query: positionQuery.extend({ kinds }),
  response: z.array(spot),
});

export const searchMap = endpoint({
  method: 'GET',
  path: '/map/search',
  summary: 'Find providers of any kind by name or address, in Georgian, Latin or Cyrillic letters, nearest first',
  query: positionQuery.extend({ text: requiredText(MAP_SEARCH_LENGTH) }),
  response: z.array(providerSummary),
});
