import { foldText } from '@free-parking-map/rules';

const collator = new Intl.Collator('ru');

const wordsOf = (text) => foldText(text).match(/р-н|[a-zа-я\d]+/g) ?? [];
const GENERAL_WORDS = wordsOf('район р-н административный округ ао поселение district okrug');

// The okrugs whose short names are not their initials alone.
const SHORT_NAMES = {
  Зеленоградский: 'зелао',
  Новомосковский: 'нао тинао новая москва',
  Троицкий: 'тао тинао новая москва',
};

/** "ЮЗАО" for "Юго-Западный". */
function shortNamesOf(okrug) {
  const initials = wordsOf(okrug).map(([letter]) => letter);
  return wordsOf(SHORT_NAMES[okrug] ?? `${initials.join('')}ао`);
}

/** "Новопеределкино" is "Ново-Переделкино" too. */
const wordsFor = ({ name, okrug }) => [
  ...wordsOf(`${name} ${name.replaceAll('-', '')} ${okrug}`),
  ...shortNamesOf(okrug),
];

/** People name a district after its place: "Пресня" for "Пресненский", "Таганка" for "Таганский". */
const rootOf = (word) => word.replace(/(?<=.{4})(?:ск(?:ая|ое|ий)|к?[аяоые])$/, '');

const startingWith = (districts, starts) =>
  districts.filter((district) => {
    const words = wordsFor(district);
    return starts.every((start) => words.some((word) => word.startsWith(start)));
  });

/** `{ okrug, data }` sections of the districts in which each typed word, or its root, starts a word. */
export function listDistricts(districts, query) {
  const typed = wordsOf(query).filter((word) => !GENERAL_WORDS.includes(word));
  const asTyped = startingWith(districts, typed);
  const found = asTyped.length > 0 ? asTyped : startingWith(districts, typed.map(rootOf));
  const byName = (one, other) => collator.compare(one.name, other.name);
  return [...new Set(found.map(({ okrug }) => okrug))].sort(collator.compare).map((okrug) => ({
    okrug,
    data: found.filter((district) => district.okrug === okrug).sort(byName),
  }));
}
