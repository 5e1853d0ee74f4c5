import { existsSync } from 'node:fs';
import path from 'node:path';

/** CHROMIUM_PATH, or a Chromium on the PATH. Without either, Playwright uses its own. */
export function findChromium() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
}
