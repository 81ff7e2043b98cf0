import {button, dialog, expect, field, fill, openBatch, START, test, text} from './support/app';
import {expectAccessible} from './support/axe';
import {openAppWith} from './support/seed';
import {aBatch, anEntry} from '../src/testing/fixtures';
import {DAY, HOUR} from '../src/utils/zone';

const aWheel = (fields = {}) => aBatch({status: 'aging', agingStartDate: '2026-06-02', ...fields});
const rows = page =>
  button(page, /\d{4}, \d\d:\d\d/).filter({hasText: /^(Day \d+ · )?\d+ \w+ \d{4}/});
const figure = (page, name) => page.getByRole('group', {name, exact: true});

async function openLog(page, batches, agingEntries = []) {
  await openAppWith(page, {batches, agingEntries});
  await openBatch(page, batches[0].name);
}

async function addEntry(page, values) {
  await button(page, 'Add entry').click();
  await fill(page, values);
  await button(page, 'Save').click();
}

test('acceptance 5, range check: humidity 120 blocks saving with a range message', async ({
  page,
}) => {
  await openLog(page, [aWheel()]);
  await addEntry(page, {Temperature: '12', Humidity: '120'});
  await expect(page.getByRole('alert')).toHaveText('Enter a value between 0 and 100 %.');
  await expect(field(page, 'Humidity')).toHaveValue('120');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(dialog(page), 'Discard').click();
  await expect(text(page, 'Add your first reading')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
});

test('from Batches, a reading takes two taps, two numbers and Save', async ({page}) => {
  const batch = aWheel({
    targetTempMinC: 10,
    targetTempMaxC: 13,
    targetHumidityMinPct: 80,
    targetHumidityMaxPct: 90,
  });
  await openLog(page, [batch], [anEntry(batch, {takenAt: START - DAY, weightG: 1500})]);
  await button(page, 'Add entry').click();
  await expect(field(page, 'Temperature')).toBeFocused();
  for (const hint of ['12 °C', '85 %', '1500 g'])
    await expect(text(page, `Last: ${hint}`)).toBeVisible();
  await page.keyboard.type('12,5\n');
  await expect(field(page, 'Humidity')).toBeFocused();
  await page.keyboard.type('74');
  await button(page, 'Save').dblclick();
  await expect(rows(page)).toHaveText([/^Day 14 · 15 Jun 2026, 12:0\d12.5 °C · 74 %$/, /^Day 13/]);
  await expect(figure(page, 'Temperature 12.5 °C, On target')).toBeVisible();
  await expect(figure(page, 'Humidity 74 %, 6 points too dry')).toBeVisible();
  await expectAccessible(page);

  await rows(page).first().click();
  await fill(page, {Weight: '1,420', Memo: 'Turned'});
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Is that 1420 or 1,42? Type one of those.');
  await fill(page, {Weight: '1420'});
  await button(page, 'Save').click();
  await expect(rows(page).first()).toContainText('1420 g (5.3 % lost)Turned');

  await rows(page).first().click();
  await button(page, 'Delete entry').click();
  await button(dialog(page), 'Delete').click();
  await expect(rows(page)).toHaveText([/^Day 13/]);
});

test.describe('in a German region', () => {
  test.use({locale: 'de-DE'});

  test('decimal commas are stored whole, and a malformed number blocks saving', async ({page}) => {
    await openLog(page, [aWheel()]);
    await addEntry(page, {Temperature: '-1,5', Humidity: '85,5'});
    await button(page, /^Day 14 .*−1,5 °C · 85,5 %/).click();
    await expect(field(page, 'Temperature')).toHaveValue('−1,5');
    await expect(field(page, 'Humidity')).toHaveValue('85,5');
    await fill(page, {Humidity: '8,5,5'});
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Enter a number, such as 12 or 12.5.');
  });
});

test('55 in °C asks about °F, and saves either way', async ({page}) => {
  await openLog(page, [aWheel()]);
  await button(page, 'Add entry').click();
  await fill(page, {Temperature: '55'});
  await expect(page.getByRole('alert')).toHaveText('Did you mean 55 °F?');
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveText([/55 °C$/]);
  await rows(page).click();
  await button(page, 'Use 12.8 °C').click();
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveText([/12.8 °C$/]);
});

test('an empty or future entry is refused, and an early one offers to move the dates', async ({
  page,
}) => {
  await openLog(page, [aWheel()]);
  await addEntry(page, {Memo: '  '});
  await expect(page.getByRole('alert')).toHaveText(/^Enter a temperature, humidity, weight, photo/);
  await fill(page, {Temperature: '0', Time: '13:00'});
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The time cannot be in the future.');
  await fill(page, {Date: '2026-05-30'});
  await button(page, 'Save').click();
  await button(dialog(page), 'Keep dates').click();
  await expect(rows(page)).toHaveText(['30 May 2026, 13:000 °C']);

  await addEntry(page, {Memo: 'Into the cave', Date: '2026-05-28'});
  await button(dialog(page), 'Move dates').click();
  await expect(rows(page)).toHaveText([/^Day 2 · 30 May/, /^Day 0 · 28 May/]);
});

test('"Also log for…" copies the climate only, and remembers the ticks', async ({page}) => {
  const others = [aWheel({name: 'Brie'}), aWheel({name: 'Gouda'})];
  await openLog(page, [aWheel(), ...others, aWheel({name: 'Eaten', status: 'complete'})]);
  await button(page, 'Add entry').click();
  await fill(page, {Temperature: '11', Humidity: '88', Weight: '900', Memo: 'Washed'});
  await button(page, /^Also log for…/).click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.getByRole('checkbox', {name: 'Brie'}).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Entry saved, and copied to 1 other wheel')).toBeVisible();

  await page.reload();
  await openBatch(page, 'Brie');
  await expect(rows(page)).toHaveText([/11 °C · 88 %$/]);
  await button(page, 'Back').click();
  await openBatch(page, 'Gouda');
  await expect(text(page, 'Add your first reading')).toBeVisible();
  await button(page, 'Back').click();
  await openBatch(page, 'Tomme 1');
  await button(page, 'Add entry').click();
  await expect(button(page, 'Also log for… Brie')).toBeVisible();
});

test('targets are suggested by family, and can be changed and cleared', async ({page}) => {
  const batch = aWheel();
  await openLog(page, [batch], [anEntry(batch, {tempC: 14.5, humidityPct: 91})]);
  await button(page, 'Set targets').click();
  await button(page, 'Use suggestion').click();
  await fill(page, {'Lowest temperature': '14'});
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The highest cannot be below the lowest.');
  await expectAccessible(page);
  await fill(page, {'Lowest temperature': '11'});
  await button(page, 'Save').click();
  await expect(text(page, 'Target 11–13 °C, 80–90 %')).toBeVisible();
  await expect(figure(page, 'Temperature 14.5 °C, 1.5 °C too warm')).toBeVisible();
  await expect(figure(page, 'Humidity 91 %, 1 point too humid')).toBeVisible();

  await button(page, 'Edit targets').click();
  await button(page, 'Clear targets').click();
  await button(page, 'Save').click();
  await expect(text(page, 'No targets')).toBeVisible();
  await expect(figure(page, 'Humidity 91 %')).toBeVisible();
});

test('the list pages to its oldest entry, and shows an edit made there', async ({page}) => {
  const batch = aWheel();
  const entries = Array.from({length: 100}, (_, n) =>
    anEntry(batch, {takenAt: START - n * HOUR, memo: `Note ${n}`}),
  );
  await openLog(page, [batch], entries);
  await text(page, 'Entries').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(text(page, 'Note 99')).toBeInViewport({timeout: 300});
  }).toPass({intervals: [50]});
  expect(await rows(page).count()).toBeLessThan(50);
  await text(page, 'Note 99').click();
  await fill(page, {Memo: 'The oldest'});
  await button(page, 'Save').click();
  await expect(text(page, 'The oldest')).toBeInViewport();
});
