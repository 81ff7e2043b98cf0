import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** How to start the Chromium that CHROMIUM_PATH names, or else the first on PATH. */
export function launchOptions() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(existsSync);
  if (!executablePath) {
    throw new Error('No Chromium on PATH. Install it, or set CHROMIUM_PATH to Chrome or Chromium.');
  }
  return {executablePath, args: ['--disable-quic', '--disable-gpu']};
}
