import type {Page} from '@playwright/test';

import {
  START,
  button,
  choose,
  createBatch,
  dialog,
  expect,
  fill,
  openApp,
  openBatch,
  tab,
  test,
  text,
} from './support/app';
import {expectAccessible} from './support/axe';
import {pick, score} from './support/choices';
import {downloadBy, uploadBy} from './support/files';
import {choosePhoto, makeJpeg} from './support/images';
import {DAY, HOUR} from '../src/utils/zone';

const MAKERS = [
  {
    who: 'in °F in the US',
    use: {locale: 'en-US'},
    unit: '°F',
    degrees: '53.6',
    shown: '53.6 °F',
    made: '6/15/2025',
  },
  {
    who: 'in Germany',
    use: {locale: 'de-DE'},
    unit: '°C',
    degrees: '11,5',
    shown: '11,5 °C',
    made: '15.6.2025',
  },
  {
    who: 'in the dark with large text',
    use: {colorScheme: 'dark'},
    textScale: 1.4,
    unit: '°C',
    degrees: '11.5',
    shown: '11.5 °C',
    made: '15 June 2025',
  },
];

/** A browser has no text size setting that the app could read, so its text is enlarged in place. */
function enlargeText(scale: number) {
  const holdsText = element =>
    element.matches('input, textarea') ||
    [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE);
  for (const element of document.querySelectorAll(
    'body :not([data-large], [role=img] *, [role=timer], [aria-hidden], style, script)',
  )) {
    if (!holdsText(element)) continue;
    const {fontSize, lineHeight} = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.large = '';
  }
}

function yearOfReadings() {
  const rows = Array.from({length: 364 * 24}, (_, hour) => {
    const time = new Date(START - 364 * DAY + hour * HOUR).toISOString();
    return `${time},${(11.5 + Math.sin(hour / 900) + Math.sin(hour / 4) / 3).toFixed(1)},${(83 + 2 * Math.cos(hour / 500)).toFixed(1)}`;
  });
  return Buffer.from(['Time,Temperature (°C),Humidity (%)', ...rows].join('\n'));
}

for (const {who, use, textScale, unit, degrees, shown, made} of MAKERS) {
  test.describe(`a new maker ${who}`, () => {
    test.use(use);
    test.slow();

    test('goes from a recipe to a tasting, adds an old Cheddar, and moves to a new profile', async ({
      page,
      browser,
    }, info) => {
      let looks = 0;
      /** Checks the screen, and leaves a picture of it in the test's results. */
      async function look(at: Page = page) {
        if (textScale) await at.evaluate(enlargeText, textScale);
        await expectAccessible(at);
        await at.screenshot({path: info.outputPath(`${String(++looks).padStart(2, '0')}.png`)});
      }
      async function lookAndPress(name: string | RegExp) {
        await expect(button(page, name)).toBeVisible();
        await look();
        await button(page, name).click();
      }

      await openApp(page);
      await lookAndPress('Settings');
      await pick(page, 'Temperature unit', unit);
      await lookAndPress('Back');
      await tab(page, 'Recipes').click();
      await lookAndPress('New recipe');
      await fill(page, {
        Name: 'House Tomme',
        'Cheese type': 'Tomme',
        Culture: 'MA 4001',
        'Coagulation minutes': '40',
      });
      await lookAndPress('Save');

      await tab(page, 'Batches').click();
      await button(page, 'New batch').click();
      await fill(page, {Name: 'Tomme 1'});
      await choose(page, 'Recipe', 'House Tomme');
      await lookAndPress('Save');
      await lookAndPress('Start timer');
      await lookAndPress('Start');
      await expect(text(page, /^Alert set for/)).toBeVisible();
      await page.clock.fastForward('12:00');
      await lookAndPress('Flocculated');
      await button(page, 'Back').click();
      await button(page, 'Back').click();

      await createBatch(page, 'Brie 1', {'Cheese type': 'Brie'});
      await button(page, 'Start timer').click();
      await fill(page, {'Coagulation minutes': '90'});
      await button(page, 'Start').click();
      await expect(text(page, /^Alert set for/)).toBeVisible();
      await button(page, 'Back').click();
      await button(page, 'Back').click();
      await page.clock.fastForward('30:00');
      await lookAndPress('Timer for Tomme 1: Time to cut');
      await lookAndPress('Cut now');
      await lookAndPress('Store in make log');
      await openBatch(page, 'Tomme 1');
      await button(page, 'Begin aging').click();
      await look();
      await button(dialog(page), 'Begin aging').click();

      await button(page, 'Add entry').click();
      await fill(page, {Temperature: degrees, Humidity: '74', Weight: '950'});
      await choosePhoto(page, await makeJpeg(page));
      await lookAndPress('Save');
      await expect(text(page, '6 points too dry')).toBeVisible();
      await lookAndPress('Edit targets');
      await lookAndPress('Back');
      await tab(page, 'Tasks').click();
      await button(page, 'Add task').click();
      await lookAndPress('Save');
      await lookAndPress('Done');
      await page.clock.fastForward(20 * DAY);
      await tab(page, 'Tasting').click();
      await button(page, 'Add tasting').click();
      await score(page, 3, 2, 5, 4, 8);
      await lookAndPress('Save');
      await expect(text(page, 'Complete · Tomme')).toBeVisible();
      await lookAndPress('Share');
      await lookAndPress('Back');
      await button(page, 'Back').click();

      await createBatch(page, 'Old Cheddar', {'Cheese type': 'Cheddar', 'Make date': made});
      await button(page, 'Begin aging').click();
      await button(dialog(page), 'Begin aging').click();
      await button(page, 'Import readings').click();
      await uploadBy(page, 'Choose file', {
        name: 'cave.csv',
        mimeType: 'text/csv',
        buffer: yearOfReadings(),
      });
      await expect(button(page, 'Import')).toBeEnabled();
      await lookAndPress('Import');
      await lookAndPress('Move aging start');
      await button(dialog(page), 'Move').click();
      await expect(
        page.getByRole('img', {name: /^Aging chart.*2025.*within target/}),
      ).toBeVisible();
      await lookAndPress('Back');
      await lookAndPress('New batch');
      await lookAndPress('Back');
      await button(page, 'Settings').click();
      const {bytes: buffer} = await downloadBy(page, 'Export backup');

      const moved = await (await browser.newContext()).newPage();
      await moved.clock.install({time: START + 21 * DAY});
      await openApp(moved);
      await button(moved, 'Settings').click();
      await pick(moved, 'Temperature unit', unit);
      await uploadBy(moved, 'Import backup', {
        name: 'backup.zip',
        mimeType: 'application/zip',
        buffer,
      });
      await expect(dialog(moved)).toContainText('3 batches');
      await look(moved);
      await button(moved, 'Replace all').click();
      await expect(text(moved, 'Backup restored')).toBeVisible();
      await button(moved, 'Back').click();
      await expect(button(moved, /^Tomme 1/)).toContainText('Day 20');
      await tab(moved, 'Stats').click();
      await expect(text(moved, '8 / 10')).toBeVisible();
      await look(moved);
      await tab(moved, 'Recipes').click();
      await button(moved, /^House Tomme/).click();
      await expect(button(moved, /^Tomme 1/)).toContainText(`Average temperature ${shown}Overall8`);
      await look(moved);
    });
  });
}
