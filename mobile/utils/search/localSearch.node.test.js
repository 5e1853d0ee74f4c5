import { openHousesFile } from '@free-parking-map/rules';
import { createSpotIndexer, indexHousesFile, writeNamesFile } from './localSearch';

afterEach(() => jest.restoreAllMocks());

test('an update follows added, changed and removed spots, also after a failed read', async () => {
  const read = jest
    .fn()
    .mockResolvedValueOnce([
      { id: 'moved', address: 'Арбат, 1' },
      { id: 'removed', address: 'Арбат, 2' },
    ])
    .mockRejectedValueOnce(new Error('unreadable'))
    .mockResolvedValueOnce([
      { id: 'moved', address: 'Петровка, 1' },
      { id: 'added', address: 'Арбат, 3' },
    ]);
  const update = createSpotIndexer(read);
  expect((await update()).search('арбат')).toHaveLength(2);
  await expect(update()).rejects.toThrow('unreadable');
  const index = await update();
  expect(index.search('арбат')).toMatchObject([{ id: 'added' }]);
  expect(index.search('петровка')).toMatchObject([{ id: 'moved' }]);
});

test('indexing gives way to other work once a slice of time is spent', async () => {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 5));
  const spots = Array.from({ length: 20 }, (_, id) => ({ id, address: `Арбат, ${id}` }));
  const order = [];
  setTimeout(() => order.push('keystroke'));
  await createSpotIndexer(async () => spots)();
  order.push('indexed');
  expect(order).toEqual(['keystroke', 'indexed']);
});

test('the names of a 1.0.0 pack say which of several like-named streets is which', async () => {
  const district = (id, okrug, south) => {
    const ring = [
      [37, south],
      [38, south],
      [38, south + 0.1],
      [37, south + 0.1],
      [37, south],
    ];
    return { id, name: id, okrug, polygon: { type: 'Polygon', coordinates: [ring] } };
  };
  const street = (lat) => ({ kind: 'street', name: 'Лесная улица', lat, lon: 37.5 });
  const bytes = await writeNamesFile(
    [street(55.95), street(55.75)],
    [district('Крюково', 'Зеленоградский', 55.9), district('Тверской', 'Центральный', 55.7)],
  );
  const index = await indexHousesFile(openHousesFile(bytes));
  expect(index.search('лесная 3')).toMatchObject([
    { address: 'Лесная улица', lat: 55.75, match: 'street' },
    { address: 'Зеленоград, Лесная улица', lat: 55.95, match: 'street' },
  ]);
});
