import { parseInput } from './errors.js';
import {
  checkSchema,
  commentEditSchema,
  idSchema,
  passwordSchema,
  positionSchema,
  ratingSchema,
  textSchema,
  timeSchema,
} from './schemas.js';
import { spotEditSchema } from './spot.js';

const ID = '0b7e8c1e-52d4-4f0a-9d55-3c1f6a2b7e90';
const accepts = (schema, value) => schema.safeParse(value).success;

describe('text', () => {
  const schema = textSchema({ min: 2, max: 4 });

  test('is trimmed, then counted in code points', () => {
    expect(schema.parse(' \n🚗🚗🚗🚗\u00a0')).toBe('🚗🚗🚗🚗');
  });

  test('folds runs of lines that show nothing, and keeps the joiners inside words', () => {
    const text = `\u200b\na${'\r\n \u200b'.repeat(990)}\n  b\n👨\u200d👧`;
    expect(textSchema({ min: 1, max: 20 }).parse(text)).toBe('a\n\n  b\n👨\u200d👧');
  });

  test.each([
    ['  ', { problem: 'required' }],
    ['\u200b\u2060\n\u3164\ufe0f', { problem: 'required' }],
    ['🚗', { problem: 'tooShort', limit: 2 }],
    ['ёжики', { problem: 'tooLong', limit: 4 }],
    ['a\0b', { problem: 'badCharacter' }],
    ['a\ud83db', { problem: 'badCharacter' }],
  ])('%j is refused with its cause', (text, params) => {
    expect(schema.safeParse(text).error.issues).toMatchObject([{ params }]);
  });
});

test('ids ignore case, and passwords keep their spaces', () => {
  expect(idSchema.parse(ID.toUpperCase())).toBe(ID);
  expect(passwordSchema.parse(' пароль ')).toBe(' пароль ');
});

test.each([
  ['2025-06-18T09:00:00Z', true],
  ['2025-06-18T12:00:00.123456+03:00', true],
  ['2025-06-18T09:00:00', false],
  ['2025-02-30T09:00:00Z', false],
  ['1969-12-31T23:59:59Z', false],
  [1750237200000, false],
])('the time %p is accepted: %p', (time, expected) => {
  expect(accepts(timeSchema, time)).toBe(expected);
});

test.each([NaN, Infinity, 90.1, '55.7', null])('%p is no latitude', (lat) => {
  expect(accepts(positionSchema, { lat, lon: 37.6 })).toBe(false);
});

test('stars are whole numbers from 1 to 5', () => {
  const accepted = [0, 1, 2.5, 5, 6, '3'].filter((stars) => accepts(ratingSchema, { stars }));
  expect(accepted).toEqual([1, 5]);
});

test('a check has both coordinates or neither', () => {
  const check = { id: ID, verdict: 'free' };
  expect(accepts(checkSchema, check)).toBe(true);
  expect(accepts(checkSchema, { ...check, lat: 55.7, lon: 37.6 })).toBe(true);
  expect(accepts(checkSchema, { ...check, lon: 37.6 })).toBe(false);
});

test('an edit holds only the known fields that were sent', () => {
  expect(spotEditSchema.parse({ kind: 'park', status: 'active' })).toStrictEqual({ kind: 'park' });
});

test('a refusal names the field', () => {
  expect(() => parseInput(commentEditSchema, { text: '' })).toThrow(
    expect.objectContaining({ status: 400, code: 'invalid', details: { field: 'text' } }),
  );
});
