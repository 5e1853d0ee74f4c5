import { clientFor } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';

const CHANGE = { currentPassword: 'the first one', password: 'the second one' };

let server, email, ended;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const save = (api, body) => api.put('/me/password').send(body);
const clientOf = ({ body }) => clientFor(server.url, body.token);

beforeEach(async () => {
  const driver = await server.signIn();
  email = driver.email;
  ended = clientOf(await save(driver.api, { password: CHANGE.currentPassword }).expect(200));
  await save(ended, CHANGE).expect(200);
});

test('a change can be repeated with the token that it ended, which is good for nothing else', async () => {
  await ended.get('/me').expect(401);
  await save(ended, { ...CHANGE, password: 'a thief’s own' }).expect(401);
  await save(ended, { currentPassword: CHANGE.password, password: 'a thief’s own' }).expect(401);
  await clientOf(await save(ended, CHANGE).expect(200))
    .get('/me')
    .expect(200);
});

test('it can be repeated after signing in again, and then the old token is no use', async () => {
  const { password } = CHANGE;
  const api = clientOf(await server.guest.post('/auth/password').send({ email, password }));
  await save(api, CHANGE).expect(200);
  await save(ended, CHANGE).expect(401);
});
