import { importBytes } from '../demo/importBytes.js';
import { createExtract, ringOfBox } from '../demo/osmPbf.js';

// Made up, around the point where the app's map first opens.
export const NEIGHBOURHOOD = {
  centre: { lat: 55.7522, lon: 37.6156 },
  okrug: 'Центральный',
  districts: [
    { id: 'arbat', name: 'Арбат', box: { south: 55.745, west: 37.6, north: 55.76, east: 37.616 } },
    {
      id: 'tverskoj',
      name: 'Тверской',
      box: { south: 55.745, west: 37.616, north: 55.76, east: 37.632 },
    },
  ],
  houses: [
    { street: 'Кленовая улица', house: '1', lat: 55.7523, lon: 37.612 },
    { street: 'Кленовая улица', house: '3', lat: 55.7523, lon: 37.6152 },
    { street: 'Кленовая улица', house: '5 к2', lat: 55.7523, lon: 37.618 },
    { street: 'Берёзовый переулок', house: '2', lat: 55.7545, lon: 37.6206 },
    { street: 'Берёзовый переулок', house: '4А', lat: 55.7556, lon: 37.6206 },
  ],
  metro: { name: 'Кленовая', lat: 55.7515, lon: 37.6195 },
};

/** An extract to which a test may add more before it calls `toBuffer()`. */
export function createNeighbourhood() {
  const extract = createExtract();
  const area = (south, west, north, east, tags) =>
    extract.way(ringOfBox({ south, west, north, east }), tags);
  const street = (from, to, tags) => extract.way([from, to], tags);

  const [west, east] = NEIGHBOURHOOD.districts.map(({ box }) => box);
  const okrugName = `${NEIGHBOURHOOD.okrug} административный округ`;
  extract.boundary(5, okrugName, ringOfBox({ ...west, east: east.east }));
  for (const { name, box } of NEIGHBOURHOOD.districts) {
    extract.boundary(8, `район ${name}`, ringOfBox(box));
  }
  street([37.606, 55.752], [37.62, 55.752], { highway: 'primary', name: 'Кленовая улица' });
  street([37.62, 55.752], [37.628, 55.752], { highway: 'primary', name: 'Кленовая улица' });
  street([37.62, 55.752], [37.62, 55.758], { highway: 'residential', name: 'Берёзовый переулок' });
  street([37.614, 55.752], [37.614, 55.7532], { highway: 'service' });
  for (const { street: name, house, lat, lon } of NEIGHBOURHOOD.houses) {
    const tags = { building: 'yes', 'addr:street': name, 'addr:housenumber': house };
    area(lat - 0.0001, lon - 0.0004, lat + 0.0001, lon + 0.0004, tags);
  }
  area(55.748, 37.609, 55.751, 37.617, { leisure: 'park', name: 'Кленовый сад' });
  area(55.7485, 37.61, 55.7492, 37.612, { natural: 'water' });
  const { name, lat, lon } = NEIGHBOURHOOD.metro;
  extract.node([lon, lat], { railway: 'station', station: 'subway', name });
  return extract;
}

/** Imports an extract's bytes, by default the neighbourhood's, with a test server's `services`. */
export const importInto = (
  services,
  bytes = createNeighbourhood().toBuffer(),
  options = { allowLoss: true },
) => importBytes(services, bytes, options);
