import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

export const MODERATOR_EMAIL = 'moderator@example.org';

/** Every daily limit's setting at one value. Tests lift them all, and '' gives the defaults. */
export const dailyLimitsAt = (value) =>
  Object.fromEntries(
    ['SPOTS', 'CHECKS', 'DISPUTES', 'REPORTS', 'PHOTOS', 'RENAMES'].map((name) => [
      `DAILY_${name}`,
      value,
    ]),
  );

export const newEmail = () => `driver-${randomUUID()}@example.org`;

/** The newest sign-in code for `email` among a server's lines of output. */
export function findCode(output, email) {
  const prefix = `Sign-in code for ${email}: `;
  return output.findLast((line) => line.startsWith(prefix))?.slice(prefix.length);
}

/** A supertest agent that sends `token` with every call, or none for a guest. */
export function clientFor(url, token) {
  const agent = supertest.agent(url);
  return token ? agent.set('Authorization', `Bearer ${token}`) : agent;
}

/** Signs in by code, and gives `{ id, email, token, api }`. */
export async function signInByCode(url, readCode, email = newEmail()) {
  const guest = clientFor(url);
  await guest.post('/auth/code').send({ email }).expect(204);
  const code = await readCode(email);
  const { token } = (await guest.post('/auth/verify').send({ email, code }).expect(200)).body;
  const { sub: id } = JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
  return { id, email, token, api: clientFor(url, token) };
}

let placesMade = 0;

/** The body of POST /spots, over 100 m from every other that this process makes. */
export function newSpot(fields) {
  const index = placesMade++;
  return {
    id: randomUUID(),
    lat: 55.6 + (index % 100) / 1000,
    lon: 37.4 + Math.floor(index / 100) / 500,
    address: `Тестовая улица, ${index + 1}`,
    kind: 'courtyard',
    ...fields,
  };
}
