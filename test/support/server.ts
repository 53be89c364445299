import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { registerConsole } from '../../dev/console/routes.ts';
import { createStandIns } from '../../dev/standIns/standIns.ts';
import { signInAs } from '../../dev/users.ts';
import { createServer } from '../../server/src/createServer.ts';
import type { Ports, ServerSettings } from '../../server/src/platform/context.ts';
import type { LogLevel } from '../../server/src/platform/log.ts';
import { createTestDatabase } from './database.ts';

/** The real server on a database and a port of its own, with the stand-ins. `LOG_LEVEL=error` shows its log. */
export async function startServer(overrides: { settings?: Partial<ServerSettings>; ports?: Partial<Ports> } = {}) {
  const database = await createTestDatabase();
  const standIns = createStandIns();
  const settings: ServerSettings = {
    databaseUrl: database.url,
    filesDir: await mkdtemp(join(tmpdir(), 'garage-files-')),
    logLevel: (process.env.LOG_LEVEL as LogLevel | undefined) ?? 'silent',
    secret: randomBytes(32).toString('hex'),
    publicUrl: 'http://127.0.0.1',
    websiteDir: null,
    trustedProxies: [],
    requestsPerMinute: 100_000_000,
    mapStyleUrl: '',
    mapTileUrls: [],
    ...overrides.settings,
  };
  const { http, context } = await createServer(settings, { ...standIns, ...overrides.ports });
  await registerConsole(http, standIns, '/');
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  settings.publicUrl = url;

  return {
    ...standIns,
    url,
    context,
    db: context.db,
    signUp: (username = `user_${randomBytes(4).toString('hex')}`) => signInAs({ context, url }, username),
    async stop() {
      const closing = http.close();
      const hangingUp = setInterval(() => http.server.closeAllConnections(), 50);
      await closing.finally(() => clearInterval(hangingUp));
      await database.drop();
      await rm(settings.filesDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
