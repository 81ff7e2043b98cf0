import {
  button,
  createBatch,
  dialog,
  expect,
  fill,
  openApp,
  openBatch,
  test,
  text,
} from './support/app';
import {choosePhoto, makeJpeg} from './support/images';
import {watchNotifications} from './support/notifications';

test('the main job: from a new batch through the timer to a chart with a photo', async ({page}) => {
  const notified = await watchNotifications(page);
  await openApp(page);
  await createBatch(page, 'Tomme 1', {
    'Cheese type': 'Tomme',
    'Make date': '2026-06-03',
    'Milk volume': '8',
  });

  await button(page, 'Edit make log').click();
  await fill(page, {
    Culture: 'MA 4001',
    'Rennet amount': '2.5',
    'Coagulation temperature': '32',
    'Coagulation minutes': '1',
    'Cutting notes': '1 cm cubes',
    'Press weight': '4',
    'Press hours': '12',
    Memo: 'Morning milk',
  });
  await button(page, 'Start timer').click();
  await button(page, 'Start').click();
  await expect(text(page, /^Alert set for/)).toBeVisible();
  await page.clock.fastForward(60_000);
  await expect.poll(() => notified).toEqual(['Time to cut: Tomme 1']);
  await button(page, 'Cut now').click();
  await button(page, 'Store in make log').click();
  await expect(text(page, '4 kg for 12 h')).toBeVisible();

  await button(page, 'Begin aging').click();
  await fill(page, {'Aging start': '2026-06-04'});
  await button(dialog(page), 'Begin aging').click();
  await expect(text(page, 'Add your first reading')).toBeVisible();
  for (const [day, Temperature, Humidity] of [
    ['05', '11', '84'],
    ['10', '12', '86'],
    ['15', '13', '88'],
  ]) {
    await button(page, 'Add entry').click();
    await fill(page, {Temperature, Humidity, Date: `2026-06-${day}`, Memo: `Seen on the ${day}.`});
    if (day === '10') await choosePhoto(page, await makeJpeg(page));
    await button(page, 'Save').click();
    await expect(button(page, 'Add entry')).toBeVisible();
  }

  await openApp(page);
  await expect(button(page, /^Tomme 1/)).toContainText('Day 12');
  await openBatch(page, 'Tomme 1');
  await expect(page.locator('img').filter({visible: true}).first()).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  await expect(page.getByLabel(/Temperature.*11.*12.*13/).first()).toBeVisible();
  await button(page, 'Timeline').click();
  await expect(button(page, /Seen on the/)).toHaveCount(3);
});
