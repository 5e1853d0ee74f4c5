import { createDistrictLocator } from '@free-parking-map/rules';
import { noAnswer } from '../api/client';
import { largeRecord } from './records';

/** The bundled districts, until the server has given its own. */
export function createDistricts({ storage, newId, bundledDistricts, request }) {
  const record = largeRecord({ storage, newId }, 'districts', 'districts');
  let current = bundledDistricts;
  let locate;

  function adopt(next) {
    current = next;
    locate = undefined;
  }

  return {
    current: () => current,
    load: async () => adopt((await record.read()) ?? bundledDistricts),

    districtIdAt(point) {
      locate ??= createDistrictLocator(current.districts);
      return locate(point);
    },

    async update(version, signal) {
      if (version === current.version) return;
      const answer = await request({ method: 'GET', path: '/districts', signal, mayBeLarge: true });
      if (!Array.isArray(answer?.districts)) throw noAnswer();
      await record.write(answer);
      adopt(answer);
    },
  };
}
