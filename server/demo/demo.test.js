import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { DEMO_SPOTS } from '../../rules/demoSpots.js';
import { DAY_MS } from '../../rules/index.js';
import { DEMO_STATES, statesOnAWorkingDay } from '../../rules/testing/demoStates.js';
import { addSpot } from '../testing/actions.js';
import { clientFor } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';
import { importNeighbourhood } from './neighbourhood.js';
import { seedDemo } from './seedDemo.js';

const readSpots = async (api) => (await api.get('/spots').expect(200)).body.spots;

describe('seeding', () => {
  let server;
  beforeEach(async () => (server = await startTestServer()));
  afterEach(() => server.close());

  test('shows every trust state, also after any time away', async () => {
    for (let start = 0; start < 2; start++) {
      server.clock.advance(50 * DAY_MS);
      await seedDemo(server.services);
      const spots = await readSpots(server.guest);
      expect(spots).toHaveLength(DEMO_SPOTS.length);
      expect(statesOnAWorkingDay(spots, server.clock.now())).toEqual(DEMO_STATES);
    }
  });

  test('each spot stands at its house in the invented neighbourhood, which is imported once', async () => {
    await importNeighbourhood(server.services);
    const version = await server.services.geo.version();
    for (const { lat, lon, address } of DEMO_SPOTS) {
      const { body } = await server.guest.get('/reverse').query({ lat, lon }).expect(200);
      expect(body.address).toBe(address);
    }
    await importNeighbourhood(server.services);
    expect(await server.services.geo.version()).toBe(version);
  });

  test("labels every spot of its own, and keeps a visitor's", async () => {
    await seedDemo(server.services);
    const added = await addSpot(await server.signIn());
    await seedDemo(server.services);
    const spots = await readSpots(server.guest);
    expect(spots.filter(({ address }) => !address.startsWith('DEMO'))).toEqual([added]);
    expect(spots).toHaveLength(DEMO_SPOTS.length + 1);
  });
});

test('the command leaves DATA_DIR and DATABASE_URL alone', async () => {
  const cwd = await mkdtemp(path.join(os.tmpdir(), 'free-parking-demo-'));
  const child = spawn(process.execPath, [path.resolve('server/index.js'), 'demo'], {
    cwd,
    stdio: ['ignore', 'pipe', 'inherit'],
    // The database's socket would be in this empty directory, so using it would end the command.
    env: { PORT: '0', DATA_DIR: 'real', DATABASE_URL: `postgres:///real?host=${cwd}` },
  });
  const closed = once(child, 'close');
  try {
    let url;
    for await (const line of createInterface({ input: child.stdout })) {
      url = line.match(/is at (\S+)/)?.[1];
      if (url) break;
    }
    child.stdout.resume();
    expect(await readSpots(clientFor(url))).toHaveLength(DEMO_SPOTS.length);
    expect((await clientFor(url).get('/tiles/pack.json')).body.hasStreets).toBe(true);
    expect(await readdir(cwd)).toEqual(['demo-data']);
  } finally {
    child.kill();
    await closed;
    await rm(cwd, { recursive: true });
  }
});
