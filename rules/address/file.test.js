import fc from 'fast-check';
import { openHousesFile } from './file.js';
import { writeHouses } from '../testing/houses.js';

const degrees = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((n) => n / 1e5);
const house = fc.record({
  street: fc.constantFrom('Лесная улица', 'проспект Мира', '🚗 "x"'),
  house: fc.oneof(fc.constantFrom('1', '200', '29 к2', 'вл4'), fc.string()),
  lat: degrees(55, 56),
  lon: degrees(37, 38),
});
const sorted = (rows) => rows.map((row) => [row.street, row.house, row.lat, row.lon].join()).sort();

test('every house is read back as it was written, inside the box of its street', async () => {
  const roundTrip = fc.asyncProperty(fc.array(house), async (houses) => {
    const file = openHousesFile(
      await writeHouses(({ addHouse }) => houses.forEach((row) => addHouse(row))),
    );
    const read = file.records.flatMap((record) =>
      file.read(record).houses.map((row) => {
        expect(row.lat).toBeLessThan(record.north + 1e-9);
        expect(row.lon).toBeGreaterThanOrEqual(record.west);
        return { street: record.label, ...row };
      }),
    );
    expect(sorted(read)).toEqual(sorted(houses));
  });
  await fc.assert(roundTrip, { seed: 15, numRuns: 200 });
});

test('a street keeps its first spelling', async () => {
  const streets = ['Берёзовый переулок', 'переулок Березовый'];
  const bytes = await writeHouses(({ addHouse }) =>
    streets.forEach((street) => addHouse({ street, house: '1', lat: 55.7, lon: 37.5 })),
  );
  expect(openHousesFile(bytes).records).toMatchObject([{ label: streets[0], houseCount: 2 }]);
});

const addStreet = ({ addHouse }) => {
  for (let number = 1; number <= 120; number++) {
    const across = (number % 2) * 0.001;
    addHouse({
      street: 'Лесная улица',
      house: `${number}`,
      lat: 55.7 + number * 3e-4,
      lon: 37.5 + across,
    });
  }
};

test('a house of an ordinary street takes under six bytes', async () => {
  const [empty, full] = await Promise.all([writeHouses(() => {}), writeHouses(addStreet)]);
  expect((full.length - empty.length) / 120).toBeLessThan(6);
});

test('a file that is cut off, or of a later format, is refused', async () => {
  const bytes = await writeHouses(addStreet);
  expect(() => openHousesFile(bytes.subarray(0, -1))).toThrow('damaged');
  expect(() => openHousesFile(Uint8Array.of(2, ...bytes.subarray(1)))).toThrow('unknown format');
});
