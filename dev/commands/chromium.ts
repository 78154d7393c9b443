import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell opens a page without the browser's own interface, which is much faster.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set.');
  return executablePath;
}
