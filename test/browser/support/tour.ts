import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { button, link } from './actions.ts';

type Step = (page: Page) => Promise<void>;

const startingWith = (name: string) => new RegExp(`^${name}`);
const spinners = (page: Page) => page.getByRole('progressbar').and(page.locator(':not([aria-valuenow])'));
const pathOf = (page: Page) => new URL(page.url()).pathname;

/** Checks the screen in view with axe, then takes the steps. */
export async function tour(page: Page, ...steps: Step[]) {
  await expect(page.getByRole('heading', { level: 1 })).toHaveCount(1);
  await expect(spinners(page)).toHaveCount(0);
  // What is hovered over is a little faint.
  await page.mouse.move(0, 0);
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await globalThis.axe.run({ resultTypes: ['violations'] })).violations,
  );
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(serious, `axe on ${page.url()}`).toEqual([]);
  for (const step of steps) await step(page);
}

/** Follows a link, and returns by the browser's Back button. */
export const visit =
  (name: string, ...steps: Step[]): Step =>
  async (page) => {
    const from = pathOf(page);
    await link(page, startingWith(name)).first().click();
    await expect.poll(() => pathOf(page), name).not.toBe(from);
    await tour(page, ...steps);
    await page.goBack();
    await expect.poll(() => pathOf(page), `Back from ${name}`).toBe(from);
  };

export const tab =
  (name: string, ...steps: Step[]): Step =>
  async (page) => {
    await page.getByRole('tab', { name }).press('Space');
    await expect(page.getByRole('tab', { name, selected: true })).toBeInViewport({ ratio: 0.99 });
    await tour(page, ...steps);
  };

export const dialog =
  (opener: string): Step =>
  async (page) => {
    await button(page, startingWith(opener)).first().click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await tour(page);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  };

export const after =
  (buttonName: string, step: Step): Step =>
  async (page) => {
    await button(page, buttonName).click();
    await step(page);
  };
