import {readFileSync} from 'node:fs';

import {START, button, dialog, expect, field, openBatch, test, text} from './support/app';
import {expectAccessible} from './support/axe';
import {openAppWith} from './support/seed';
import {aBatch, anEntry, aSensorImport} from '../src/testing/fixtures';
import {DAY, HOUR} from '../src/utils/zone';

const batch = aBatch({
  status: 'aging',
  agingStartDate: '2026-06-02',
  targetTempMinC: 10,
  targetTempMaxC: 13,
});
const daysAgo = (days: number, fields = {}) =>
  anEntry(batch, {takenAt: START - days * DAY, ...fields});

const chart = page => page.getByRole('img', {name: /^Aging chart/});
const range = (page, name: string) => page.getByRole('radio', {name, exact: true});
const readout = page => button(page, /^Open entry:/);
const dots = async (page, name: string) =>
  (await page.getByTestId(`${name}-dots`).getAttribute('d')).split('M').length - 1;

async function openChart(page, rows, photos = {}) {
  await openAppWith(page, {batches: [batch], ...rows}, photos);
  await openBatch(page, 'Tomme 1', 'Aging');
}

/** A point on the screen, by its shares of the chart's width and height. */
async function spot(page, across: number, down = 0.3) {
  // Hovering waits until the tabs have stopped sliding.
  await chart(page).hover();
  const {x, y, width, height} = await chart(page).boundingBox();
  return {x: x + width * across, y: y + height * down};
}

test('acceptance 6, chart: of 3 entries over 10 days, 1W draws only those of the last 7', async ({
  page,
}) => {
  const agingEntries = [daysAgo(10, {tempC: 20}), daysAgo(5, {tempC: 11}), daysAgo(0, {tempC: 12})];
  await openChart(page, {agingEntries});
  await expect(text(page, '2 Jun 2026 – 15 Jun 2026')).toBeVisible();
  expect([await dots(page, 'tempC'), await dots(page, 'humidityPct')]).toEqual([3, 3]);

  await range(page, '1W').click();
  await expect(text(page, '8 Jun 2026 – 15 Jun 2026')).toBeVisible();
  expect([await dots(page, 'tempC'), await dots(page, 'humidityPct')]).toEqual([2, 2]);
  await expect(chart(page)).toHaveAccessibleName(
    /Temperature, 2 readings: minimum 11 °C, mean 11.5 °C, maximum 12 °C/,
  );
  await expectAccessible(page);
});

test('with no entries the chart asks for the first reading', async ({page}) => {
  await openChart(page, {});
  await expect(text(page, 'Add your first reading')).toBeVisible();
  await expect(range(page, 'All')).toBeHidden();
});

test('an empty range leads to All, where a lone reading shows as a dot', async ({page}) => {
  await openChart(page, {agingEntries: [daysAgo(10)]});
  await range(page, '1W').click();
  await expect(text(page, 'No readings in this range')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show all').click();
  await expect(range(page, 'All')).toBeChecked();
  await expect(chart(page)).toBeVisible();
  expect(await dots(page, 'tempC')).toBe(1);
});

test('entries before the aging start are counted, and moving the start draws them', async ({
  page,
}) => {
  await openChart(page, {agingEntries: [daysAgo(16), daysAgo(14), daysAgo(1)]});
  await expect(
    text(page, /^Not on the chart: 2 entries from before the aging start/),
  ).toBeVisible();
  await button(page, 'Move aging start').click();
  await expect(dialog(page)).toContainText('The make date moves with it');
  await button(dialog(page), 'Move').click();
  await expect(text(page, '30 May 2026 – 15 Jun 2026')).toBeVisible();
  await expect(text(page, /^Not on the chart/)).toBeHidden();
  expect(await dots(page, 'tempC')).toBe(3);
});

test('moving the aging start to a day after the make leaves the make date alone', async ({
  page,
}) => {
  const late = {...batch, agingStartDate: '2026-06-10'};
  await openChart(page, {batches: [late], agingEntries: [daysAgo(9)]});
  await expect(text(page, 'No readings in this range')).toBeVisible();
  await button(page, 'Move aging start').click();
  await button(dialog(page), 'Move').click();
  await expect(text(page, '6 Jun 2026 – 15 Jun 2026')).toBeVisible();
  await expect(text(page, 'Day 14')).toBeVisible();
});

test('a drag reads each point, and the readout opens its entry', async ({page}) => {
  const photoPath = 'photos/rind.jpg';
  const agingEntries = [
    daysAgo(12, {tempC: 11}),
    daysAgo(1, {tempC: 12.5, weightG: 1420, memo: 'Grey patch', photoPath}),
  ];
  await openChart(page, {agingEntries}, {[photoPath]: readFileSync('assets/icon.png')});
  await expect(page.getByTestId('photo-marks')).toBeVisible();
  const [start, middle, end] = [
    await spot(page, 0.15),
    await spot(page, 0.3),
    await spot(page, 0.9),
  ];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(middle.x, middle.y, {steps: 5});
  await expect(readout(page)).toHaveAccessibleName(
    'Open entry: Day 2 · 3 Jun 2026, 12:00, 11 °C, 85 %',
  );
  await page.mouse.move(end.x, end.y, {steps: 5});
  await page.mouse.up();
  await expect(readout(page)).toHaveAccessibleName(/Day 13 .* 12.5 °C, 85 %, 1420 g, Grey patch$/);
  await expect(readout(page).locator('img')).toBeVisible();
  await expectAccessible(page);

  await readout(page).click();
  await expect(field(page, 'Temperature')).toHaveValue('12.5');
  await button(page, 'Back').click();
  await button(page, 'Close the reading').click();
  await expect(text(page, 'Touch or drag to read a point.')).toBeVisible();
});

test('sensor data is drawn and read without any typed entry', async ({page}) => {
  const hours = Array.from({length: 100}, (_, hour) => hour);
  await openChart(page, {
    sensorImports: [
      aSensorImport(batch, {
        fileName: 'cave.csv',
        importedAt: START,
        firstAt: START - 99 * HOUR,
        lastAt: START,
        rowCount: 6000,
      }),
    ],
    sensorHours: hours.map(hour => ({
      importId: 's',
      hourAt: START - hour * HOUR,
      rowCount: 60,
      tempMinC: 11,
      tempMeanC: hour < 25 ? 15 : 12,
      tempMaxC: 16,
    })),
  });
  await expect(text(page, '75 % of 100 hours within target')).toBeVisible();
  const {x, y} = await spot(page, 0.75);
  await page.mouse.click(x, y);
  await expect(text(page, /^Sensor, mean of \d hours?$/)).toBeVisible();
  await expect(text(page, '12 °C')).toBeVisible();
});

test.describe('with a finger', () => {
  test.use({hasTouch: true});

  test('an upright drag on the chart scrolls the log, and a sideways one reads it', async ({
    page,
  }) => {
    await openChart(page, {agingEntries: Array.from({length: 13}, (_, days) => daysAgo(days))});
    const input = await page.context().newCDPSession(page);
    async function drag({x, y}, across: number, down: number) {
      const send = (type, touchPoints) =>
        input.send('Input.dispatchTouchEvent', {type, touchPoints});
      await send('touchStart', [{x, y}]);
      for (let step = 1; step <= 10; step++) {
        await send('touchMove', [{x: x + (across * step) / 10, y: y + (down * step) / 10}]);
      }
      await send('touchEnd', []);
    }
    const middle = await spot(page, 0.5);
    const top = async () => (await chart(page).boundingBox()).y;
    const before = await top();

    await drag(middle, 100, 0);
    await expect(readout(page)).toBeVisible();
    expect(await top()).toBe(before);
    await drag(middle, 0, -120);
    await expect.poll(top).toBeLessThan(before - 50);
  });
});
