// Takes the README's pictures from the web build, on made-up records.
import {START, button, expect, openBatch, test, text} from '../e2e/support/app';
import {openAppWith} from '../e2e/support/seed';
import {aBatch, aMakeLog, aTask, aTasting, anEntry} from '../src/testing/fixtures';
import {DAY, HOUR} from '../src/utils/zone';

const aging = (name, cheeseType, makeDate, more = {}) =>
  aBatch({name, cheeseType, makeDate, agingStartDate: makeDate, status: 'aging', ...more});

const vat = aBatch({name: 'June Gouda', cheeseType: 'Gouda', makeDate: '2026-06-15'});
const tomme = aging('Spring Tomme', 'Tomme', '2026-05-04', {
  targetTempMinC: 10,
  targetTempMaxC: 13,
  targetHumidityMinPct: 80,
  targetHumidityMaxPct: 90,
});
const cheddar = aging('Clothbound Cheddar', 'Cheddar', '2025-11-08');
const brie = aging('First Brie', 'Brie', '2026-03-14', {
  status: 'complete',
  completedDate: '2026-04-26',
});

const agingEntries = Array.from({length: 21}, (_, index) =>
  anEntry(tomme, {
    takenAt: START - 2 * HOUR - index * 2 * DAY,
    tempC: Math.round(115 + 7 * Math.sin(index * 0.9) + (index === 8 ? 24 : 0)) / 10,
    humidityPct: Math.round(86 + 2.5 * Math.cos(index * 0.7) - (index === 8 ? 9 : 0)),
  }),
);

test('screenshots', async ({page}) => {
  async function shoot(name) {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(800);
    await page.screenshot({path: `docs/screenshots/${name}.png`});
  }
  await openAppWith(page, {
    batches: [vat, tomme, cheddar, brie],
    makeLogs: [aMakeLog(vat, {coagMinutes: 45})],
    careTasks: [aTask(tomme, {nextDue: '2026-06-15'}), aTask(cheddar, {nextDue: '2026-06-13'})],
    tastings: [aTasting(brie)],
    agingEntries,
  });

  await openBatch(page, vat.name);
  await button(page, 'Start timer').click();
  await button(page, 'Start').click();
  await expect(text(page, /^Alert set/)).toBeVisible();
  await page.clock.fastForward('14:00');
  await button(page, 'Flocculated').click();
  await page.clock.fastForward('03:20');
  await shoot('timer');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await shoot('batches');
  await openBatch(page, tomme.name);
  await shoot('aging');
  await button(page, 'Share').click();
  await shoot('card');
});
