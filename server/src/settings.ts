import { accessSync, constants, mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import type { ModelSettings } from './adapters/openAiAnalyzer.ts';
import { DEFAULT_STORAGE_QUOTA_MB } from './platform/files.ts';

export const LOCAL_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/garage';
export const LOCAL_FILES_DIR = fileURLToPath(new URL('../../.data/files', import.meta.url));
export const WEBSITE_DIR = fileURLToPath(new URL('../../app/dist', import.meta.url));
export const DEFAULT_MAP_STYLE_URL = 'https://tiles.openfreemap.org/styles/liberty';

// Catches what people type to get past a length check: few letters, a repeated piece, or a placeholder.
const looksRandom = (secret: string): boolean =>
  secret.length >= 32 && new Set(secret).size >= 10 && !/^(.+)\1+$|change.?me|password/i.test(secret);

// Browsers give the website its database and offline copy only at such an address.
const isSecureOrigin = (url: string): boolean =>
  /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])([:/]|$))/i.test(url);

function canStoreIn(folder: string): boolean {
  try {
    mkdirSync(folder, { recursive: true });
    accessSync(folder, constants.W_OK);
    return true;
  } catch {
    return false;
  }
}

/** Has one message, whether the setting is missing or wrong. */
const setting = (isValid: (value: string) => boolean, message: string): z.ZodString =>
  z.string(message).refine(isValid, message);

const listOf = (item: z.ZodType, message: string): z.ZodType<string[]> =>
  z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((items) => z.array(item).safeParse(items).success, message);

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
const networkRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith('/0'));
const count = z.coerce.number('must be a whole number above 0').int().positive();

const environment = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }),
  SESSION_SECRET: setting(looksRandom, 'must be at least 32 random characters: make it with `openssl rand -hex 32`'),
  PUBLIC_URL: setting(
    (url) => URL.canParse(url) && isSecureOrigin(url),
    "must be the website's https:// address (http:// works only at localhost)",
  ),
  FILES_DIR: setting(canStoreIn, 'must name a writable folder for photos and documents'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string('must be the address that mail comes from').includes('@'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
  TRUSTED_PROXIES: listOf(networkRange, 'must list network addresses or ranges, such as 127.0.0.1,10.0.0.0/8'),
  REQUESTS_PER_MINUTE: count.default(3000),
  STORAGE_QUOTA_MB: count.default(DEFAULT_STORAGE_QUOTA_MB),
  MAP_STYLE_URL: z.union([z.literal(''), webAddress], 'must be an address, or empty').default(DEFAULT_MAP_STYLE_URL),
  MAP_TILE_URLS: listOf(webAddress, 'must list http:// or https:// addresses'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  EXPO_PUSH_URL: webAddress.default('https://exp.host/--/api/v2/push'),
});

const modelEnvironment = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be the address of an OpenAI-compatible API' }),
  AI_MODEL: z.string('must name a model').min(1),
  AI_API_KEY: z.string().optional(),
});

const namesModel = (env: NodeJS.ProcessEnv): boolean => Boolean(env.AI_BASE_URL) || Boolean(env.AI_MODEL);

/** Throws one message that names every setting at fault. */
function read<Settings>(schema: z.ZodType<Settings>, env: NodeJS.ProcessEnv): Settings {
  const parsed = schema.safeParse(env);
  if (parsed.success) return parsed.data;
  const faults = new Set(parsed.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`));
  throw new Error(['These settings need attention (see docs/operations.md):', ...faults].join('\n'));
}

/** Production's settings. The model's are checked with them. */
export const readSettings = (env: NodeJS.ProcessEnv): z.infer<typeof environment> =>
  read(namesModel(env) ? environment.extend(modelEnvironment.shape) : environment, env);

/** The assistant's model, or null when none is named. */
export function readModelSettings(env: NodeJS.ProcessEnv): ModelSettings | null {
  if (!namesModel(env)) return null;
  const { AI_BASE_URL, AI_MODEL, AI_API_KEY } = read(modelEnvironment, env);
  return { baseUrl: AI_BASE_URL, model: AI_MODEL, apiKey: AI_API_KEY };
}
