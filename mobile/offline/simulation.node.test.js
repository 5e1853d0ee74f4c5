import { MINUTE_MS } from '@free-parking-map/rules';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { startRealBackend } from './testing/backends';
import { schedules, simulate } from './testing/simulation';

const SCHEDULES = Number(process.env.SCHEDULES ?? 8);
const SEED = Number(process.env.SEED ?? 1);
// Each schedule leaves its spots behind, and its devices sync them all.
const SCHEDULES_PER_SERVER = 50;

async function onNewServer(work) {
  const backend = await startRealBackend({ isRestorable: true });
  await work(backend).finally(backend.stop);
}

const play = (backend, settings) =>
  fc.assert(
    fc.asyncProperty(fc.noShrink(fc.noBias(schedules)), (steps) => simulate(backend, steps)),
    { includeErrorInReport: true, ...settings },
  );

test(
  `${SCHEDULES} schedules of faults lose, repeat and misattribute nothing`,
  async () => {
    expect.hasAssertions();
    for (let done = 0; done < SCHEDULES; done += SCHEDULES_PER_SERVER) {
      const numRuns = Math.min(SCHEDULES_PER_SERVER, SCHEDULES - done);
      await onNewServer((backend) => play(backend, { numRuns, seed: SEED + done }));
    }
  },
  (2 + SCHEDULES) * MINUTE_MS,
);

function forgetIds(config) {
  if (config.method !== 'post' || !config.url.endsWith('/comments')) return config;
  return { ...config, data: JSON.stringify({ ...JSON.parse(config.data), id: randomUUID() }) };
}

function skipToNow(config) {
  if (!config.params?.updatedAfter) return config;
  return { ...config, params: { updatedAfter: new Date().toISOString() } };
}

test.each([
  ['idempotency', forgetIds, /"comment /],
  ['the cursor', skipToNow, /"version /],
])(
  'the simulation notices when %s is broken',
  (name, sabotage, complaint) =>
    onNewServer(async (backend) => {
      const broken = { ...backend, adapter: (config) => backend.adapter(sabotage(config)) };
      await expect(play(broken, { numRuns: 100, seed: 1 })).rejects.toThrow(complaint);
    }),
  10 * MINUTE_MS,
);
