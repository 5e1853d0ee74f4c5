import { DAY_MS, stayAt, trustFacts } from '@free-parking-map/rules';
import { free, moscow, paid, spotWith } from '@free-parking-map/rules/testing/checks';
import { listDistricts, mostTrustedFirst } from './districtList';

const DISTRICTS = [
  { name: 'Тёплый Стан', okrug: 'Юго-Западный' },
  { name: 'Хамовники', okrug: 'Центральный' },
  { name: 'Коньково', okrug: 'Юго-Западный' },
  { name: 'Орехово-Борисово Южное', okrug: 'Южный' },
];
const listed = (query) =>
  listDistricts(DISTRICTS, query).map(({ okrug, data }) => [
    okrug,
    ...data.map(({ name }) => name),
  ]);

test('with nothing typed, every district is under its okrug, in alphabetical order', () => {
  expect(listed('')).toEqual([
    ['Центральный', 'Хамовники'],
    ['Юго-Западный', 'Коньково', 'Тёплый Стан'],
    ['Южный', 'Орехово-Борисово Южное'],
  ]);
});

test.each([
  ['ТЕПЛЫЙ', [['Юго-Западный', 'Тёплый Стан']]],
  ['р-н хамов', [['Центральный', 'Хамовники']]],
  ['район Хамовники', [['Центральный', 'Хамовники']]],
  ['южное борисово', [['Южный', 'Орехово-Борисово Южное']]],
  ['ЮЗАО', [['Юго-Западный', 'Коньково', 'Тёплый Стан']]],
  ['Центральный округ', [['Центральный', 'Хамовники']]],
  ['Арбат', []],
])('"%s" leaves %j', (query, sections) => {
  expect(listed(query)).toEqual(sections);
});

test('a disputed spot is listed last, however recent', () => {
  const now = moscow('2025-07-16 12:00');
  const pin = (id, days, disputed) => ({
    id,
    facts: trustFacts(spotWith([(disputed ? paid : free)(now - days * DAY_MS)])),
  });
  const pins = [pin('disputed', 0, true), pin('stale', 300), pin('week', 7), pin('day', 1)];
  expect(mostTrustedFirst(pins, stayAt(now)).map(({ id }) => id)).toEqual([
    'day',
    'week',
    'stale',
    'disputed',
  ]);
});
