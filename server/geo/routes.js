import { z } from 'zod';
import { positionSchema } from '../../rules/index.js';
import { answerKeptJson } from '../http/keptJson.js';

const degrees = (range) =>
  z
    .string()
    .trim()
    .regex(/^[-+]?\d+([.,]\d+)?$/, 'must be a number')
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(range);

export function geoRoutes({ geo }) {
  return [
    {
      method: 'get',
      path: '/districts',
      access: 'public',
      summary: 'List the districts with their borders',
      answers: { 200: '`{ districts, approximate, version }`' },
      handle: answerKeptJson(geo.version, async () => {
        const { districts, approximate, version } = await geo.currentDistricts();
        return { districts, approximate, version };
      }),
    },
    {
      method: 'get',
      path: '/reverse',
      access: 'public',
      summary: 'Find the nearest house within 150 m, and the district',
      query: z.object({
        lat: degrees(positionSchema.shape.lat),
        lon: degrees(positionSchema.shape.lon),
      }),
      answers: { 200: '`{ address, districtId }`, each null if unknown' },
      async handle(req, res) {
        res.json(await geo.reverse(req.input.query));
      },
    },
  ];
}
