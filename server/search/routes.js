import { z } from 'zod';
import { positionSchema, TEXT_LIMITS, textSchema } from '../../rules/index.js';

const degrees = (range) =>
  z
    .string()
    .trim()
    .regex(/^[-+]?\d+([.,]\d+)?$/, 'must be a number')
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(range);

export function searchRoutes({ geo, search }) {
  return [
    {
      method: 'get',
      path: '/geocode',
      access: 'public',
      summary: 'Find houses, streets and named places by an address as people type it',
      query: z.object({ q: textSchema(TEXT_LIMITS.search) }),
      answers: {
        200: '`{ results: [{ address, lat, lon, match }] }`, best first; `missingHouse` and `isSimilar` mark a result that is not what was typed',
      },
      async handle(req, res) {
        res.json({ results: await search.geocode(req.input.query.q) });
      },
    },
    {
      method: 'get',
      path: '/reverse',
      access: 'public',
      summary:
        'Find the district, and the nearest house within 150 m or else street or place within 500 m',
      query: z.object({
        lat: degrees(positionSchema.shape.lat),
        lon: degrees(positionSchema.shape.lon),
      }),
      answers: { 200: '`{ address, districtId }`, each null if unknown' },
      async handle(req, res) {
        const point = req.input.query;
        const { locate } = await geo.currentDistricts();
        res.json({ address: await search.addressAt(point), districtId: locate(point) });
      },
    },
  ];
}
