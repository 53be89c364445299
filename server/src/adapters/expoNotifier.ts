import ky from 'ky';
import { z } from 'zod';
import { inChunksOf } from '@garage/core/api/chunks';
import type { Notifier, PushOutcome, PushReceipt } from '../ports/notifier.ts';

const PUSHES_PER_REQUEST = 100;
const RECEIPTS_PER_REQUEST = 300;

const report = z.object({
  status: z.enum(['ok', 'error']),
  id: z.string().optional(),
  details: z.object({ error: z.string().optional() }).optional(),
});

function noteFailure(outcome: PushOutcome, token: string, reported: z.infer<typeof report> | undefined): void {
  if (reported?.status !== 'error') return;
  // Only the error's name is kept: Expo's message quotes the token.
  if (reported.details?.error === 'DeviceNotRegistered') outcome.deadTokens.push(token);
  else outcome.failures.push(reported.details?.error ?? 'Unknown');
}

/** Sends through Expo's push service, whose API lies under `url`. */
export function expoNotifier(url: string, accessToken: string): Notifier {
  const post = (path: string, json: unknown): Promise<unknown> =>
    ky
      .post(`${url}/${path}`, {
        json,
        headers: { authorization: `Bearer ${accessToken}` },
        retry: { limit: 2, methods: ['post'], statusCodes: [429, 500, 502, 503, 504], maxRetryAfter: 10_000 },
      })
      .json();

  return {
    async send(pushes) {
      const outcome: PushOutcome = { deadTokens: [], failures: [] };
      const receipts: PushReceipt[] = [];
      for (const chunk of inChunksOf(PUSHES_PER_REQUEST, pushes)) {
        const messages = chunk.map(({ token, title, body, route, ttlSeconds }) => ({
          to: token,
          title,
          body,
          data: { route },
          ttl: ttlSeconds,
          sound: 'default',
          priority: 'high',
          channelId: 'default',
        }));
        const { data: tickets } = z.object({ data: z.array(report) }).parse(await post('send', messages));
        chunk.forEach(({ token }, index) => {
          const ticket = tickets[index];
          if (ticket?.status === 'ok' && ticket.id) receipts.push({ id: ticket.id, token });
          noteFailure(outcome, token, ticket);
        });
      }
      return { ...outcome, receipts };
    },

    async checkReceipts(receipts) {
      const outcome: PushOutcome = { deadTokens: [], failures: [] };
      for (const chunk of inChunksOf(RECEIPTS_PER_REQUEST, receipts)) {
        const answer = await post('getReceipts', { ids: chunk.map(({ id }) => id) });
        const { data } = z.object({ data: z.record(z.string(), report) }).parse(answer);
        for (const { id, token } of chunk) noteFailure(outcome, token, data[id]);
      }
      return outcome;
    },
  };
}
