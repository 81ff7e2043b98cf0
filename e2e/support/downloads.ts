import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';

import {button} from './app';

/** Presses that button, and resolves to the file that the browser then downloads. */
export async function downloadBy(page: Page, name: string) {
  const waiting = page.waitForEvent('download', {timeout: 60_000});
  await button(page, name).click();
  const download = await waiting;
  return {name: download.suggestedFilename(), bytes: await readFile(await download.path())};
}
