// What both servers do with spots and photos that arrive late, or out of order.
import { randomUUID } from 'node:crypto';
import { newSpot } from '../../server/testing/client.js';
import { startFakeBackend, startRealBackend } from '../offline/testing/backends';

const LONG_AGO = '2020-02-04T09:00:00.000Z';
const north = ({ lat, lon }, metres) => ({ lat: lat + metres / 111_195, lon });

describe.each([
  ['the real server', startRealBackend],
  ['the fake server', startFakeBackend],
])('%s', (name, start) => {
  let backend, author, other, spot, path;
  beforeAll(async () => (backend = await start()));
  afterAll(() => backend.stop());
  beforeEach(async () => {
    [author, other] = [await backend.signIn(), await backend.signIn()];
    spot = await author.addSpot();
    path = `/spots/${spot.id}`;
  });

  test('an answer to "Same place?" covers the spots that it names, and no others', async () => {
    const newer = await other.addSpot({ ...north(spot, 28), allowDuplicate: true });
    const answer = { ...north(spot, 28), allowDuplicate: true, distinctFrom: [spot.id] };
    const mine = await author.addSpot();
    const calls = (fields) => [
      ['POST', '/spots', newSpot(fields)],
      ['PATCH', `/spots/${mine.id}`, fields],
    ];
    for (const call of calls(answer)) {
      expect((await author.call(...call)).data.error.spots).toMatchObject([{ id: newer.id }]);
    }
    const [, move] = calls({ ...answer, distinctFrom: [spot.id, newer.id] });
    expect((await author.call(...move)).status).toBe(200);
  });

  test("photos stand in their driver's order, but cannot be dated past another's", async () => {
    async function upload(driver, createdAt) {
      const form = new FormData();
      const fields = { id: randomUUID(), spotId: spot.id, createdAt };
      Object.entries(fields).forEach((field) => form.append(...field));
      form.append('file', new File([backend.jpeg], 'photo.jpg', { type: 'image/jpeg' }));
      return (await driver.call('POST', '/photos', form)).data.id;
    }
    const second = await upload(author, '2020-02-04T09:00:00.001Z');
    const first = await upload(author, LONG_AGO);
    const backdated = await upload(other, '2019-01-01T00:00:00Z');
    expect((await other.read(path)).photos.map(({ id }) => id)).toEqual([first, second, backdated]);
  });
});
