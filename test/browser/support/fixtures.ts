import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { User } from '../../../dev/users.ts';
import { WEBSITE_DIR } from '../../../server/src/settings.ts';
import { signedInStorage } from '../../support/browserSession.ts';
import { startServer, type TestServer } from '../../support/server.ts';

interface Visit extends BrowserContextOptions {
  path?: string;
  /** Where the browser is. Without it, location is denied. */
  at?: { lat: number; lng: number };
}

interface Fixtures {
  /** This test's own server and database, serving the built website. */
  server: TestServer;
  /** Opens a new browser, signed in as the user, or signed out for null. */
  open: (user: User | null, visit?: Visit) => Promise<Page>;
}

// Chromium itself logs each refused or failed request.
const NETWORK_NOISE =
  /Failed to load resource|WebSocket connection to|GL Driver Message|Service Worker registration blocked/;

export const test = base.extend<Fixtures>({
  async server({}, use) {
    const server = await startServer({ settings: { websiteDir: WEBSITE_DIR } });
    await use(server);
    await server.stop();
  },

  async open({ browser, server }, use) {
    const contexts = [];
    const complaints = [];
    await use(async (user, { path = '/', at, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        ...(user && { storageState: signedInStorage(server.url, user) }),
        ...(at
          ? { permissions: ['geolocation'], geolocation: { latitude: at.lat, longitude: at.lng, accuracy: 10 } }
          : { permissions: [] }),
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (failure) => complaints.push(failure.error().stack));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !NETWORK_NOISE.test(message.text()))
          complaints.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(complaints, 'the console stays clean').toEqual([]);
  },
});

export { expect };
