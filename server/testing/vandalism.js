import { randomUUID } from 'node:crypto';
import { addSpot, northOf, postCheck, postComment, postReport, syncFrom } from './actions.js';

export const DISPUTE = { verdict: 'paid_or_forbidden' };

/** Another address of the same mailbox. */
export const withTag = (email) => email.replace('@', `+${randomUUID().slice(0, 8)}@`);

/** `action` is 'ban' or 'unban'. */
export const setBan = ({ api }, { id }, action) =>
  api.post(`/moderation/drivers/${id}/${action}`).expect(204);

/** The spots that a phone shows, by id, without the time of their last change. */
export async function visibleSpots(api) {
  const { spots } = await syncFrom(api);
  const active = spots.filter(({ status }) => status === 'active');
  return Object.fromEntries(active.map(({ updatedAt, ...spot }) => [spot.id, spot]));
}

/**
 * One mailbox does what harm it can to `spots`: with plus-addresses, by backdating, and by
 * deleting its accounts and joining again. Gives its accounts; the last three still exist.
 */
export async function vandalise(server, email, spots) {
  const addresses = [email, withTag(email), withTag(email)];
  const backdated = { createdAt: '2020-01-01T00:00:00Z' };
  const accounts = [];
  for (const round of [0, 1]) {
    for (const { api } of accounts) await api.delete('/me').expect(204);
    for (const address of addresses) accounts.push(await server.signIn(address));
    const crew = accounts.slice(-addresses.length);
    for (const [index, spot] of spots.entries()) {
      if (index % 2 !== round) continue;
      const answers = [];
      for (const vandal of crew) {
        answers.push(
          await postCheck(vandal, spot, { ...DISPUTE, ...(index % 5 === 4 && backdated) }),
        );
      }
      if (answers[0].status === 429) await postCheck(crew[0], spot);
      await crew[0].api.put(`/spots/${spot.id}/rating`).send({ stars: 1 });
      await postComment(crew[0], spot, { text: 'Купите шины' });
      if (index % 8 > 1) continue;
      for (const vandal of crew) await postReport(vandal, 'spot', spot);
    }
    await addSpot(crew[0], { ...northOf(spots[round], 40), address: 'Нигде' });
  }
  return accounts;
}
