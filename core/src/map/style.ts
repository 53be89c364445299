import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';

export const getMapStyle = endpoint({
  method: 'GET',
  path: '/map/style',
  summary: "Read the address of the street map's style; empty means the bundled outline alone",
  public: true,
  response: z.object({ url: z.string() }),
});
