import { answerKeptJson } from '../http/keptJson.js';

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
  ];
}
