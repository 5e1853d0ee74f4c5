import en from './en';
import ru from './ru';

const PLURAL_FORMS = { en: ['one', 'other'], ru: ['one', 'few', 'many'] };
const PLURAL_SUFFIX = /_(one|few|many|other)$/;

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

/** Each text's key with the values that it names, whatever its plural form. */
function outline(texts) {
  const valuesIn = (text) => (text.match(/{{(?!count)\w+/g) ?? []).sort();
  return Object.fromEntries(
    flatten(texts).map(([key, text]) => [key.replace(PLURAL_SUFFIX, ''), valuesIn(text)]),
  );
}

test('both languages have the same texts, with the same values in them', () => {
  expect(outline(ru)).toEqual(outline(en));
});

test.each(Object.entries({ en, ru }))(
  'every plural in %s has all its forms, and no other',
  (language, texts) => {
    const keys = flatten(texts)
      .map(([key]) => key)
      .filter((key) => PLURAL_SUFFIX.test(key));
    const needed = keys.flatMap((key) =>
      PLURAL_FORMS[language].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
    );
    expect(new Set(keys)).toEqual(new Set(needed));
  },
);

test('Russian never says «свободно», which would mean vacant', () => {
  expect(flatten(ru).filter(([, text]) => /(^|[^а-я])свободн/i.test(text))).toEqual([]);
});
