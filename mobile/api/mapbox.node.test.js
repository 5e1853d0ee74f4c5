import { once } from 'node:events';
import { createServer } from 'node:http';
import { mapboxTileUrl, PROBE_AGAIN_MS, probeMapbox } from './mapbox';

let answer;
let asked;
const mock = createServer((req, res) => {
  asked = req.url;
  res.writeHead(answer.status, { 'content-type': answer.type, connection: 'close' }).end('body');
});
beforeAll(() => once(mock.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(mock.close(), 'close'));

test('there is no Mapbox layer without a token', () => {
  expect(mapboxTileUrl({})).toBeNull();
});

test('a style may be pasted as Mapbox Studio shows it', () => {
  expect(
    mapboxTileUrl({ mapboxToken: 'pk.a', mapboxStyleUrl: ' mapbox://styles/owner/ck1 ' }),
  ).toBe('https://api.mapbox.com/styles/v1/owner/ck1/tiles/256/{z}/{x}/{y}@2x?access_token=pk.a');
});

test.each([
  [200, 'image/png', 'works'],
  [200, 'text/html', 'busy'],
  [401, 'application/json', 'refused'],
  [403, 'application/json', 'refused'],
  [404, 'application/json', 'refused'],
  [429, 'application/json', 'busy'],
  [503, 'text/html', 'busy'],
])('%d %s means "%s"', async (status, type, verdict) => {
  answer = { status, type };
  const mapboxStyleUrl = `http://127.0.0.1:${mock.address().port}/styles/v1/owner/style/`;
  expect(await probeMapbox(mapboxTileUrl({ mapboxToken: ' pk.a&b ', mapboxStyleUrl }))).toBe(
    verdict,
  );
  expect(asked).toBe('/styles/v1/owner/style/tiles/256/10/618/320@2x?access_token=pk.a%26b');
  expect(PROBE_AGAIN_MS[verdict] === false).toBe(verdict === 'refused');
});
