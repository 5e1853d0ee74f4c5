import fc from 'fast-check';
import { z } from 'zod';
import { doubtAboutEmail, emailSchema, readableEmail } from './email.js';

function problemWith(typed) {
  const { data, error } = emailSchema.safeParse(typed);
  return error ? error.issues[0].params.problem : doubtAboutEmail(data)?.problem;
}

test.each([
  [' Driver@Example.ORG ', 'driver@example.org'],
  ['Driver@ПОЧТА.рф', 'driver@xn--80a1acny.xn--p1ai'],
  ['driver@XN--80A1ACNY.xn--p1ai', 'driver@xn--80a1acny.xn--p1ai'],
  ['a@мои\u0306.рф', 'a@xn--i1afg.xn--p1ai'],
  ['a@mail.почта.рф', 'a@mail.xn--80a1acny.xn--p1ai'],
  ["o'hara+parking@münchen.de", "o'hara+parking@xn--mnchen-3ya.de"],
])('%s is %s', (typed, canonical) => {
  expect(emailSchema.parse(typed)).toBe(canonical);
  expect(doubtAboutEmail(canonical)).toBeNull();
});

test.each([
  ['name@gmail', 'noZone'],
  ['name@почта', 'noZone'],
  ['name.@example.org', 'strayDot'],
  ['.name@example.org', 'strayDot'],
  ['a..b@example.org', 'strayDot'],
  ['name@gmail.c', 'badEmail'],
  ['name@gmail,com', 'badEmail'],
  ['name', 'badEmail'],
  ['a@example.org\nBcc: b@example.org', 'badEmail'],
  ['a@exam\u200bple.org', 'badEmail'],
  ['driv\u0435r@example.org', 'latinOnly'],
  ['name@gm\u0430il.com', 'latinOnly'],
  ['name@gmail.сом', 'latinOnly'],
])('%j has the problem %s', (typed, problem) => {
  expect(problemWith(typed)).toBe(problem);
});

test('an address that release 1.0.0 took keeps its spelling, and can be shown', () => {
  const address = fc
    .stringMatching(z.regexes.html5Email)
    .filter((text) => text.length <= 254)
    .map((text) => text.toLowerCase());
  fc.assert(
    fc.property(address, (text) => emailSchema.parse(text) === text),
    { seed: 1, numRuns: 300 },
  );
  expect(readableEmail('a@xn--80a1acny.xn--p1ai')).toBe('a@почта.рф');
  expect(readableEmail('a@xn--9.org')).toBe('a@xn--9.org');
});
