import { findHouse, houseGap, houseKey, matchOfGap } from './addressHouse.js';
import { createNameIndex, fitsWithHouse } from './addressNames.js';
import { foldText } from './addressText.js';
import { readWords } from './addressWords.js';
import { remember } from './collections.js';
import { distanceMetres } from './geo.js';

const MOST_RESULTS = 10;
// A number further off than this says no more than the street does.
const WIDEST_GAP = 100;
const SAME_STREET_METRES = 1000;

// Without a town's name, a street beyond the border would pass for Moscow's.
const areaLabel = ({ area, isOutside, kind }) =>
  area || (isOutside && kind === 'street' ? 'Подмосковье' : '');

const median = (values) => values.sort((one, other) => one - other)[values.length >> 1];

function firstOfEach(items, keyOf) {
  const firsts = new Map();
  for (const item of items) remember(firsts, keyOf(item), () => item);
  return [...firsts.values()];
}

/** Of `points`, the nearest to the middle of `crowd`. A stray house does not move a median. */
function mostCentral(points, crowd) {
  if (points.length === 1 || crowd.length === 0) return points[0];
  const middle = {
    lat: median(crowd.map(({ lat }) => lat)),
    lon: median(crowd.map(({ lon }) => lon)),
  };
  const distances = points.map((point) => distanceMetres(point, middle));
  return points[distances.indexOf(distances.reduce((one, other) => Math.min(one, other)))];
}

/**
 * Finds houses, streets and metro stations. A result is `{ address, lat, lon, match }`; `match` is
 * 'house', 'building', 'nearest' (see matchOfGap), 'street' or 'metro'. An `area` is a town or an
 * outlying part of Moscow, where street names repeat; `isOutside` marks what is not in Moscow.
 */
export function createAddressIndex() {
  const names = createNameIndex();
  const namesBySpelling = new Map();
  const numbersBySpelling = new Map();
  const labels = new Map();
  const places = new Map();
  const centres = new Map();

  function nameFor(label, kind, { area = '', isOutside = false }) {
    return remember(namesBySpelling, `${kind}|${area}|${isOutside}|${label}`, () => {
      // Brackets hold a remark: "Рублёвское шоссе (дублёр)".
      const [own, ...remarks] = foldText(label).split('(');
      const notes = readWords(remarks.join(' '));
      const name = names.nameFor(readWords(own), { kind, area, isOutside, notes });
      remember(labels, name, () => label);
      return name;
    });
  }

  function addPlace({ kind, name: label, lat, lon }, whereabouts = {}) {
    const name = nameFor(label, kind, whereabouts);
    remember(places, name, () => []).push({ lat, lon });
    centres.delete(name);
  }

  function addHouse({ street, house, lat, lon }, whereabouts = {}) {
    const name = nameFor(street, 'street', whereabouts);
    const number = remember(numbersBySpelling, house, () => {
      const parsed = findHouse(foldText(house));
      return parsed && { ...parsed, label: house };
    });
    name.entries.push({ number, lat, lon });
    centres.delete(name);
  }

  const resultOf = (name, { lat, lon, number }, match) => ({
    address: [...new Set([areaLabel(name), labels.get(name), number?.label])]
      .filter(Boolean)
      .join(', '),
    lat,
    lon,
    match,
  });

  function placeResult(name) {
    const { lat, lon } = remember(centres, name, () =>
      mostCentral(places.get(name) ?? name.entries, name.entries),
    );
    return resultOf(name, { lat, lon }, name.kind);
  }

  /** The typed house and others of its number or, if the street has none, the nearest number. */
  function housesOn({ name, house }) {
    const sameNumber = [];
    let nearest = null;
    for (const entry of name.entries) {
      if (!entry.number) continue;
      const gap = houseGap(house, entry.number);
      if (matchOfGap(gap) !== 'nearest') sameNumber.push({ name, entry, gap });
      else if (!nearest || gap < nearest.gap) nearest = { name, entry, gap };
    }
    if (sameNumber.length === 0) return nearest?.gap <= WIDEST_GAP ? [nearest] : [];
    // Whoever typed "29к2" and can have it is not offered "29 с2".
    const exact = sameNumber.filter(({ gap }) => matchOfGap(gap) === 'house');
    const isPrecise = exact.length > 0 && (house.block || house.building || house.letter);
    return firstOfEach(isPrecise ? exact : sameNumber, ({ entry }) => houseKey(entry.number));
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
    const results = houses.map(({ name, entry, gap }) => resultOf(name, entry, matchOfGap(gap)));
    const numbered = houses.filter(({ gap }) => matchOfGap(gap) !== 'nearest');
    const streets = fits
      .filter(({ name }) => !numbered.some((house) => house.name === name))
      .map(({ name }) => placeResult(name));
    // A Moscow street with no houses in the data still comes before a town's house.
    return !inMoscow && !fits[0].name.isOutside
      ? [...streets, ...results]
      : [...results, ...streets];
  }

  function search(query) {
    const fits = names.find(query);
    const withHouse = fitsWithHouse(fits);
    const results =
      withHouse.length > 0
        ? houseResults(withHouse)
        : fits.slice(0, MOST_RESULTS).map(({ name }) => placeResult(name));
    return firstOfEach(results, ({ address, match }) => match + address).slice(0, MOST_RESULTS);
  }

  return { addPlace, addHouse, search };
}
