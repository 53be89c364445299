import { setTimeout as sleep } from 'node:timers/promises';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { addDays } from '@garage/core/measures/days';
import { localMoment } from '@garage/core/measures/localTime';
import type { User } from '../../../dev/users.ts';
import { WEBSITE_DIR } from '../../../server/src/settings.ts';
import { signedInStorage } from '../../support/browserSession.ts';
import { startServer, type TestServer } from '../../support/server.ts';
import { today } from './actions.ts';

interface Visit extends BrowserContextOptions {
  path?: string;
  /** Where the browser is. Without it, location is denied. */
  at?: { lat: number; lng: number };
}

interface Fixtures {
  /** Waits out a midnight that could fall within the test, so that `today()` stays the browsers' day. */
  oneDay: void;
  /** This test's own server and database, serving the built website. */
  server: TestServer;
  /** Opens a new browser, signed in as the user, or signed out for null. */
  open: (user: User | null, visit?: Visit) => Promise<Page>;
}

// Chromium itself logs each refused or failed request.
const NETWORK_NOISE =
  /Failed to load resource|WebSocket connection to|GL Driver Message|Service Worker registration blocked/;

export const test = base.extend<Fixtures>({
  oneDay: [
    async ({}, use, { timeout }) => {
      const untilMidnight = localMoment(addDays(today(), 1)) - Date.now();
      if (untilMidnight < timeout) await sleep(untilMidnight + 1000);
      await use();
    },
    { auto: true, timeout: 0 },
  ],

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
