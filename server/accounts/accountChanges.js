import { createHash } from 'node:crypto';
import { z } from 'zod';

const PARTS = { profile: '/me', activity: '/me/activity', favorites: '/favorites' };

const digestOf = (answer) =>
  createHash('sha1').update(JSON.stringify(answer)).digest('base64url').slice(0, 16);

/**
 * A phone's one call for all that it keeps of an account. It runs the three `routes` themselves
 * and compares their answers, so no write anywhere has to announce that it changed one.
 */
export function accountChangesRoute(routes) {
  function answerOf(path, req) {
    const { handle } = routes.find((route) => route.method === 'get' && route.path === path);
    return new Promise((json, reject) => handle(req, { json }).catch(reject));
  }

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
      for (const [name, path] of Object.entries(PARTS)) {
        const answer = await answerOf(path, req);
        changes.digests[name] = digestOf(answer);
        if (changes.digests[name] !== req.input.query[name]) changes[name] = answer;
      }
      res.json(changes);
    },
  };
}
