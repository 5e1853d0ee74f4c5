import { createHash } from 'node:crypto';
import { z } from 'zod';
import { readActivity } from '../spots/activity.js';
import { readFavorites } from '../spots/favorites.js';
import { readProfile } from './profileView.js';

const PARTS = {
  profile: readProfile,
  activity: ({ db, now }, account) => readActivity(db, account, now()),
  favorites: ({ db }, account) => readFavorites(db, account),
};

const digestOf = (answer) =>
  createHash('sha1').update(JSON.stringify(answer)).digest('base64url').slice(0, 16);

/**
 * A phone's one call for all that it keeps of an account. It compares the three answers with those
 * that the phone has, so no write anywhere has to announce that it changed one.
 */
export function accountChangesRoute(services) {
  const known = z.string().max(64).optional().describe('Its digest from an earlier answer');
  return {
    method: 'get',
    path: '/me/changes',
    access: 'driver',
    summary: 'Read what has changed of the profile, the activity and the favourites',
    query: z.object({ profile: known, activity: known, favorites: known }),
    answers: { 200: 'The `digests` of all three, and each answer whose digest differs' },
    async handle(req, res) {
      const changes = { digests: {} };
      for (const [name, read] of Object.entries(PARTS)) {
        const answer = await read(services, req.account);
        changes.digests[name] = digestOf(answer);
        if (changes.digests[name] !== req.input.query[name]) changes[name] = answer;
      }
      res.json(changes);
    },
  };
}
