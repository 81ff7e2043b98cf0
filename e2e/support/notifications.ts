import type {Page} from '@playwright/test';

/** Records the title of each notification that the page really creates. Call it before the app opens. */
export async function watchNotifications(page: Page) {
  const titles: string[] = [];
  await page.exposeFunction('recordNotification', title => titles.push(title));
  await page.addInitScript(() => {
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.lastNotification = this;
        window.recordNotification(title);
      }
    };
  });
  return titles;
}

export const clickLastNotification = (page: Page) =>
  page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')));

/** As when the maker switches to another tab or app, or comes back. */
export const setVisibility = (page: Page, state: 'hidden' | 'visible') =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {value, configurable: true});
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

/** Tells whether the page is really playing its alarm. Call it before the app opens. */
export async function watchAlarm(page: Page) {
  await page.addInitScript(() => {
    window.Audio = class extends Audio {
      constructor() {
        super();
        window.alarm = this;
      }
    };
  });
  return () =>
    page.evaluate(() => {
      const {paused, loop, played, duration} = window.alarm;
      return !paused && loop && played.length > 0 && duration === 2.4;
    });
}
