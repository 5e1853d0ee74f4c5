import { startTestServer } from './testing/testServer.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test('health answers 204 to GET and HEAD', async () => {
  await server.guest.get('/health').expect(204);
  await server.guest.head('/health').expect(204);
});

test('an unknown call gets the error shape', async () => {
  const { body } = await server.guest.post('/nothing').expect(404);
  expect(body).toEqual({ error: { code: 'not_found', message: expect.any(String) } });
});
