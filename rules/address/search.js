import { NUMBERED_THROUGH, NUMBERED_THROUGH_WORDS } from './areas.js';
import { writeAddress } from './file.js';
import { findHouse, houseGap, houseKey, matchOfGap, writeHouse } from './house.js';
import { PLACE_WORDS } from './kinds.js';
import { createNameIndex, fitsWithHouse } from './names.js';
import { findAddressAt } from './reverse.js';
import { searchEachWay } from './spoken.js';
import { foldText } from './text.js';
import { readWords } from './words.js';
import { firstOfEach, median, remember } from '../collections.js';
import { distanceMetres, nearestOf } from '../geo.js';

const MOST_RESULTS = 10;
// A number further off than this says no more than the street does.
const WIDEST_GAP = 100;
const SAME_STREET_METRES = 1000;
const FIRST_BLOCK = 100;

// Without a town's name, a street beyond the border would pass for Moscow's.
const areaLabel = ({ area, isOutside, kind }) =>
  area || (isOutside && kind === 'street' ? 'Подмосковье' : '');

const missing = (house) => house && { missingHouse: writeHouse(house) };

/** Of `points`, the nearest to the middle of `crowd`. A stray house does not move a median. */
function mostCentral(points, crowd) {
  if (points.length === 1 || crowd.length === 0) return points[0];
  return nearestOf(points, {
    lat: median(crowd.map(({ lat }) => lat)),
    lon: median(crowd.map(({ lon }) => lon)),
  });
}

/**
 * Searches an open houses file, once `add` has had each of its `records`; a street's houses are
 * read only when it is asked for. A result is `{ address, lat, lon, match }`, where `match` is
 * 'house', 'building', 'nearest' (see matchOfGap) or the kind of a name, and may have:
 * - `missingHouse`, the typed number, if the result is not that house or one of its buildings;
 * - `isSimilar`, if the name may not be the one that was meant;
 * - `near`, an address that tells places of one name apart.
 */
export function createAddressIndex(file) {
  const names = createNameIndex();
  const spellings = new Map();
  const numbers = new Map();
  const centres = new Map();
  const numberedThrough = new Set();
  file.districtNames.forEach(names.addLocality);

  function add(record) {
    const { kind, label, area, isOutside } = record;
    const { words, notes } = remember(spellings, label, () => {
      // Brackets hold a remark: "Рублёвское шоссе (дублёр)".
      const [own, remark] = foldText(label).split(/\((.*)/);
      return { words: readWords(own), notes: remark ? readWords(remark) : [] };
    });
    const name = names.nameFor(words, { kind, area, isOutside, notes });
    name.entries.push(record);
    name.size += record.houseCount;
    if (kind === 'metro') names.addLocality(label);
    if (area === NUMBERED_THROUGH || label === NUMBERED_THROUGH) numberedThrough.add(name);
  }

  const read = (name, part) => name.entries.flatMap((record) => file.read(record)[part]);
  const numberOf = ({ house }) => remember(numbers, house, () => findHouse(foldText(house)));

  const resultOf = (name, { lat, lon, house }, match) => ({
    address: writeAddress(areaLabel(name), name.entries[0].label, house),
    lat,
    lon,
    match,
  });

  function nameResults({ name, spareHouse, isSure }) {
    const remarks = { ...missing(spareHouse), ...(!isSure && { isSimilar: true }) };
    const points = remember(centres, name, () => {
      const [own, houses] = [read(name, 'points'), read(name, 'houses')];
      // Malls of one chain are different places.
      if (name.kind in PLACE_WORDS) return own.slice(0, MOST_RESULTS);
      return [mostCentral(own.length > 0 ? own : houses, houses)];
    });
    return points.map(({ lat, lon }) => {
      const near = points.length > 1 && findAddressAt(file, { lat, lon });
      return { ...resultOf(name, { lat, lon }, name.kind), ...remarks, ...(near && { near }) };
    });
  }

  /** The typed house and others of its number or, if the street has none, the nearest number. */
  function housesOn({ name, house }) {
    const sameNumber = [];
    let nearest = null;
    for (const entry of read(name, 'houses')) {
      const number = numberOf(entry);
      if (!number) continue;
      const gap = houseGap(house, number);
      if (matchOfGap(gap) !== 'nearest') sameNumber.push({ name, entry, gap });
      else if (!nearest || gap < nearest.gap) nearest = { name, entry, gap };
    }
    if (sameNumber.length === 0) return nearest?.gap <= WIDEST_GAP ? [nearest] : [];
    // Whoever typed "29к2" and can have it is not offered "29 с2".
    const exact = sameNumber.filter(({ gap }) => matchOfGap(gap) === 'house');
    const isPrecise = exact.length > 0 && (house.block || house.building || house.letter);
    return firstOfEach(isPrecise ? exact : sameNumber, ({ entry }) => houseKey(numberOf(entry)));
  }

  function houseResults(fits) {
    const houses = fits.flatMap(housesOn);
    // A street that crosses the city border is still one street.
    const inMoscow = houses.find(({ name }) => !name.isOutside);
    const isElsewhere = ({ name, entry }) =>
      name.isOutside && !(inMoscow && distanceMetres(inMoscow.entry, entry) < SAME_STREET_METRES);
    houses.sort(
      (one, other) =>
        isElsewhere(one) - isElsewhere(other) ||
        one.gap - other.gap ||
        Boolean(one.name.area) - Boolean(other.name.area),
    );
    const results = houses.map(({ name, entry, gap }) => ({
      ...resultOf(name, entry, matchOfGap(gap)),
      ...(matchOfGap(gap) === 'nearest' && missing(fits[0].house)),
    }));
    const numbered = houses.filter(({ gap }) => matchOfGap(gap) !== 'nearest');
    const streets = fits
      .filter(({ name }) => !numbered.some((house) => house.name === name))
      .flatMap(nameResults);
    // A Moscow street with no houses in the data still comes before a town's house.
    return !inMoscow && !fits[0].name.isOutside
      ? [...streets, ...results]
      : [...results, ...streets];
  }

  /** "корпус 1144" is a whole address, since only one town has such numbers. */
  function numberedResults(query) {
    const words = readWords(foldText(query));
    const [word, ...others] = words.filter(
      ({ role, text }) => role !== 'filler' && !NUMBERED_THROUGH_WORDS.includes(text),
    );
    if (others.length > 0 || !(word?.house?.number >= FIRST_BLOCK)) return [];
    const fits = [...numberedThrough].map((name) => ({ name, house: word.house }));
    return fits
      .flatMap(housesOn)
      .filter(({ gap }) => matchOfGap(gap) !== 'nearest')
      .sort((one, other) => one.gap - other.gap)
      .map(({ name, entry, gap }) => resultOf(name, entry, matchOfGap(gap)));
  }

  function searchFor(query) {
    const numbered = numberedResults(query);
    if (numbered.length > 0) return numbered;
    const fits = names.find(query);
    const withHouse = fitsWithHouse(fits);
    if (withHouse.length > 0) return houseResults(withHouse);
    return fits.slice(0, MOST_RESULTS).flatMap(nameResults);
  }

  function search(query) {
    const results = searchEachWay(query, names, searchFor);
    const keyOf = ({ address, match, near }) => `${match}|${address}|${near}`;
    return firstOfEach(results, keyOf).slice(0, MOST_RESULTS);
  }

  return { add, search };
}
