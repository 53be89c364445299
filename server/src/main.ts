import { expoNotifier } from './adapters/expoNotifier.ts';
import { openAiAnalyzer } from './adapters/openAiAnalyzer.ts';
import { smtpMailer } from './adapters/smtpMailer.ts';
import { systemClock } from './adapters/systemClock.ts';
import { stopOnSignals } from './platform/shutdown.ts';
import { readModelSettings, readSettings, WEBSITE_DIR } from './settings.ts';

async function main(): Promise<void> {
  const env = readSettings(process.env);
  const model = readModelSettings(process.env);
  const { createServer } = await import('./createServer.ts');
  const { http } = await createServer(
    {
      databaseUrl: env.DATABASE_URL,
      filesDir: env.FILES_DIR,
      storageQuotaMb: env.STORAGE_QUOTA_MB,
      logLevel: env.LOG_LEVEL,
      secret: env.SESSION_SECRET,
      publicUrl: new URL(env.PUBLIC_URL).origin,
      websiteDir: WEBSITE_DIR,
      trustedProxies: env.TRUSTED_PROXIES,
      requestsPerMinute: env.REQUESTS_PER_MINUTE,
      mapStyleUrl: env.MAP_STYLE_URL,
      mapTileUrls: env.MAP_TILE_URLS,
    },
    {
      clock: systemClock,
      mailer: smtpMailer(env.SMTP_URL, env.MAIL_FROM),
      notifier: env.EXPO_ACCESS_TOKEN ? expoNotifier(env.EXPO_PUSH_URL, env.EXPO_ACCESS_TOKEN) : null,
      analyzer: model && openAiAnalyzer(model),
      payments: null,
    },
  );
  stopOnSignals(http);
  await http.listen({ host: env.HOST, port: env.PORT });
}

await main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
