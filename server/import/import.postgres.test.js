import { setTimeout as pause } from 'node:timers/promises';
import { openServices } from '../services.js';
import { newSpot } from '../testing/client.js';
import { importInto } from '../testing/neighbourhood.js';
import { startTestServer } from '../testing/testServer.js';

const IN_NEW_ARBAT = { lat: 55.757, lon: 37.6145 };

let server;
let importer;
beforeEach(async () => {
  server = await startTestServer();
  importer = await openServices(server.services.config);
});
afterEach(async () => {
  await importer.close();
  await server.close();
});

async function untilSpotsAreAwaited() {
  const sql = `SELECT FROM pg_locks WHERE NOT granted AND relation = 'spots'::regclass
               AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`;
  while ((await server.db.query(sql)).length === 0) await pause(20);
}

test('a running server follows imports made elsewhere, two at once included', async () => {
  const state = async () => ({
    ...(await server.guest.get('/reverse').query({ lat: 55.7523, lon: 37.6152 })).body,
    ...(await server.guest.get('/tiles/pack.json')).body,
  });
  expect(await state()).toMatchObject({ address: null, hasStreets: false });
  await Promise.all([importInto(importer), importInto(importer)]);
  expect(await state()).toMatchObject({
    address: 'Кленовая улица, 3',
    districtId: 'arbat',
    hasStreets: true,
  });
  expect(await server.db.query('SELECT FROM addresses')).toHaveLength(5);
});

test('a spot placed by the old borders while an import runs ends up in its new district', async () => {
  const { api } = await server.signIn();
  const spot = newSpot();
  await api.post('/spots').send(spot).expect(201);
  let importing;
  await server.db.transaction(async (tx) => {
    await tx.allowPauses();
    const oldId = await server.services.geo.districtIdAt(IN_NEW_ARBAT, tx);
    expect(oldId).not.toBe('arbat');
    importing = importInto(importer);
    await Promise.race([importing, untilSpotsAreAwaited()]);
    const { lat, lon } = IN_NEW_ARBAT;
    await tx.query('UPDATE spots SET lat = $1, lon = $2, district_id = $3', [lat, lon, oldId]);
  });
  await importing;
  expect((await api.get(`/spots/${spot.id}`)).body.districtId).toBe('arbat');
});
