import { existsSync } from 'node:fs';
import path from 'node:path';

// The shell comes first: it draws no browser window round a page, and so starts one much sooner.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, or a Chromium on the PATH. Without either, Playwright uses its own. */
export function findChromium() {
  const onPath = NAMES.flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
}
