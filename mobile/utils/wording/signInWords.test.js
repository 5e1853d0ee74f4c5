import { describeEmailProblem, describeSendFailure, readCode } from './signInWords';

test.each([
  ['012 345', '012345'],
  ['012-345\n', '012345'],
  ['Valid for 10 minutes: 012345.', '012345'],
  ['0123456', '012345'],
  ['01a', '01'],
])('the code in %j is %s', (text, code) => {
  expect(readCode(text)).toBe(code);
});

test('a wrong address gets words that name the cause', () => {
  expect(describeEmailProblem(' Driver@Example.org ')).toBeNull();
  expect(describeEmailProblem('  ')).toBe('Fill this in');
  expect(describeEmailProblem('driver')).toMatch('whole address');
  expect(describeEmailProblem('driver@example.\u0441om')).toMatch('Cyrillic');
});

test.each([
  [{ code: 'rate_limited', details: { retryAfterSeconds: 61 } }, 'Try again in 2 min'],
  [{ code: 'unavailable', details: {} }, 'could not be sent'],
  [{ code: 'invalid', details: { field: 'email' } }, 'no such mailbox'],
  [{ code: 'invalid', details: { problem: 'noZone' } }, 'such as .com'],
  [{ code: 'invalid', details: { problem: 'strayDot' } }, 'extra dot'],
  [{ code: 'network' }, "Can't reach the server"],
])('the failure %j is put into words', (error, words) => {
  expect(describeSendFailure(error)).toMatch(words);
});
