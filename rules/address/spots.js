import { firstOfEach, remember } from '../collections.js';
import { houseGap, matchOfGap } from './house.js';
import { createNameIndex, fitsWithHouse } from './names.js';
import { searchEachWay } from './spoken.js';
import { foldText } from './text.js';
import { readWords } from './words.js';

const MOST_SPOTS = 20;
const MOST_NEIGHBOURS = 5;

const isNameWord = ({ role }) => role !== 'type' && role !== 'filler' && role !== 'number';

/** Splits free text into the street, the house and the rest: "Тверская, 5, двор за аптекой". */
function splitAddress(address) {
  const words = readWords(foldText(address));
  const nameAt = words.findIndex(isNameWord);
  // A number before every other word is part of the name: "улица 8 Марта".
  const houseAt = words.findIndex(({ house }, at) => house && at > nameAt);
  if (houseAt < 0) return { street: words, house: null, notes: [] };
  const before = words.slice(0, houseAt);
  const { phrase } = words[nameAt < 0 ? 0 : before.findLastIndex(isNameWord)];
  return {
    street: before.filter((word) => word.phrase >= phrase),
    house: words[houseAt].house,
    notes: [...before.filter((word) => word.phrase < phrase), ...words.slice(houseAt + 1)],
  };
}

/** Finds spots by the addresses that drivers wrote, which follow no pattern. */
export function createSpotAddressIndex() {
  const names = createNameIndex();
  const entries = new Map();
  const streets = new Map();
  const houses = new Map();

  function describe(address) {
    const { street, house, notes } = splitAddress(address);
    return { name: names.nameFor(street, { kind: 'street', notes }), house, notes };
  }

  /** Most addresses are "street, house" as the form filled them in: each half is read once. */
  function describeByHalves(address) {
    const cut = address.lastIndexOf(', ');
    if (cut < 0) return null;
    const house = remember(houses, address.slice(cut), () => {
      const words = readWords(foldText(address.slice(cut)));
      return words.length === 1 && /^, \d/.test(address.slice(cut)) ? words[0].house : null;
    });
    if (!house) return null;
    const name = remember(streets, address.slice(0, cut), () => {
      const street = describe(address);
      // Otherwise the first half has a house of its own.
      return street.notes.some((word) => word.house) ? null : street.name;
    });
    return name && { name, house };
  }

  function remove(id) {
    const entry = entries.get(id);
    if (!entry) return;
    entry.name.entries.splice(entry.name.entries.indexOf(entry), 1);
    entry.name.size--;
    entries.delete(id);
  }

  /** Adds a spot or changes its address; next to free if nothing changed. */
  function put({ id, address }) {
    const known = entries.get(id);
    if (known?.address === address) return;
    if (known) remove(id);
    const { name, house } = describeByHalves(address) ?? describe(address);
    const entry = { id, address, house, name };
    name.entries.push(entry);
    name.size++;
    entries.set(id, entry);
  }

  function rankByHouse(fits) {
    const spots = [];
    for (const { name, house } of fits) {
      for (const entry of name.entries) {
        const gap = house && entry.house ? houseGap(house, entry.house) : Infinity;
        spots.push({ id: entry.id, gap, match: gap < Infinity ? matchOfGap(gap) : 'street' });
      }
    }
    return spots.sort((one, other) => one.gap - other.gap || 0);
  }

  function searchFor(query) {
    const inUse = names.find(query).filter(({ name }) => name.size > 0);
    const fits = inUse.filter(({ isSure }) => isSure === inUse[0].isSure);
    const withHouse = fitsWithHouse(fits);
    if (withHouse.length === 0) {
      return fits
        .slice(0, MOST_SPOTS)
        .flatMap(({ name }) => name.entries.slice(0, MOST_SPOTS))
        .slice(0, MOST_SPOTS)
        .map(({ id }) => ({ id, match: 'street', isSimilar: !fits[0].isSure }));
    }
    // Drivers decline and shorten a street's name, so a fit that lacks no word is that street too.
    const spots = rankByHouse(fits.filter((fit) => fit.isWhole || withHouse.includes(fit)));
    const atNumber = spots.filter(({ match }) => match === 'house' || match === 'building').length;
    return spots.slice(0, atNumber + MOST_NEIGHBOURS);
  }

  /** `{ id, match }` for the best spots, best first; `match` is as in createAddressIndex. */
  function search(query) {
    return firstOfEach(searchEachWay(query, names, searchFor), ({ id }) => id)
      .slice(0, MOST_SPOTS)
      .map(({ id, match }) => ({ id, match }));
  }

  return { put, remove, search, ids: () => [...entries.keys()] };
}
