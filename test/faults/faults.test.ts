import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { notify } from '../../server/src/features/notifications/notify.ts';
import { until } from '../support/chatSocket.ts';
import { photo } from '../support/files.ts';
import { ACTION_NAMES } from './actions.ts';
import { findLost, findUndelivered } from './audit.ts';
import { startDeployment } from './deployment.ts';
import { startLoad } from './load.ts';

const DRIVERS = 12;

// One load runs through all the faults, and the last test audits it.
let deployment, load;
const owedPushes = [];

beforeAll(async () => {
  deployment = await startDeployment();
  const shape = { drivers: DRIVERS, providers: 50, pauseMs: 150, mix: ACTION_NAMES, photo: await photo() };
  load = await startLoad(deployment, shape);
  await everythingWorks();
});
afterAll(async () => {
  for (const relay of Object.values(deployment.relays)) relay.mend();
  await load?.rest();
  load?.hangUp();
  await deployment.stop();
});

/** Waits until each action has been begun anew and has ended in this way. */
function allEndIn(outcome, actions = ACTION_NAMES) {
  const now = performance.now();
  const latest = (name) => load.attempts.findLast(({ action }) => action === name);
  return until(() => actions.map(latest).every((attempt) => attempt?.startedAt > now && attempt.outcome === outcome));
}
const everythingWorks = () => allEndIn('ok');
const allBut = (actions) => ACTION_NAMES.filter((name) => !actions.includes(name));
const distinct = (attempts, key) => [...new Set(attempts.map((attempt) => attempt[key]))].sort();

/** The attempts that failed from the start of a fault until everything worked again. */
async function failuresDuring(fault) {
  const start = load.attempts.length;
  const failures = () => load.attempts.slice(start).filter(({ outcome }) => outcome !== 'ok');
  await fault(failures);
  await load.settle();
  await everythingWorks();
  return failures();
}

/** Queues a push that no later one replaces, and gives a way to wait for its job to reach a state. */
async function owePush() {
  const { context, db } = deployment.backstage;
  const body = randomUUID();
  const to = [load.pairs[0][0].personId];
  await notify(context, db, { to, topic: 'account', route: '/', compose: () => ({ title: 'Owed', body }) });
  owedPushes.push(body);
  const job = sql`
    select state from pgboss.job, notifications
    where body = ${body} and data -> 'data' -> 'notificationIds' ? notifications.id::text`;
  return (state) => until(async () => (await job.execute(db)).rows[0].state === state);
}

test('when processes are killed in the middle of a push, only the requests under way fail', async () => {
  const failures = await failuresDuring(async () => {
    deployment.relays.push.silence();
    await owePush();
    const pushing = sql`select from pgboss.job where state = 'active' and data ->> 'name' = 'send-pushes'`;
    await until(async () => (await pushing.execute(deployment.backstage.db)).rows.length > 0);
    // Either may hold the job, so both are replaced.
    await Promise.all([deployment.addProcess(), deployment.addProcess()]);
    await Promise.all([deployment.killProcess(), deployment.killProcess()]);
    // What the dead have sent must not arrive after all.
    deployment.relays.push.cut();
    deployment.relays.push.mend();
    await deployment.addProcess();
  });
  expect(failures.filter(({ outcome }) => outcome !== 'offline')).toEqual([]);
  expect(failures.length).toBeLessThanOrEqual(2 * DRIVERS);
});

test('while the database closes its connections, everything answers "unavailable"', async () => {
  const failures = await failuresDuring(async () => {
    deployment.relays.database.cut();
    await allEndIn('unavailable');
    deployment.relays.database.mend();
  });
  expect(distinct(failures, 'outcome')).toEqual(['unavailable']);
});

test('a silent database gives "unavailable" before the app gives up, and a slow query is left to finish', async () => {
  const slowQuery = sql`select 'done' as state from pg_sleep(5)`.execute(deployment.backstage.db);
  const failures = await failuresDuring(async (failuresSoFar) => {
    deployment.relays.database.silence();
    await load.settle();
    await until(() => failuresSoFar().length >= DRIVERS);
    deployment.relays.database.mend();
  });
  expect(distinct(failures, 'outcome')).toEqual(['unavailable']);
  expect((await slowQuery).rows).toEqual([{ state: 'done' }]);
});

test('while the volume is broken, files answer "unavailable" and all else works', async () => {
  const withFiles = ['document', 'download', 'photo'];
  const failures = await failuresDuring(async () => {
    await deployment.volume.break();
    await Promise.all([allEndIn('unavailable', withFiles), allEndIn('ok', allBut(withFiles))]);
    await deployment.volume.mend();
  });
  expect([distinct(failures, 'action'), distinct(failures, 'outcome')]).toEqual([withFiles, ['unavailable']]);
});

test('while mail and push are down, sign-in says so, pushes wait and all else works', async () => {
  const { smtp, push } = deployment.relays;
  const failures = await failuresDuring(async () => {
    for (const relay of [smtp, push]) relay.cut();
    const jobIs = await owePush();
    await Promise.all([allEndIn('mail_failed', ['signIn']), allEndIn('ok', allBut(['signIn']))]);
    await jobIs('retry');
    for (const relay of [smtp, push]) relay.mend();
  });
  expect([distinct(failures, 'action'), distinct(failures, 'outcome')]).toEqual([['signIn'], ['mail_failed']]);
});

test('nothing that was acknowledged is lost, and every message and push arrives', async () => {
  await load.rest();
  expect(await findLost(load.pairs)).toEqual([]);

  const owed = () => [
    ...findUndelivered(deployment, load.pairs),
    ...owedPushes.filter((text) => !deployment.pushed.has(text)),
  ];
  await until(() => owed().length === 0).catch(() => undefined);
  expect(owed()).toEqual([]);

  const unfinished = sql`select from pgboss.job where state <> 'completed' and data ->> 'name' = 'send-pushes'`;
  await until(async () => (await unfinished.execute(deployment.backstage.db)).rows.length === 0);
});
