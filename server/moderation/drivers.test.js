import { MODERATOR_EMAIL } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';

let server, moderator;
beforeAll(async () => {
  server = await startTestServer();
  moderator = await server.signIn(MODERATOR_EMAIL);
});
afterAll(() => server.close());

/** Adds drivers of one name, each with this many writes yesterday and a month ago. */
const addDrivers = (name, count, { lately, earlier }) =>
  server.db.query(
    `WITH added AS (
       INSERT INTO profiles (id, display_name, created_at)
       SELECT gen_random_uuid(), $1, now() FROM generate_series(1, $2::int) RETURNING id
     )
     INSERT INTO recent_writes
     SELECT id, 'comments', now() - interval '1 day' * CASE WHEN turn <= $3 THEN 1 ELSE 30 END
     FROM added, generate_series(1, $3::int + $4::int) turn`,
    [name, count, lately, earlier],
  );

async function listNames() {
  const { body } = await moderator.api.get('/moderation/drivers').expect(200);
  return body.drivers.map(({ displayName }) => displayName);
}

test('the 500 busiest lately are listed, earlier work settles ties, and idlers are left out', async () => {
  await addDrivers('Idle', 1, { lately: 0, earlier: 0 });
  await addDrivers('Retired', 1, { lately: 0, earlier: 9 });
  expect(await listNames()).toEqual(['Retired']);

  await addDrivers('Usual', 900, { lately: 1, earlier: 0 });
  await addDrivers('Regular', 9, { lately: 1, earlier: 1 });
  await addDrivers('Busy', 1, { lately: 2, earlier: 0 });
  expect(await listNames()).toEqual([
    'Busy',
    ...Array(9).fill('Regular'),
    ...Array(490).fill('Usual'),
  ]);
});
