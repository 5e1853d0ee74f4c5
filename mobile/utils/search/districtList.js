import { foldText, TRUST_STATES, trustState } from '@free-parking-map/rules';

const collator = new Intl.Collator('ru');

const wordsOf = (text) => foldText(text).match(/р-н|[a-zа-я\d]+/g) ?? [];
const GENERAL_WORDS = wordsOf('район р-н административный округ ао поселение district okrug');

/** "ЮЗАО" for "Юго-Западный". */
const initialsOf = (okrug) =>
  `${wordsOf(okrug)
    .map(([letter]) => letter)
    .join('')}ао`;

/** `{ okrug, data }` sections of the districts in which each typed word starts a word. */
export function listDistricts(districts, query) {
  const typed = wordsOf(query).filter((word) => !GENERAL_WORDS.includes(word));
  const holds = (words) => typed.every((start) => words.some((word) => word.startsWith(start)));
  const sections = new Map();
  for (const district of districts) {
    const { name, okrug } = district;
    if (!holds([...wordsOf(`${name} ${okrug}`), initialsOf(okrug)])) continue;
    if (!sections.has(okrug)) sections.set(okrug, { okrug, data: [] });
    sections.get(okrug).data.push(district);
  }
  for (const { data } of sections.values()) {
    data.sort((one, other) => collator.compare(one.name, other.name));
  }
  return [...sections.values()].sort((one, other) => collator.compare(one.okrug, other.okrug));
}

/** Confirmed spots first and disputed ones last; among equals, the most recent. */
export function mostTrustedFirst(pins, stay) {
  return pins
    .map((pin) => ({ pin, rank: TRUST_STATES.indexOf(trustState(pin.facts, stay)) }))
    .sort((one, other) => one.rank - other.rank || other.pin.facts.since - one.pin.facts.since)
    .map(({ pin }) => pin);
}
