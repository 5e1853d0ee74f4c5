import os from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium } from './findChromium.js';

export default defineConfig({
  testDir: '.',
  outputDir: path.join(os.tmpdir(), `free-parking-e2e-${process.ppid}`),
  globalSetup: '../server/testing/prepareTemplate.js',
  projects: [
    { name: 'app', testIgnore: ['production/**', 'mapPage/**'] },
    // Needs what `npm run test:bundles` exports.
    { name: 'mapPage', testDir: 'mapPage' },
    // Needs Caddy and PostgreSQL, which `npm test` does not.
    { name: 'production', testDir: 'production' },
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(os.availableParallelism(), 4),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
    },
  },
});
