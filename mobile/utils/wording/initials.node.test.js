import { initialsOf } from './initials';

test.each([
  ['ночная сова', 'НС'],
  ['Driver 4821', 'D'],
  ['🚗 «ёлка»  у дома', 'ЁУ'],
  ['йод'.normalize('NFD'), 'Й'],
  ['🚗🚗', ''],
])('the initials of %s are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
