import type pg from 'pg';
import { fromKysely, PgBoss } from 'pg-boss';
import type { Database } from './database.ts';
import type { Logger } from './log.ts';

/** Names a kind of background work and the type of its data. */
export interface Task<Data> {
  name: string;
  data?: Data;
}

interface Payload {
  name: string;
  data?: unknown;
}

// Two queues, so that a long chore never holds up a push.
const TASKS = 'tasks';
const CHORES = 'chores';

// A task is tried for about an hour, to outlast an outage. A chore comes round again anyway.
const RETRIES = {
  [TASKS]: { retryLimit: 65, retryDelay: 1, retryBackoff: true, retryDelayMax: 60 },
  [CHORES]: { retryLimit: 3, retryDelay: 10, retryBackoff: true },
};

// How soon the jobs of a process that died are handed to another.
const HEARTBEAT_SECONDS = 10;
const SUPERVISION = { superviseIntervalSeconds: 5, monitorIntervalSeconds: 4 };

/** Background work, shared by all server processes through PostgreSQL. */
export class Jobs {
  readonly #boss: PgBoss;
  readonly #log: Logger;
  readonly #handlers = new Map<string, (data: never) => Promise<unknown>>();
  readonly #schedules = new Map<string, string>();

  constructor(pool: pg.Pool, log: Logger) {
    this.#log = log;
    this.#boss = new PgBoss({ ...SUPERVISION, db: { executeSql: (text, values) => pool.query(text, values) } });
    this.#boss.on('error', (err) => log.warn({ err }, 'The job queue failed'));
  }

  async connect(): Promise<void> {
    await this.#boss.start();
    for (const [queue, retries] of Object.entries(RETRIES)) {
      // Creating leaves a queue that exists as it is.
      await this.#boss.createQueue(queue);
      await this.#boss.updateQueue(queue, { ...retries, heartbeatSeconds: HEARTBEAT_SECONDS, deleteAfterSeconds: 60 });
    }
  }

  handle<Data>(task: Task<Data>, handler: (data: Data) => Promise<unknown>): void {
    this.#handlers.set(task.name, handler);
  }

  /** Given a transaction, the job exists only if that commits. */
  async enqueue<Data>(db: Database, { name }: Task<Data>, data: Data, delaySeconds = 0): Promise<void> {
    await this.#boss.send(TASKS, { name, data }, { db: fromKysely(db), startAfter: delaySeconds });
  }

  /** Runs a chore on a cron schedule, in one process. Chores tidy and notify; expiry itself is decided on reading. */
  every(cron: string, name: string, chore: () => Promise<unknown>): void {
    this.#handlers.set(name, chore);
    this.#schedules.set(name, cron);
  }

  async run(name: string, data?: unknown): Promise<void> {
    const handler = this.#handlers.get(name);
    if (!handler) throw new Error(`No job is named ${name}`);
    await handler(data as never);
  }

  async startWorking(): Promise<void> {
    for (const [name, cron] of this.#schedules) await this.#boss.schedule(CHORES, cron, { name }, { key: name });
    await this.#work(TASKS, 1);
    await this.#work(CHORES, 10);
  }

  /** Resolves once no job is ready to run. */
  async drain(): Promise<void> {
    await this.#boss.drain(TASKS);
  }

  async stop(): Promise<void> {
    await this.#boss.stop({ graceful: true, timeout: 10_000 });
  }

  async #work(queue: string, pollingIntervalSeconds: number): Promise<void> {
    const options = { batchSize: 20, burstWhenBatchFull: true, pollingIntervalSeconds };
    await this.#boss.work<Payload>(queue, options, async (jobs) => {
      await Promise.all(
        jobs.map(({ id, data: { name, data } }) =>
          this.run(name, data).catch(async (err: unknown) => {
            this.#log.error({ err, job: name }, 'A job failed');
            await this.#boss.fail(queue, id);
          }),
        ),
      );
    });
  }
}
