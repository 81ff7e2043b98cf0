import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';

/** Fails on any serious or critical axe-core finding in what is on screen. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() => window.axe.run({resultTypes: ['violations']}));
  const serious = violations.filter(({impact}) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`))).toEqual([]);
}
