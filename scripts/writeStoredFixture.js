// Saves a backup of made-up data in today's format: node scripts/writeStoredFixture.js DIRECTORY
import { tileAt } from '../rules/index.js';
import { backUp } from '../server/backup/backUp.js';
import { addComment, addSpot, makeJpeg, postCheck, postReport } from '../server/testing/actions.js';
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
