import { inWorker } from './workers.ts';

// Its default export is a function, which is all that a worker needs.
const ASSERT = new URL('node:assert');

test('a full queue answers `unavailable`, and takes work again once it has drained', async () => {
  const outcomes = await Promise.allSettled(Array.from({ length: 60 }, () => inWorker(ASSERT, true)));
  expect(outcomes.slice(0, 50).every(({ status }) => status === 'fulfilled')).toBe(true);
  expect(outcomes.at(-1).reason.code).toBe('unavailable');
  await expect(inWorker(ASSERT, true)).resolves.toBeUndefined();
});
