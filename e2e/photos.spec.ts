import {button, dialog, expect, field, fill, openBatch, START, test, text} from './support/app';
import {expectAccessible} from './support/axe';
import {
  choosePhoto,
  inspectImage,
  makeJpeg,
  makePng,
  pickFile,
  storedPhotos,
  withRotationAndGps,
} from './support/images';
import {openAppWith} from './support/seed';
import {aBatch, anEntry} from '../src/testing/fixtures';
import {DAY, HOUR} from '../src/utils/zone';

const batch = aBatch({status: 'aging', agingStartDate: '2026-06-02'});
const image = (scope, name) => scope.getByRole('img', {name, exact: true});
const storedPaths = async page => Object.keys(await storedPhotos(page));

async function openLog(page, agingEntries = [], photos = {}) {
  await openAppWith(page, {batches: [batch], agingEntries}, photos);
  await openBatch(page, batch.name);
}

async function scrollTo(page, target, by) {
  await page.mouse.move(8, 600);
  await expect(async () => {
    await page.mouse.wheel(0, by);
    await expect(target).toBeInViewport({timeout: 300});
  }).toPass({intervals: [50]});
}

test('a rotated 12-megapixel JPEG is stored upright, capped and without its position', async ({
  page,
}) => {
  await openLog(page);
  const original = withRotationAndGps(await makeJpeg(page, {width: 4000, height: 3000}));
  await button(page, 'Add entry').click();
  await pickFile(page, original, 'Take photo');
  await expect(text(page, 'Preparing the photo…')).toBeVisible();
  await button(page, 'Save').click({timeout: 60_000});
  await expect(button(page, 'View photo, Day 14')).toBeVisible({timeout: 60_000});

  await page.reload();
  await openBatch(page, batch.name);
  await expect(image(page, 'Photo, Day 14').locator('img')).toHaveJSProperty('naturalHeight', 2048);
  const [[path, stored], ...rest] = Object.entries(await storedPhotos(page));
  expect(rest).toEqual([]);
  expect(path).toMatch(/^photos\/[\da-f-]{36}\.jpg$/);
  expect(await inspectImage(page, stored)).toEqual({width: 1536, height: 2048, mark: 'top right'});
  expect([original.includes('Exif'), stored.includes('Exif')]).toEqual([true, false]);
});

test('a small PNG becomes a JPEG of the same size, and discarding the form deletes it', async ({
  page,
}) => {
  await openLog(page);
  await button(page, 'Add entry').click();
  await choosePhoto(page, await makePng(page, {width: 120, height: 90}));
  await expectAccessible(page);
  const [stored] = Object.values(await storedPhotos(page));
  expect(stored.toString('hex', 0, 3)).toBe('ffd8ff');
  expect(await inspectImage(page, stored)).toEqual({width: 120, height: 90, mark: 'top left'});
  await button(page, 'View photo').click();
  await expect(image(page, 'Photo').locator('img')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(dialog(page), 'Discard').click();
  await expect.poll(() => storedPaths(page)).toEqual([]);
});

test('a file that is no picture is refused, and the entry saves without it', async ({page}) => {
  await openLog(page);
  await button(page, 'Add entry').click();
  await fill(page, {Temperature: '12'});
  await pickFile(page, Buffer.from('Shopping list'));
  await expect(page.getByRole('alert')).toContainText('could not be read as a picture');
  await button(page, 'Save').click();
  await expect(button(page, /^Day 14 .*12 °C$/)).toBeVisible();
  expect(await storedPaths(page)).toEqual([]);
});

test('a form that is ended behind the picker reopens with its text and photo', async ({page}) => {
  await openLog(page);
  await button(page, 'Add entry').click();
  await fill(page, {Temperature: '11,5', Memo: 'Grey patch'});
  await choosePhoto(page, await makeJpeg(page));
  await Promise.all([page.waitForEvent('filechooser'), button(page, 'Take photo').click()]);
  await page.reload();
  await expect(field(page, 'Memo')).toHaveValue('Grey patch');
  await page.clock.runFor(5000);
  await button(page, 'Back').click();
  await button(dialog(page), 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Day 14 .*11.5 °C Grey patch/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  await page.reload();
  await expect(button(page, 'New batch')).toBeVisible();
});

test('photos stay with their own entries through scrolling, replacing and deleting', async ({
  page,
}) => {
  const plain = Array.from({length: 38}, (_, n) =>
    anEntry(batch, {takenAt: START - (n + 3) * HOUR, memo: `Entry ${n + 3}`}),
  );
  await openLog(page, plain);
  const jpeg = await makeJpeg(page);
  const row = n => button(page, new RegExp(`Entry ${n}\\b`));
  const files = [];
  for (const [n, Time] of [
    [2, '10:00'],
    [1, '11:00'],
  ]) {
    await button(page, 'Add entry').click();
    await fill(page, {Memo: `Entry ${n}`, Time});
    await choosePhoto(page, jpeg);
    await button(page, 'Save').click();
    files.push(await storedPaths(page));
  }
  await expect(button(page, 'Compare')).toBeVisible();

  const pictured = button(page, /Entry \d+/).filter({has: page.locator('img')});
  await scrollTo(page, row(40), 600);
  await expect(pictured.filter({hasNotText: /Entry [12]$/})).toHaveCount(0);
  await scrollTo(page, row(1), -400);
  await expect(pictured).toHaveCount(2);

  await row(1).click();
  await choosePhoto(page, await makeJpeg(page, {width: 500, color: '#C97B3C'}));
  await button(page, 'Save').click();
  await expect(row(1).locator('img')).toHaveJSProperty('naturalWidth', 500);
  await row(1).click();
  await button(page, 'Delete entry').click();
  await button(dialog(page), 'Delete').click();
  await expect(row(2).locator('img')).toHaveJSProperty('naturalWidth', 800);
  await expect.poll(() => storedPaths(page)).toEqual(files[0]);
});

test('the viewer swipes and zooms, and the comparison starts on the first and latest', async ({
  page,
}) => {
  const entries = [2, 6, 10, 14].map(day =>
    anEntry(batch, {takenAt: START - (14 - day) * DAY, photoPath: `photos/day${day}.jpg`}),
  );
  const jpeg = await makeJpeg(page);
  const kept = ['photos/day10.jpg', 'photos/day14.jpg', 'photos/day2.jpg'];
  await openLog(
    page,
    entries,
    Object.fromEntries([...kept, 'photos/stray.jpg'].map(path => [path, jpeg])),
  );
  await expect.poll(() => storedPaths(page)).toEqual(kept);

  await button(page, 'View photo, Day 14').click();
  await expect(text(page, '1 of 4')).toBeVisible();
  await expectAccessible(page);
  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(40, 400, {steps: 8});
  await page.mouse.up();
  await expect(page.getByRole('heading', {name: 'Day 10'})).toBeVisible();
  await expect.poll(async () => (await image(page, 'Day 10').boundingBox()).x).toBeCloseTo(0);
  await expect(async () => {
    await page.mouse.dblclick(195, 400, {delay: 30});
    await expect
      .poll(async () => (await image(page, 'Day 10').boundingBox()).width, {timeout: 2000})
      .toBeGreaterThan(780);
  }).toPass();
  await button(page, 'Next photo').click();
  await expect(image(page, 'Day 6, file missing')).toBeInViewport();
  await button(page, 'Back').click();

  await button(page, 'Compare').click();
  await expect(image(page, 'Left photo, Day 2')).toBeVisible();
  await expect(image(page, 'Right photo, Day 14')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Day 2, choose another').click();
  await button(dialog(page), /^Day 10/).click();
  await expect(image(page, 'Left photo, Day 10')).toBeVisible();
  await button(page, 'Right photo, earlier').click();
  await expect(image(page, 'Right photo, Day 10')).toBeVisible();
});
