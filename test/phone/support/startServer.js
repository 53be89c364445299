export default async function startServerForPhones() {
  const { startServer } = await import('../../support/server.ts');
  const { samplesForRoutes } = await import('./samples.ts');
  globalThis.phoneServer = await startServer();
  process.env.EXPO_PUBLIC_API_URL = globalThis.phoneServer.url;
  process.env.PHONE_SAMPLES = JSON.stringify(await samplesForRoutes(globalThis.phoneServer));
}
