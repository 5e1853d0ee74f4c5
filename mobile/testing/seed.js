import { randomUUID } from 'node:crypto';
import { signInTo } from '../api/fakeServer/seedDemo';

const create = (driver, path, fields) => driver.call('POST', path, { id: randomUUID(), ...fields });

export const addCheck = (driver, spot, verdict, more) =>
  create(driver, `/spots/${spot.id}/checks`, { verdict, ...more });

export const addComment = (driver, spot, text) =>
  create(driver, `/spots/${spot.id}/comments`, { text });

export const addReport = (driver, targetType, target) =>
  create(driver, '/reports', { targetType, targetId: target.id, reason: 'spam' });

/** Ways to fill the fake server that `current()` gives, through its own API. */
export function seedingFor(current) {
  let placesMade = 0;

  /** `{ id, email, token, call(method, path, body) }`. moderator@example.org is a moderator. */
  function addDriver({
    email = `driver-${randomUUID()}@example.org`,
    displayName = 'Test driver',
  } = {}) {
    const { token, call } = signInTo((request) => current().handle(request), email);
    if (displayName) call('PATCH', '/me', { displayName });
    return { id: call('GET', '/me').id, email, token, call };
  }

  /** Near the centre of Moscow, and over 100 m from every other that this makes. */
  function addSpot(fields, driver = addDriver()) {
    const index = placesMade++;
    return driver.call('POST', '/spots', {
      id: randomUUID(),
      lat: 55.75 + (index % 100) / 1000,
      lon: 37.61 + Math.floor(index / 100) / 500,
      address: `Тестовая улица, ${index + 1}`,
      kind: 'courtyard',
      ...fields,
    });
  }

  function addPhoto(spot, driver) {
    const form = new FormData();
    form.append('id', randomUUID());
    form.append('spotId', spot.id);
    return driver.call('POST', '/photos', form);
  }

  return { addDriver, addSpot, addPhoto };
}
