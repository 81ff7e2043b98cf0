import {
  button,
  createBatch,
  dialog,
  expect,
  field,
  fill,
  openApp,
  tab,
  test,
  text,
} from './support/app';

test('Back and Forward go one screen, and a reload keeps the screen and its tab', async ({
  page,
}) => {
  await openApp(page);
  await createBatch(page, 'Tomme 1');
  await tab(page, 'Tasting').click();
  await button(page, 'Share').click();
  await page.goBack();
  await expect(button(page, 'Add tasting')).toBeVisible();
  await page.goForward();
  await expect(text(page, 'Share card')).toBeVisible();
  expect(new URL(page.url()).pathname).toBe('/');

  await page.reload();
  await expect(page.getByRole('radio', {name: 'Story'})).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Add tasting')).toBeVisible();
  await page.goBack();
  await tab(page, 'Stats').click();
  await page.reload();
  await expect(tab(page, 'Stats')).toHaveAttribute('aria-selected', 'true');
});

async function editBatch(page) {
  await openApp(page);
  await createBatch(page, 'Tomme 1');
  await button(page, 'Edit batch').click();
  await expect(page).toHaveURL(/BatchForm/);
}

const pressBack = page => page.evaluate(() => history.back());

test('Back asks before it drops typed text, and once however often it is pressed', async ({
  page,
}) => {
  await editBatch(page);
  await fill(page, {Name: 'Typed'});
  await pressBack(page);
  await button(dialog(page), 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Typed');
  for (let presses = 0; presses < 2; presses++) {
    await expect(page).toHaveURL(/BatchForm/);
    await pressBack(page);
    await page.waitForTimeout(500);
  }
  await button(dialog(page), 'Discard').click();
  await expect(button(page, 'Edit batch')).toBeVisible();
  await expect(dialog(page)).toBeHidden();
  await expect(page).toHaveURL(/BatchDetail/);
  await page.goBack();
  await expect(button(page, 'New batch')).toBeVisible();
});

test('Back asks in a form that was reloaded, too', async ({page}) => {
  await editBatch(page);
  await page.reload();
  await fill(page, {Name: 'Typed'});
  await pressBack(page);
  await button(dialog(page), 'Discard').click();
  await expect(button(page, 'Edit batch')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'New batch')).toBeVisible();
});

test('an edited address opens Batches, and one whose batch is gone says so', async ({page}) => {
  await editBatch(page);
  const stale = page.url();
  await button(page, 'Delete batch').click();
  await button(dialog(page), 'Delete').click();
  await expect(page).toHaveURL(/Home/);
  await page.goto(stale);
  await expect(text(page, 'This batch no longer exists')).toBeVisible();
  for (const address of [`${stale}x`, '/?at=%E0%A4%A', '/?at=__proto__&screen=Pro#x']) {
    await page.goto(address);
    await expect(button(page, 'New batch')).toBeVisible();
  }
});
