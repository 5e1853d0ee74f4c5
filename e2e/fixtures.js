import { mkdir, symlink } from 'node:fs/promises';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { importNeighbourhood } from '../server/testing/runCommand.js';
import { startServerProcess } from '../server/testing/serverProcess.js';
import { createTestStorage } from '../server/testing/storage.js';
import { Phone } from './phone.js';

export { expect };

export const test = base.extend({
  /** Settings for an empty database and data directory of the test's own. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from its pattern
  async storage({}, use, { project, parallelIndex }) {
    const storage = await createTestStorage();
    // A worker's tests share the drawn tiles, which the server keeps by the version of its map.
    const tiles = path.join(project.outputDir, `tiles-${parallelIndex}`);
    await mkdir(tiles, { recursive: true });
    await symlink(tiles, path.join(storage.env.DATA_DIR, 'tiles'), 'junction');
    await use(storage.env);
    await storage.remove();
  },

  serverEntry: 'server/index.js',

  async server({ storage, serverEntry }, use) {
    const server = await startServerProcess(storage, serverEntry);
    await use(server);
    await server.stop('SIGKILL');
  },

  /** Each call gives a separate device, perhaps `via` a proxy. The test fails if any of them met a fault. */
  async openPhone({ browser, server }, use) {
    const phones = [];
    await use(async ({ via = server, ...options } = {}) => {
      const phone = new Phone({ ...server, url: via.url });
      phones.push(phone);
      await phone.start(browser, options);
      return phone;
    });
    const faults = phones.flatMap((phone) => phone.faults());
    await Promise.all(phones.map((phone) => phone.context?.close()));
    expect(faults).toEqual([]);
  },
});

/** A test whose server has imported the made-up neighbourhood. */
export const withAddresses = test.extend({
  async storage({ storage }, use) {
    await importNeighbourhood(storage);
    await use(storage);
  },
});

/** A test whose screens depend on the day or the hour. It starts at `WORKING_NOON`, as phones follow their server. */
export const atNoon = test.extend({ serverEntry: 'server/testing/noonServer.js' });
