import { jest } from '@jest/globals';
import { createKeptAnswers } from './keptAnswers.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the oldest answers make room, and one over the limit is kept alone', () => {
  const answers = createKeptAnswers(10);
  const held = () => ['a', 'b', 'c', 'd'].filter(answers.find);
  for (const key of ['a', 'a', 'b', 'c']) answers.keep(key, Buffer.alloc(4));
  expect(held()).toEqual(['b', 'c']);
  answers.keep('d', Buffer.alloc(11));
  expect(held()).toEqual(['d']);
});

test('an answer that nobody reads is gone in a minute', () => {
  const answers = createKeptAnswers();
  answers.keep('a', Buffer.alloc(4));
  jest.advanceTimersByTime(60_000);
  expect(answers.find('a')).toBeUndefined();
});
