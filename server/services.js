import { createAccounts } from './accounts/index.js';
import { openDatabase } from './db/index.js';
import { createGeo } from './geo/index.js';
import { createLog } from './log.js';
import { createMedia } from './media/index.js';
import { createSearch } from './search/index.js';
import { createFeed } from './spots/feed.js';
import { createRepublisher } from './spots/republish.js';
import { createTiles } from './tiles/index.js';

export const PASSWORD_COST = 11;

// In order: each may use the ones before it.
const FACTORIES = {
  db: ({ config, log }) => openDatabase(config, log),
  republisher: createRepublisher,
  geo: createGeo,
  feed: createFeed,
  search: createSearch,
  tiles: createTiles,
  media: createMedia,
  accounts: createAccounts,
};

/**
 * What routes work with. Tests replace `now` (ms), `log`, `print` (a line of output) and
 * `passwordCost` (bcrypt's).
 */
export async function openServices(config, overrides = {}) {
  const opened = [];
  const services = {
    config,
    log: createLog(config),
    now: Date.now,
    passwordCost: PASSWORD_COST,
    print: (line) => process.stdout.write(`${line}\n`),
    async close() {
      while (opened.length > 0) await opened.pop().close?.();
    },
    ...overrides,
  };
  try {
    for (const [name, create] of Object.entries(FACTORIES)) {
      services[name] = await create(services);
      opened.push(services[name]);
    }
  } catch (error) {
    await services.close();
    throw error;
  }
  return services;
}
