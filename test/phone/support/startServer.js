export default async function startServerForPhones() {
  const { startServer } = await import('../../support/server.ts');
  globalThis.phoneServer = await startServer();
  process.env.EXPO_PUBLIC_API_URL = globalThis.phoneServer.url;
}
