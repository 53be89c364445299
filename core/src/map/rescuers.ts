import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { positionQuery } from '../measures/geo.ts';
import { providerSummary } from '../providers/listing.ts';

/** The providers who come to a stranded driver. */
export const RESCUE_KINDS = ['towing', 'roadside'] as const;
export const RESCUERS_KEPT = 300;

export const listRescuers = endpoint({
  method: 'GET',
  path: '/map/rescuers',
  summary: `List the nearest ${RESCUERS_KEPT} towing and roadside providers, which SOS keeps on the device`,
  public: true,
  query: positionQuery,
  response: z.array(providerSummary),
});
