import {
  button,
  createBatch,
  dialog,
  expect,
  field,
  openApp,
  openBatch,
  test,
  text,
} from './support/app';
import {expectAccessible} from './support/axe';

test('acceptance 2, free limit: with 3 batches, New batch opens Pro and creates nothing', async ({
  page,
}) => {
  await openApp(page);
  for (const name of ['Wheel 1', 'Wheel 2', 'Wheel 3']) {
    await createBatch(page, name);
    await button(page, 'Back').click();
  }
  await button(page, 'New batch').click();
  await expect(page.getByRole('heading', {name: 'Pro', exact: true})).toBeVisible();
  await expect(text(page, /A browser has no store/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, /Day 0/)).toHaveCount(3);

  await openBatch(page, 'Wheel 2');
  await button(page, 'Edit batch').click();
  await button(page, 'Delete batch').click();
  await button(dialog(page), 'Delete').click();
  await button(page, 'New batch').click();
  await expect(field(page, 'Name')).toBeFocused();
});
