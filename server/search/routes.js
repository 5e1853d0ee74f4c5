import { z } from 'zod';
import { TEXT_LIMITS, textSchema } from '../../rules/index.js';

export function searchRoutes({ search }) {
  return [
    {
      method: 'get',
      path: '/geocode',
      access: 'public',
      summary: 'Find houses, streets and metro stations by an address as people type it',
      query: z.object({ q: textSchema(TEXT_LIMITS.search) }),
      answers: {
        200: '`{ results: [{ address, lat, lon, match }] }`, best first; `match` is `house`, `building`, `nearest`, `street` or `metro`',
      },
      async handle(req, res) {
        res.json({ results: await search.geocode(req.input.query.q) });
      },
    },
  ];
}
