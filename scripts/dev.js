// The server on PORT and the web app on the next port, each reloading when its files are saved.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import dotenv from 'dotenv';
import { readConfig } from '../server/config.js';
import { ROOT, startExpo } from './expo.js';

dotenv.config({ quiet: true });
const { port } = readConfig(process.env);
const apiUrl = `http://localhost:${port}`;
const webUrl = `http://localhost:${port + 1}`;

// A browser that opens the server's own address must not be shown the last release build.
const webDir = path.join(ROOT, `dist/dev-${port}`);
await mkdir(webDir, { recursive: true });
await writeFile(
  path.join(webDir, 'index.html'),
  `<!doctype html><meta http-equiv="refresh" content="0; url=${webUrl}">`,
);

const children = [
  spawn(process.execPath, ['--watch', '--watch-preserve-output', `${ROOT}server/index.js`], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { LOG_LEVEL: 'warn', ...process.env, WEB_DIR: webDir, CORS_ORIGINS: webUrl },
  }),
  // Under CI, Expo would watch no files.
  startExpo(['start', '--localhost', '--port', String(port + 1)], {
    EXPO_PUBLIC_API_URL: apiUrl,
    CI: 'false',
  }),
];

const stop = () => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
const [code] = await Promise.race(children.map((child) => once(child, 'exit')));
process.exitCode = code ?? 0;
stop();
