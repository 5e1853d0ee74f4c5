import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';

// No test can fill a disk or, as root, be refused a write, so the system's answers are played.
const disk = {};
const fs = await import('node:fs/promises');
jest.unstable_mockModule('node:fs/promises', () => ({
  ...fs,
  statfs: async () => ({ bsize: 1, bavail: disk.freeBytes ?? 1e12 }),
  writeFile: (...args) =>
    disk.code
      ? Promise.reject(Object.assign(new Error(disk.code), { code: disk.code }))
      : fs.writeFile(...args),
}));
const { addSpot, makeJpeg, postComment, readSpot } = await import('./testing/actions.js');
const { startTestServer } = await import('./testing/testServer.js');
const { serve } = await import('./serve.js');

let server, driver, spot;
beforeAll(async () => {
  server = await startTestServer();
  driver = await server.signIn();
  spot = await addSpot(driver);
});
afterAll(() => server.close());

const mend = () => Object.assign(disk, { code: undefined, freeBytes: undefined });
afterEach(mend);

/** The server looks at its disk once a second. */
async function untilStatus(status, call) {
  let answer;
  while (answer?.status !== status) answer = await call();
  return answer;
}

const FAULTS = [
  ['the disk is full', { code: 'ENOSPC' }],
  ['the disk is read-only', { code: 'EROFS' }],
  ['this user may not write there', { code: 'EACCES' }],
];

test.each(FAULTS)(
  'when %s, a photo gets 507, reads go on, and a start fails',
  async (cause, fault) => {
    const [id, file] = [randomUUID(), await makeJpeg()];
    const post = () =>
      driver.api.post('/photos').field({ id, spotId: spot.id }).attach('file', file, 'a.jpg');
    Object.assign(disk, fault);
    expect((await post().expect(507)).body.error.code).toBe('storage_full');
    expect(server.logLines.join()).toContain(`cannot store: ${cause}`);
    await server.guest.get('/health').expect(204);
    await readSpot(server.guest, spot);
    await expect(serve(server.services.config)).rejects.toThrow(cause);
    mend();
    await untilStatus(201, post);
  },
);

test('the embedded database stops taking writes before its disk is quite full', async () => {
  disk.freeBytes = 2 ** 20;
  const status = server.services.config.databaseUrl ? 201 : 507;
  expect((await untilStatus(status, () => postComment(driver, spot))).status).toBe(status);
  mend();
  await untilStatus(201, () => postComment(driver, spot));
});

test("PostgreSQL's own full disk gives 507 too", async () => {
  const error = Object.assign(new Error('could not extend file'), { code: '53100' });
  jest.spyOn(server.db, 'transaction').mockRejectedValueOnce(error);
  await postComment(driver, spot).expect(507);
});
