// What drivers say for an address, reworded as the map's data would have it.
import { PLACE_WORDS } from './kinds.js';
import { hasLatinWord, inRussianLayout, transliterated } from './latin.js';
import { withoutLocality } from './locality.js';
import { numeralsAsDigits } from './numerals.js';
import { foldText } from './text.js';

// Those that the rule for "-ка" below cannot guess, or that are also a street's or a mall's name.
const NICKNAMES = Object.entries({
  'варшавк[аеиу]': ['варшавское шоссе'],
  'каширк[аеиу]': ['каширское шоссе'],
  'дмитровк[аеиу]': ['дмитровское шоссе'],
  'ленинградк[аеиу]': ['ленинградский проспект', 'ленинградское шоссе'],
  'кутузк?[аеиуы]': ['кутузовский проспект'],
  'ленинк[аеиу]': ['ленинский проспект', 'библиотека имени ленина'],
  'рязанк[аеиу]': ['рязанский проспект'],
  'люблинк[аеиу]': ['люблинская улица'],
  'рублевк[аеиу]': ['рублевское шоссе', 'рублево-успенское шоссе'],
  'профсоюзк[аеиу]': ['профсоюзная улица'],
  'таганк[аеиу]': ['таганская'],
  'алтушк[аеиу]': ['алтуфьевское шоссе'],
  'калужк[аеиу]': ['калужское шоссе'],
  'симферопольк[аеиу]': ['симферопольское шоссе'],
  'щелчок|щелчке': ['щелковское шоссе'],
  'новая рига|новорижк[аеиу]': ['новорижское шоссе'],
  'ттк|трешк[аеиу]': ['третье транспортное кольцо'],
  свх: ['северо-восточная хорда'],
  сзх: ['северо-западная хорда'],
  ювх: ['юго-восточная хорда'],
  мсд: ['московский скоростной диаметр'],
  'московская кольцевая(?: автодорога| автомобильная дорога)?': ['мкад'],
  'москв[аеу][- ]сити': ['деловой центр'],
  'стар(?:ый|ом) арбате?': ['улица арбат'],
  '(?<!сот )пятого года': ['1905 года'],
}).map(([said, roads]) => [new RegExp(`(?<![а-я])(?:${said})(?![а-я])`), roads]);

const SHORT_YEAR = /(?<!\d)1?([89]\d\d)(?:-я|-?го)? ?г(?:ода)?(?![а-я])\.?/;

/** "1905г" and "девятьсот пятого года" are "1905 года". */
function byWholeYear(text) {
  const inDigits = numeralsAsDigits(text);
  return SHORT_YEAR.test(inDigits) ? [inDigits.replace(SHORT_YEAR, '1$1 года')] : [];
}

function byNickname(text, { isKnown }) {
  const listed = NICKNAMES.find(([said]) => said.test(text));
  if (listed) return listed[1].map((road) => text.replace(listed[0], road));
  // "Ярославка" is a road, but "Петровка" is a street of its own.
  const [word, root] = /([а-я]{3,})к[аеиу](?![а-я])/.exec(text) ?? [];
  if (!word || isKnown(word) || isKnown(`${root}ка`)) return [];
  return ['ское шоссе', 'ский проспект'].map((ending) => text.replace(word, root + ending));
}

/** "Ново-Рязанская" is written as one word, and "Новобасманная" as two. */
function byJoining(text, { isKnown }) {
  const joined = text.replace(/([а-я]{2,}[ое])[- ](?=([а-я]{4,}))/g, (both, first, second) =>
    isKnown(first + second) ? first : both,
  );
  const parted = text.replace(/(нов|стар|верхн|нижн|средн|мал)[ое]([а-я]{4,})/g, (word, a, b) =>
    !isKnown(word) && isKnown(b) ? `${a}ая ${b}` : word,
  );
  return [joined, parted];
}

/** The other things that `query` may mean. `names` is the index that will be searched. */
function rewordings(query, names) {
  const texts = [foldText(query)];
  if (hasLatinWord(query)) {
    texts.push(foldText(transliterated(query, names.respell)), foldText(inRussianLayout(query)));
  }
  const all = texts.flatMap((text) => [
    text,
    ...byNickname(text, names),
    ...byJoining(text, names),
    ...byWholeYear(text),
  ]);
  return [...new Set(all)].slice(1);
}

const RANKS = { house: 0, building: 1, nearest: 3 };
const SURE = 2;
// "Каширка" is the road before it is a mall.
const SURE_PLACE = 2.5;
const DOUBTFUL = 4;

function rankOf([first]) {
  if (!first) return Infinity;
  if (first.isSimilar) return DOUBTFUL;
  if (first.missingHouse) return RANKS.nearest;
  return RANKS[first.match] ?? (first.match in PLACE_WORDS ? SURE_PLACE : SURE);
}

const isSure = (results) => rankOf(results) < DOUBTFUL;

function searchPastLocality(text, names, searchFor) {
  const lead = withoutLocality(text, names.localities);
  // "Котельники" is a station, but also a town with streets of its own.
  if (!lead || names.isInNamedArea(text)) return searchFor(text);
  const past = searchFor(lead.street);
  // "метро Сокол, киоск 2" names no other street, though "киоск" may find one.
  if (!isSure(past) || !(past[0].match in RANKS || !past[0].missingHouse)) return searchFor(text);
  // "район Тёплый Стан, …" is no address on the street of that name.
  if (lead.isMarked) return past;
  const whole = searchFor(text);
  return isSure(whole) ? whole : past;
}

/**
 * Searches for `query` as typed and, unless that finds its house, as reworded. The wording with the
 * best result comes first, and results may repeat. A rewording counts only if it is sure.
 */
export function searchEachWay(query, names, searchFor) {
  const search = (text) => searchPastLocality(text, names, searchFor);
  const asTyped = search(query);
  if (rankOf(asTyped) === RANKS.house) return asTyped;
  const sure = [asTyped, ...rewordings(query, names).map(search)].filter(isSure);
  if (sure.length === 0) return asTyped;
  sure.sort((one, other) => rankOf(one) - rankOf(other));
  // "Ленинградка" is two roads, and both come before whatever else either wording finds.
  const best = sure.filter(
    (results) => rankOf(results) <= Math.max(rankOf(sure[0]), RANKS.building),
  );
  return [...best.map(([first]) => first), ...sure.flat()];
}
