// Saves a backup of made-up data in today's format: node scripts/writeStoredFixture.js DIRECTORY
import { tileAt } from '../rules/index.js';
import { backUp } from '../server/backup/backUp.js';
import { importList } from '../server/lists/importList.js';
import {
  addComment,
  addSpot,
  makeJpeg,
  northOf,
  postCheck,
  postReport,
} from '../server/testing/actions.js';
import { MODERATOR_EMAIL } from '../server/testing/client.js';
import { importInto, NEIGHBOURHOOD } from '../server/testing/neighbourhood.js';
import { makeScene, PASSWORD } from '../server/testing/sampleCalls.js';
import { startCluster } from '../server/testing/postgresCluster.js';
import { startTestServer } from '../server/testing/testServer.js';
import { cellOf } from '../server/tiles/cells.js';

/** Only the two imported districts and one cell of the map are kept, so that the files are small. */
async function importLittle({ services, db }) {
  await importInto(services);
  const { z, x, y } = cellOf(tileAt(NEIGHBOURHOOD.centre, 16));
  await db.query('DELETE FROM map_cells WHERE (z, x, y) <> ($1, $2, $3)', [z, x, y]);
  await db.query('DELETE FROM districts WHERE approximate');
}

/** Conditions, a favourite's name, a listed spot that takes on a dispute, and a ban. */
async function addSinceFormat2(server, { driver, moderator, spot }) {
  const freeTimes = [{ days: [6, 7], from: '20:00', to: '08:00' }];
  const conditions = { freeTimes, maxStayMinutes: 120, barrier: true, size: '5-10' };
  await driver.api.patch(`/spots/${spot.id}`).send({ conditions }).expect(200);
  await driver.api.put(`/favorites/${spot.id}`).send({ name: 'Работа' }).expect(204);

  const vandal = await server.signIn('vandal@example.org');
  const place = northOf(NEIGHBOURHOOD.centre, 200);
  const gone = await addSpot(vandal, place);
  await postCheck(driver, gone, { verdict: 'paid_or_forbidden', reason: 'no_parking' }).expect(201);
  await vandal.api.delete(`/spots/${gone.id}`).expect(204);
  const point = { row: 2, position: `${place.lat}; ${place.lon}`, name: 'У школы' };
  await importList(server.services, [point], { source: 'Список', report() {} });

  await addSpot(vandal);
  await moderator.api.post(`/moderation/drivers/${vandal.id}/ban`).expect(204);
}

async function fill(server) {
  await importLittle(server);
  const driver = await server.signIn('driver@example.org');
  const moderator = await server.signIn(MODERATOR_EMAIL);
  const leaver = await server.signIn();

  const { spot, comment } = await makeScene(driver, moderator);
  await driver.api.patch(`/spots/${spot.id}`).send(NEIGHBOURHOOD.centre).expect(200);
  await driver.api.patch(`/comments/${comment.id}`).send({ text: 'Поправка' }).expect(200);
  await driver.api.put(`/favorites/${spot.id}`).set('Idempotency-Key', 'first').expect(204);
  await driver.api.put(`/spots/${spot.id}/rating`).send({ stars: 4 }).expect(200);
  await postCheck(driver, spot).expect(201);
  await postCheck(leaver, spot, { verdict: 'paid_or_forbidden' }).expect(201);

  const hidden = await addComment(driver, spot, { text: 'Скрыто' });
  const { body: report } = await postReport(moderator, 'comment', hidden).expect(201);
  await moderator.api.post(`/moderation/reports/${report.id}/hide`).expect(204);
  await driver.api.delete(`/spots/${(await addSpot(driver)).id}`).expect(204);
  await addSpot(leaver);
  await leaver.api.delete('/me').expect(204);

  await addSinceFormat2(server, { driver, moderator, spot });

  await driver.api.put('/me/avatar').attach('file', await makeJpeg(), 'avatar.jpg');
  await driver.api.put('/me/password').send({ password: PASSWORD }).expect(200);
}

const cluster = await startCluster();
process.env.TEST_DATABASE_URL = cluster.url;
// With this set, no generated secret enters the backup.
const server = await startTestServer({ JWT_SECRET: crypto.randomUUID() });
try {
  await fill(server);
  await backUp(server.services.config, server.services.log, process.argv[2]);
} finally {
  await server.close();
  await cluster.remove();
}
