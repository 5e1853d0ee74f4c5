import { SetupError } from '../config.js';
import { addSpot, atOnce, syncFrom } from '../testing/actions.js';
import { newSpot } from '../testing/client.js';
import { untilSomeoneWaits } from '../testing/locks.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { startTestServer } from '../testing/testServer.js';
import { connectPostgres, POOL_SIZE } from './postgres.js';

let server, db, frozen;
beforeAll(async () => ({ db } = server = await startTestServer()));
afterEach(() => frozen?.stop('SIGKILL'));
afterAll(() => server.close());

const IDLE_LIMIT = "SELECT current_setting('idle_in_transaction_session_timeout') AS value";

test('a server that freezes in the middle of a write holds up no other for long', async () => {
  const { dataDir, databaseUrl } = server.services.config;
  frozen = await startServerProcess({ DATA_DIR: dataDir, DATABASE_URL: databaseUrl });
  const [stuck, other] = [await frozen.signIn(), await server.signIn()];
  const spot = newSpot();
  let answer;
  // It is stopped while it waits for the feed, so that it gets the row and never lets go.
  await db.transaction(async (tx) => {
    await tx.allowPauses();
    await tx.query('SELECT FROM feed FOR UPDATE');
    answer = Promise.resolve(stuck.api.post('/spots').send(spot));
    await untilSomeoneWaits(db);
    process.kill(frozen.pid, 'SIGSTOP');
  });

  const added = await addSpot(other);
  expect((await syncFrom(server.guest)).spots).toEqual([added]);

  process.kill(frozen.pid, 'SIGCONT');
  expect((await answer).status).toBe(500);
  await stuck.api.post('/spots').send(spot).expect(201);
});

test('a long job may pause, and the next transaction on its connection may not', async () => {
  const limitAfter = (prepare) =>
    db.transaction(async (tx) => {
      await prepare?.(tx);
      return (await tx.query(IDLE_LIMIT))[0].value;
    });
  expect(await limitAfter((tx) => tx.allowPauses())).toBe('0');
  expect(await limitAfter((tx) => tx.allowPauses(60_000))).toBe('1min');
  expect(await limitAfter()).toBe('5s');
});

test('a column that another process adds fails at most one call on each connection', async () => {
  const read = () => db.transaction((tx) => tx.query('SELECT * FROM grown WHERE id = $1', [1]));
  await db.query('CREATE TABLE grown AS SELECT 1 AS id');
  await atOnce(POOL_SIZE, read);
  await db.query('ALTER TABLE grown ADD added integer');
  await atOnce(POOL_SIZE, () => read().catch(() => {}));
  expect((await atOnce(POOL_SIZE, read)).flat()).toEqual(
    Array(POOL_SIZE).fill({ id: 1, added: null }),
  );
});

test('a missing database, or one that cannot hold all text, is refused with the cause', async () => {
  const url = new URL(server.services.config.databaseUrl);
  const name = `${url.pathname.slice(1)}_other`;
  const connect = () =>
    connectPostgres(Object.assign(url, { pathname: name }).href, server.services.log);
  await expect(connect()).rejects.toThrow(SetupError);
  await expect(connect()).rejects.toThrow('does not exist');
  await db.query(`CREATE DATABASE ${name} ENCODING 'WIN1251' LOCALE 'C' TEMPLATE template0`);
  try {
    await expect(connect()).rejects.toThrow('is in WIN1251');
  } finally {
    await db.query(`DROP DATABASE ${name} WITH (FORCE)`);
  }
});

describe('a shared read', () => {
  test('is made once for the callers that wait together', async () => {
    await db.query('CREATE SEQUENCE calls');
    const read = () => db.shared.query("SELECT nextval('calls') AS call");
    expect((await atOnce(3, read)).flat()).toEqual(Array(3).fill({ call: 1 }));
    expect(await read()).toEqual([{ call: 2 }]);
  });

  test('is never older than the call', async () => {
    await db.query('CREATE TABLE marks AS SELECT 1 AS mark');
    const read = () => db.shared.query('SELECT mark FROM marks, pg_advisory_xact_lock_shared(1)');
    const { earlier, later } = await db.transaction(async (tx) => {
      await tx.query('SELECT pg_advisory_xact_lock(1)');
      const first = read();
      await untilSomeoneWaits(db);
      await db.query('UPDATE marks SET mark = 2');
      return { earlier: first, later: read() };
    });
    expect([await earlier, await later]).toEqual([[{ mark: 1 }], [{ mark: 2 }]]);
  });
});
