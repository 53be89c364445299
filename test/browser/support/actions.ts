import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;
const named = (name: string | RegExp) => ({ name, exact: true });

// Screens beneath the top one stay in the page, hidden.
const inView = (locator: Locator) => locator.filter({ visible: true });

export const button = (scope: Scope, name: string | RegExp) => scope.getByRole('button', named(name));
export const link = (scope: Scope, name: string | RegExp) => scope.getByRole('link', named(name));
export const field = (scope: Scope, label: string) =>
  inView(scope.getByLabel(label, { exact: true }).and(scope.locator('input, textarea')));
export const text = (scope: Scope, content: string | RegExp) => inView(scope.getByText(content)).first();
/** The figure that stands under a label. */
export const stat = (scope: Scope, label: string) => scope.getByRole('group', named(label));

export async function fill(scope: Scope, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

/** Fills the form on screen, saves it, and waits until it has closed. */
export async function save(page: Page, values: Record<string, string> = {}) {
  await fill(page, values);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

export async function select(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog').getByRole('radio', named(option)).click();
}

export async function chooseFile(page: Page, buttonName: string, name: string, bytes: Uint8Array) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

/** Cuts the network once the website has stored itself, so that it can be reloaded. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);

export const synced = (page: Page) => expect(text(page, 'Everything is synced')).toBeVisible();

/** Today on the browsers' calendar. */
export const today = () => new Date().toLocaleDateString('en-CA', { timeZone: 'Asia/Tbilisi' });
