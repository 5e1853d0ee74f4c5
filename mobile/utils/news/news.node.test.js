import { DAY_MS, withSpotDefaults } from '@free-parking-map/rules';
import { changesByOthers } from './changes';
import { withNews } from './items';

// A Wednesday afternoon in Moscow.
const NOW = Date.parse('2026-10-14T11:00:00Z');
const ago = (days) => new Date(NOW - days * DAY_MS).toISOString();
const DRIVER = { accountId: 'me', ownChecks: [], isEditor: false, now: NOW };

const spotWith = (fields) =>
  withSpotDefaults({ lat: 55.75, lon: 37.6, createdAt: ago(300), ...fields });
const check = (verdict, days, more) => ({
  verdict,
  createdAt: ago(days),
  byAuthor: false,
  ...more,
});
const DISPUTE = check('paid_or_forbidden', 1);
const ANSWER = check('free', 0);
const comments = (from) =>
  Array.from({ length: 20 }, (_, at) => ({
    id: from + at,
    authorId: 'other',
    createdAt: ago(from + at),
  }));

test.each([
  ['an answer to a dispute', { checks: [DISPUTE] }, { checks: [ANSWER, DISPUTE] }, ['freeAgain']],
  [
    "the author's word",
    { checks: [DISPUTE] },
    { checks: [{ ...ANSWER, byAuthor: true }, DISPUTE] },
    [],
  ],
  ['a dispute and its answer together', {}, { checks: [ANSWER, DISPUTE] }, []],
  [
    'a second dispute',
    { checks: [DISPUTE] },
    { checks: [check('paid_or_forbidden', 0), DISPUTE] },
    ['disputed'],
  ],
  ['an old dispute that an upgrade lists', {}, { checks: [check('paid_or_forbidden', 90)] }, []],
  ['an old comment entering the page', { comments: comments(1) }, { comments: comments(2) }, []],
  [
    'a new comment on a full page',
    { comments: comments(1) },
    { comments: comments(0) },
    ['commented'],
  ],
  ['a new size and a nudge of the pin', {}, { conditions: { size: '1-5' }, lat: 55.75002 }, []],
])('%s', (name, before, after, kinds) => {
  expect(changesByOthers(spotWith(before), spotWith(after), DRIVER)).toEqual(kinds);
});

test("the driver's own answer to a dispute is no news", () => {
  const [before, after] = [[DISPUTE], [ANSWER, DISPUTE]].map((checks) => spotWith({ checks }));
  expect(changesByOthers(before, after, { ...DRIVER, ownChecks: [ANSWER] })).toEqual([]);
});

test('news that is over goes, seen news lasts a day, and unseen news waits', () => {
  const item = (spotId, seenAt) => ({ spotId, kinds: ['disputed'], at: 0, seenAt });
  const items = [item('over', null), item('seen', NOW - DAY_MS), item('unseen', null)];
  const found = [{ spotId: 'over', added: [], over: ['disputed'] }];
  expect(withNews(items, found, NOW)).toEqual([item('unseen', null)]);
});

test('a flood of comments never pushes out a dispute', () => {
  const news = (spotId, kind) => ({ spotId, added: [kind], over: [] });
  const flood = Array.from({ length: 500 }, (_, at) => news(at, 'commented'));
  const items = withNews([], [...flood, news('mine', 'disputed')], NOW);
  expect([items.length, items[0].spotId]).toEqual([200, 'mine']);
});
