import {button, createBatch, expect, field, fill, openApp, test, text} from './support/app';

test('a full store is named as such, keeps what was typed, and takes the save once it has room', async ({
  page,
  baseURL,
}) => {
  const browser = await page.context().newCDPSession(page);
  const limit = (quotaSize?: number) =>
    browser.send('Storage.overrideQuotaForOrigin', {origin: baseURL!, quotaSize});
  await openApp(page);
  await createBatch(page, 'Tomme 1');
  await limit(1);
  // An open file holds on to room that it was given before.
  await page.reload();
  await button(page, 'Edit make log').click();
  const memo = '🧀'.repeat(9000);
  await fill(page, {Memo: memo});
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('The storage is full');
  await expect(field(page, 'Memo')).toHaveValue(memo);
  await limit();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit batch')).toBeVisible();
  await page.reload();
  await expect(text(page, memo)).toBeVisible();
});
