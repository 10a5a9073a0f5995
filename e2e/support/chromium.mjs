import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium() {
  const onPath = NAMES.flatMap(name =>
    process.env.PATH.split(delimiter).map(folder => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found)
    throw new Error(
      'Chromium was not found. Put it on PATH or set CHROMIUM_PATH.',
    );
  return found;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--disable-gpu'],
};
