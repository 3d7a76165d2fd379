import { existsSync } from 'node:fs';
import path from 'node:path';

function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

export const browserOptions = {
  launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  actionTimeout: 20_000,
  locale: 'en-GB',
  // Far from the organizations' zone, which exposes any use of the phone's own.
  timezoneId: 'America/Los_Angeles',
  permissions: ['geolocation'],
};
