import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import type { ModelSettings } from './adapters/openAiAnalyzer.ts';

export const LOCAL_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/garage';
export const LOCAL_FILES_DIR = fileURLToPath(new URL('../../.data/files', import.meta.url));
export const WEBSITE_DIR = fileURLToPath(new URL('../../app/dist', import.meta.url));
export const DEFAULT_MAP_STYLE_URL = 'https://tiles.openfreemap.org/styles/liberty';

const environment = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }),
  SESSION_SECRET: z
    .string('must be set: make one with `openssl rand -hex 32`')
    .min(32, 'must have at least 32 characters'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: "must be the website's address" }),
  FILES_DIR: z.string('must name the folder for photos and documents').min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string('must be the address that mail comes from').includes('@'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: z.string().default(''),
  MAP_STYLE_URL: z.union([z.literal(''), z.url()], 'must be an address, or empty').default(DEFAULT_MAP_STYLE_URL),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  EXPO_PUSH_URL: z.url().default('https://exp.host/--/api/v2/push'),
});

const modelEnvironment = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be the address of an OpenAI-compatible API' }),
  AI_MODEL: z.string('must name a model').min(1),
  AI_API_KEY: z.string().optional(),
});

/** Throws one message that names every setting at fault. */
function read<Settings>(schema: z.ZodType<Settings>, env: NodeJS.ProcessEnv, manual: string): Settings {
  const parsed = schema.safeParse(env);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new Error([`These settings need attention (see ${manual}):`, ...faults].join('\n'));
}

/** Production's settings. */
export const readSettings = (env: NodeJS.ProcessEnv): z.infer<typeof environment> =>
  read(environment, env, 'docs/operations.md');

/** The assistant's model, or null when none is named. */
export function readModelSettings(env: NodeJS.ProcessEnv): ModelSettings | null {
  if (!env.AI_BASE_URL && !env.AI_MODEL) return null;
  const { AI_BASE_URL, AI_MODEL, AI_API_KEY } = read(modelEnvironment, env, 'docs/ai.md');
  return { baseUrl: AI_BASE_URL, model: AI_MODEL, apiKey: AI_API_KEY };
}
