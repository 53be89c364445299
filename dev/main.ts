// The development entry: the real server with stand-ins for outside services, sample data, and Expo.
import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import cors from '@fastify/cors';
import { openAiAnalyzer } from '../server/src/adapters/openAiAnalyzer.ts';
import { createServer } from '../server/src/createServer.ts';
import {
  DEFAULT_MAP_STYLE_URL,
  LOCAL_DATABASE_URL,
  LOCAL_FILES_DIR,
  readModelSettings,
} from '../server/src/settings.ts';
import { registerConsole } from './console/routes.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { DEMO_ACCOUNTS } from './samples/accounts.ts';
import { loadSamples } from './samples/loadSamples.ts';
import { createStandIns } from './standIns/standIns.ts';

const {
  DATABASE_URL = LOCAL_DATABASE_URL,
  FILES_DIR = LOCAL_FILES_DIR,
  MAP_STYLE_URL = DEFAULT_MAP_STYLE_URL,
} = process.env;
const { PORT = '3000', WEB_PORT = '8081' } = process.env;
const websiteUrl = `http://localhost:${WEB_PORT}`;

function giveUp(...lines: string[]): never {
  console.error(lines.join('\n'));
  process.exit(1);
}

await createDatabaseIfMissing(DATABASE_URL).catch((error: Error & { code?: string }) =>
  giveUp(
    `PostgreSQL cannot be used at ${URL.parse(DATABASE_URL)?.host ?? 'DATABASE_URL'}: ${error.message || error.code}`,
    'Start PostgreSQL 15 or later, or say where it runs and how to sign in to it:',
    '  DATABASE_URL=postgres://user:password@host:5432/garage npm run dev',
  ),
);

const model = await Promise.try(readModelSettings, process.env).catch((error: Error) => giveUp(error.message));
const standIns = createStandIns();
standIns.mailer.onMail = ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`);

const { http, context } = await createServer(
  {
    databaseUrl: DATABASE_URL,
    filesDir: FILES_DIR,
    logLevel: 'warn',
    secret: 'development only',
    publicUrl: websiteUrl,
    websiteDir: null,
    trustedProxies: [],
    requestsPerMinute: 1_000_000,
    mapStyleUrl: MAP_STYLE_URL,
    mapTileUrls: [],
  },
  { ...standIns, ...(model && { analyzer: openAiAnalyzer(model) }) },
);
// Here Expo serves the website, from another port.
await http.register(cors, { origin: new RegExp(`:${WEB_PORT}$`), methods: '*', maxAge: 600 });
await registerConsole(http, standIns, websiteUrl);
await http
  .listen({ host: '0.0.0.0', port: Number(PORT) })
  .catch((error: Error) => giveUp(`The API cannot start: ${error.message}`, 'Choose another port with PORT.'));
await loadSamples({ context, url: `http://127.0.0.1:${PORT}` });

console.log(`
  Website      ${websiteUrl}
  Dev console  http://localhost:${PORT}/dev
  API          http://localhost:${PORT}/api/openapi.json

  Sign in as ${DEMO_ACCOUNTS.owner.email} to look around. Codes show here and in the dev console.
`);

const expo = spawn(
  process.execPath,
  [fileURLToPath(import.meta.resolve('expo/bin/cli')), 'start', '--port', WEB_PORT],
  {
    cwd: new URL('../app', import.meta.url),
    env: { ...process.env, EXPO_PUBLIC_API_PORT: PORT },
    stdio: 'inherit',
  },
);
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
expo.on('exit', (code) => void http.close().then(() => process.exit(code ?? 0)));
