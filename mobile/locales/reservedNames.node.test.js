import { isReservedName, profileEditSchema } from '@free-parking-map/rules';
import en from './en';
import ru from './ru';

const LABELS = [en, ru].flatMap(({ spot }) => [spot.comments.you, spot.formerDriver]);

test.each([
  ...LABELS,
  ' YOU. ',
  'Y\u043Eu',
  'Y0u',
  'Ｙｏｕ',
  'Yo\u200Bu',
  'Bы',
  'former  driver',
  'Бывший_водитель',
])('nobody can take the name %j', (displayName) => {
  const [issue] = profileEditSchema.safeParse({ displayName }).error.issues;
  expect(issue.params.problem).toBe('reservedName');
});

test.each(['Young', 'You Li', 'Выборг', 'Водитель 4821', 'Former racer', '🚗🚗'])(
  '%s is a name',
  (name) => {
    expect(isReservedName(name)).toBe(false);
  },
);
