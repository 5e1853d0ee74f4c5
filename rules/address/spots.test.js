import fc from 'fast-check';
import { createSpotAddressIndex } from './spots.js';

function indexOf(addresses) {
  const index = createSpotAddressIndex();
  for (const address of addresses) index.put({ id: address, address });
  return index;
}

const index = indexOf([
  'улица Усачёва, 29 к2',
  'ул. Усачева д.29 стр.2',
  'Усачёва 9, двор за аптекой',
  'Б. Бронная, 8',
  'М. Бронная, 8',
  'м. Сокол, ул. Алабяна, 5',
  'двор на Тверской, 6',
  'Тверская улица, 12',
  '1-я Тверская-Ямская, 6',
  'улица 8 Марта, 2',
  'Behind the Riviera mall',
]);
const idsFor = (query) => index.search(query).map(({ id }) => id);

test('the typed house comes first, however its author wrote it, and then its neighbours', () => {
  expect(index.search('усачева 29 с 2')).toEqual([
    { id: 'ул. Усачева д.29 стр.2', match: 'house' },
    { id: 'улица Усачёва, 29 к2', match: 'building' },
    { id: 'Усачёва 9, двор за аптекой', match: 'nearest' },
  ]);
});

test.each([
  ['Большая Бронная 8', ['Б. Бронная, 8']],
  ['Малая Бронная', ['М. Бронная, 8']],
  ['Тверская 6', ['двор на Тверской, 6', 'Тверская улица, 12']],
  ['8 марта 2', ['улица 8 Марта, 2']],
  ['алаб', ['м. Сокол, ул. Алабяна, 5']],
  ['метро Сокол', ['м. Сокол, ул. Алабяна, 5']],
  ['аптека', ['Усачёва 9, двор за аптекой']],
  ['RIVIERA', ['Behind the Riviera mall']],
  ['Usacheva 9', ['Усачёва 9, двор за аптекой', 'улица Усачёва, 29 к2', 'ул. Усачева д.29 стр.2']],
  ['восьмого марта 2', ['улица 8 Марта, 2']],
  ['Профсоюзная 8', []],
])('"%s" finds %j', (query, ids) => {
  expect(idsFor(query)).toEqual(ids);
});

test('addresses that begin alike keep their own houses', () => {
  const alike = indexOf(['Арбат, 1', 'Арбат, 2', 'Арбат 7, 1', 'Арбат 7, 2', 'Арбат, 3, у театра']);
  const houses = (query) =>
    alike.search(query).flatMap(({ id, match }) => (match === 'house' ? id : []));
  expect(['Арбат 2', 'Арбат 7', 'Арбат 3'].map(houses)).toEqual([
    ['Арбат, 2'],
    ['Арбат 7, 1', 'Арбат 7, 2'],
    ['Арбат, 3, у театра'],
  ]);
});

test('an edited or removed spot is no longer found by its old address', () => {
  const changing = createSpotAddressIndex();
  changing.put({ id: 'spot', address: 'Арбат, 1' });
  changing.put({ id: 'spot', address: 'Петровка, 1' });
  expect(changing.search('Арбат')).toEqual([]);
  expect(changing.search('Петровка')).toEqual([{ id: 'spot', match: 'street' }]);
  changing.remove('spot');
  expect(changing.search('Петровка')).toEqual([]);
});

test('a spot is found by its street, whatever else its address is made of', () => {
  const piece = fc.constantFrom(
    ...'ул. пр-т Б. м. 3-я 5 29к2 д.7 Лесная Вал Новая двор у ТЦ <b> , ( ) mall 🚗'.split(' '),
  );
  fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 6 }),
      fc.array(piece, { maxLength: 6 }),
      (one, other) => {
        const address = [...one, 'Усачёва', ...other].join(' ');
        expect(indexOf([address]).search('усачева')).toHaveLength(1);
      },
    ),
    { seed: 8, numRuns: 1000 },
  );
});
