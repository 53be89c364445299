import { Piscina } from 'piscina';
import { errors } from '@garage/core/api/errors';

const MOST_UNFINISHED = 50;
// Above what a dossier of 500 records leaves, so that usual work finds the thread warm.
const LARGEST_KEPT_HEAP_BYTES = 60 * 1024 * 1024;

// One thread bounds the memory that such work can take, and gives it back when idle. A roomy young generation
// would by itself count as a swollen heap.
const newPool = (): Piscina =>
  new Piscina({ minThreads: 0, maxThreads: 1, idleTimeout: 10_000, resourceLimits: { maxYoungGenerationSizeMb: 12 } });
let pool = newPool();
let unfinished = 0;

/**
 * Calls a module's default export on another thread, so that long computing does not hold up other
 * requests. Input and result are copied, so neither can hold functions or class instances.
 */
export async function inWorker<Work extends (input: never) => unknown>(
  module: URL,
  input: Parameters<Work>[0],
): Promise<Awaited<ReturnType<Work>>> {
  if (unfinished === MOST_UNFINISHED) throw errors.unavailable();
  unfinished += 1;
  try {
    return (await pool.run(input, { filename: module.href })) as Awaited<ReturnType<Work>>;
  } finally {
    unfinished -= 1;
    await retireIfSwollen();
  }
}

/** A waiting thread collects no garbage, so what a large job left behind would add to whatever the server does next. */
async function retireIfSwollen(): Promise<void> {
  const used = pool;
  const heap = await used.threads[0]?.getHeapStatistics().catch(() => undefined);
  if (!heap || heap.total_heap_size <= LARGEST_KEPT_HEAP_BYTES || unfinished > 0 || used !== pool) return;
  pool = newPool();
  await used.destroy();
}
