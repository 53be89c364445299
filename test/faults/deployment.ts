import { startServer } from '../support/server.ts';
import { startServerProcess } from '../support/serverProcess.ts';
import { startRelay } from './relay.ts';
import { startMailServer, startPushService } from './services.ts';
import { createVolume } from './volume.ts';

/** Two production processes, with a relay in front of each service that they need. */
export async function startDeployment({ isDatabaseRelayed = true } = {}) {
  const started = new AsyncDisposableStack();
  const backstage = started.adopt(await startServer(), (server) => server.stop());
  // It only sets the scene, and must not take the jobs of the processes under test.
  await backstage.context.jobs.stop();
  const { databaseUrl, filesDir } = backstage.context.settings;

  const volume = await createVolume(filesDir);
  const mailServer = started.use(await startMailServer());
  const pushService = started.use(await startPushService());
  const database = started.use(await startRelay(databaseUrl, 5432));
  const smtp = started.use(await startRelay(mailServer.url));
  const push = started.use(await startRelay(pushService.url));

  const startProcess = () =>
    startServerProcess(backstage, {
      DATABASE_URL: isDatabaseRelayed ? database.url : databaseUrl,
      FILES_DIR: volume.path,
      SMTP_URL: smtp.url,
      EXPO_PUSH_URL: push.url,
      EXPO_ACCESS_TOKEN: 'test',
      TRUSTED_PROXIES: '127.0.0.1',
    });
  const processes = await Promise.all([startProcess(), startProcess()]);
  started.defer(async () => void (await Promise.all(processes.map((server) => server.stop()))));
  let turn = 0;

  return {
    backstage,
    processes,
    volume,
    relays: { database, smtp, push },
    codes: mailServer.codes,
    pushed: pushService.pushed,
    /** The running processes in turn, as a load balancer would choose. */
    nextUrl: () => processes[turn++ % processes.length]?.url ?? '',
    killProcess: () => processes.shift()?.stop('SIGKILL'),
    addProcess: async () => processes.push(await startProcess()),
    stop: () => started.disposeAsync(),
  };
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;
