import { randomUUID } from 'node:crypto';
import { findCode } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const askForCode = (email) => server.guest.post('/auth/code').send({ email });

test('a Cyrillic domain and its punycode are one account', async () => {
  const punycode = 'driver@xn--80a1acny.xn--p1ai';
  const { id } = await server.signIn(punycode);
  await askForCode('Driver@Почта.рф').expect(204);
  const code = findCode(server.output, punycode);
  const { body } = await server.guest.post('/auth/verify').send({ email: 'driver@почта.рф', code });
  const me = await server.guest.get('/me').auth(body.token, { type: 'bearer' });
  expect(me.body).toMatchObject({ id, email: punycode });
});

test.each([
  ['name@gmail', 'noZone'],
  ['name.@example.org', 'strayDot'],
  ['a..b@example.org', 'strayDot'],
])(
  '%s is refused with the cause, unless release 1.0.0 gave it an account',
  async (email, problem) => {
    const { body } = await askForCode(email).expect(400);
    expect(body.error).toMatchObject({ code: 'invalid', field: 'email', problem });
    expect(findCode(server.output, email)).toBeUndefined();

    const id = randomUUID();
    await server.db.query(
      `INSERT INTO profiles (id, email, display_name, created_at) VALUES ($1, $2, 'Old hand', now())`,
      [id, email],
    );
    expect((await server.signIn(email)).id).toBe(id);
  },
);
