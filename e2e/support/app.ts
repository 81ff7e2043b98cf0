import {test as base, expect, type Locator, type Page} from '@playwright/test';

/** The moment at which every browser test begins: noon on 15 June 2026 in Berlin. */
export const START = Date.parse('2026-06-15T10:00:00Z');

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', {name, exact: true});
export const field = (scope: Page | Locator, name: string) =>
  scope.getByRole('textbox', {name, exact: true});
export const tab = (page: Page, name: string) => page.getByRole('tab', {name, exact: true});
export const dialog = (page: Page) => page.getByRole('dialog');
/** Screens further down the stack stay in the page, hidden. */
export const text = (scope: Page | Locator, content: string | RegExp) =>
  scope.getByText(content, {exact: true}).filter({visible: true});

export async function fill(scope: Page | Locator, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(scope, name).fill(value);
}

export async function choose(page: Page, name: string, option: string) {
  await page.getByRole('combobox', {name}).click();
  await button(dialog(page), option).click();
}

export async function openApp(page: Page) {
  await page.goto('/');
  await expect(button(page, 'New batch')).toBeVisible();
}

/** From Batches to the new batch's detail screen. */
export async function createBatch(page: Page, name: string, more: Record<string, string> = {}) {
  await button(page, 'New batch').click();
  await fill(page, {Name: name, ...more});
  await button(page, 'Save').click();
  await expect(button(page, 'Edit batch')).toBeVisible();
}

export async function openBatch(page: Page, name: string, section?: string) {
  await text(page, name).click();
  if (section) await tab(page, section).click();
}

/** Each test starts at `START`, and fails if the page throws or a request leaves the app's origin. */
export const test = base.extend({
  page: async ({page, baseURL}, run) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(String(error)));
    page.on('request', request => {
      const url = request.url();
      if (/^(http|ws)/.test(url) && !url.startsWith(baseURL!)) faults.push(`Request to ${url}`);
    });
    await page.clock.install({time: START});
    await run(page);
    expect(faults).toEqual([]);
  },
});

export {expect};
