import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, utimes } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { addPhoto, addSpot, makeJpeg } from '../testing/actions.js';
import { startTestServer } from '../testing/testServer.js';
import { createUploads } from './upload.js';

let server, driver, directory, jpeg;
beforeAll(async () => {
  server = await startTestServer();
  driver = await server.signIn();
  directory = path.join(server.services.config.dataDir, 'uploads');
  jpeg = await makeJpeg();
});
afterAll(() => server.close());

async function until(holds) {
  while (!(await holds())) await nextTurn();
}
const idleMs = async ({ api }, key) => (await api.get(`/uploads/${key}`).expect(200)).body.idleMs;
const isDirectoryEmpty = async () => (await readdir(directory)).length === 0;

/** Sends an avatar's first bytes, and waits until the server has them. */
async function beginUpload(key) {
  const headers = {
    Authorization: `Bearer ${driver.token}`,
    'Content-Type': 'multipart/form-data; boundary=edge',
    'Idempotency-Key': key,
  };
  const upload = request(`${server.url}/me/avatar`, { method: 'PUT', headers });
  upload.on('error', () => {});
  upload.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
  upload.write(jpeg.subarray(0, 100));
  await until(async () => (await idleMs(driver, key)) !== null);
  return upload;
}

test('only its sender can see that an upload is arriving, and it leaves nothing behind', async () => {
  const key = randomUUID();
  const upload = await beginUpload(key);
  expect(await idleMs(await server.signIn(), key)).toBeNull();
  upload.end(Buffer.concat([jpeg.subarray(100), Buffer.from('\r\n--edge--\r\n')]));
  const [answer] = await once(upload, 'response');
  expect(answer.resume().statusCode).toBe(200);
  await until(isDirectoryEmpty);
});

test('a stalled upload holds up no other, and goes with its connection', async () => {
  const upload = await beginUpload(randomUUID());
  await addPhoto(driver, await addSpot(driver));
  expect(await isDirectoryEmpty()).toBe(false);
  upload.destroy();
  await until(isDirectoryEmpty);
});

test('what a killed process left is swept, and a running upload is not', async () => {
  const upload = await beginUpload(randomUUID());
  const { sweep } = createUploads(server.services);
  await sweep();
  const [name] = await readdir(directory);
  await utimes(path.join(directory, name), 0, 0);
  await sweep();
  expect(await isDirectoryEmpty()).toBe(true);
  upload.destroy();
});
