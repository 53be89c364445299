import { getMapArea, listNearbySpots, searchMap } from '@garage/core/map/contracts';
import { getMapStyle } from '@garage/core/map/style';
import { listRescuers, RESCUE_KINDS, RESCUERS_KEPT } from '@garage/core/map/rescuers';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { nearestProviders, searchProviders } from '../providers/queries.ts';
import { spotsInArea, spotsNear } from './spots.ts';

const SEARCH_RESULTS = 20;

export function registerMap(api: Api, context: Context): void {
  const { db, settings } = context;

  api.handle(getMapStyle, () => Promise.resolve({ url: settings.mapStyleUrl }));
  api.handle(getMapArea, ({ userId, query: { west, south, east, north, zoom, kinds } }) =>
    spotsInArea(context, { userId, kinds: kinds.split(',') }, [west, south, east, north], zoom),
  );
  api.handle(listNearbySpots, ({ userId, query: { kinds, ...from } }) =>
    spotsNear(context, { userId, kinds: kinds.split(',') }, from),
  );
  api.handle(searchMap, ({ query: { text, ...from } }) => searchProviders(db, from, text, SEARCH_RESULTS));
  api.handle(listRescuers, ({ query }) => nearestProviders(db, query, RESCUE_KINDS, RESCUERS_KEPT));
}
