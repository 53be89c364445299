import { z } from 'zod';
import { endpoint } from './endpoint.ts';

export const checkHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Check that the server can reach its database',
  public: true,
  response: z.object({ status: z.literal('ok') }),
});
