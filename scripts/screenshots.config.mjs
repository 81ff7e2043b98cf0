import base from '../playwright.config.mjs';

export default {
  ...base,
  testDir: '.',
  testMatch: 'screenshots.ts',
  outputDir: '../test-results',
  use: {...base.use, viewport: {width: 390, height: 780}, deviceScaleFactor: 2},
  webServer: {...base.webServer, cwd: '..'},
};
