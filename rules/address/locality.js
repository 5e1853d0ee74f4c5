// People often say the district or the station before the street.
import { foldText, isAdjective } from './text.js';
import { readWords } from './words.js';

const LONGEST_LOCALITY = 40;
const MARKER = /(?<![а-я])(?:район[еа]?|р-н|метро|ст(?:анция)?[. ]+м(?:етро)?)(?![а-я])[. «"]*/;
const OPENING = /^(?:(?:г[. ]+)?(?:москва|мск)[ ,]+)?(м[. ]+)?/;
const CLOSING = /^[»"]?( (?:район|р-н)| ?,)?[ ,]*/;

/** "Останкинский" is also said as "Останкино", and "Таганский" as "Таганка". */
export function localitySpellings(label) {
  const name = foldText(label).replaceAll('-', ' ');
  return ['ский', 'о', 'ка'].map((ending) => name.replace(/ский$/, ending));
}

/**
 * "Тверская, 9, у аптеки" and "Арбат, 10 у театра" are houses on the streets of those names.
 * In "Сокол, 8 Марта 2" and "метро Сокол 8 Марта" the number belongs to what follows it.
 */
function startsWithOwnHouse([first, ...others], isCalledLocality) {
  if (!first.house) return false;
  const leadsOn = isCalledLocality || others.some(({ house, role }) => house || role === 'type');
  return others[0].phrase > first.phrase || !leadsOn;
}

/**
 * "метро ВДНХ Королёва 12" as `{ street, isMarked }`: the rest of it, and whether a word or a
 * comma said that a station or a district was meant. Null if it names neither, or no street
 * besides. `localities` holds their `localitySpellings`.
 */
export function withoutLocality(query, localities) {
  const text = foldText(query).trim();
  const marker = MARKER.exec(text);
  for (const lead of [marker, OPENING.exec(text)].filter(Boolean)) {
    const rest = text.slice(lead.index + lead[0].length);
    const name = [...rest.slice(0, LONGEST_LOCALITY).matchAll(/[а-я\d]+/g)]
      .map((word) => rest.slice(0, word.index + word[0].length))
      .findLast((start) => localities.has(start.replaceAll('-', ' ')));
    const closing = name && CLOSING.exec(rest.slice(name.length));
    if (!closing) continue;
    const isMarked = lead === marker || Boolean(closing[1]);
    // "Тверская Ямская" is a street, though it begins like a station.
    if (!isMarked && !lead[1] && isAdjective(name)) continue;
    const street = rest.slice(name.length + closing[0].length);
    const words = readWords(street);
    if (!words.some(({ role }) => role === 'key')) continue;
    if (startsWithOwnHouse(words, lead === marker || lead[1])) continue;
    return { street: `${text.slice(0, lead.index)}, ${street}`, isMarked };
  }
  return null;
}
