import { houseGap, matchOfGap } from './addressHouse.js';
import { createNameIndex, fitsWithHouse } from './addressNames.js';
import { foldText } from './addressText.js';
import { readWords } from './addressWords.js';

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

  function remove(id) {
    const entry = entries.get(id);
    entry?.name.entries.splice(entry.name.entries.indexOf(entry), 1);
    entries.delete(id);
  }

  /** Adds a spot or changes its address; next to free if nothing changed. */
  function put({ id, address }) {
    if (entries.get(id)?.address === address) return;
    remove(id);
    const { street, house, notes } = splitAddress(address);
    const name = names.nameFor(street, { kind: 'street', notes });
    const entry = { id, address, house, name };
    name.entries.push(entry);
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

  /** `{ id, match }` for the best spots, best first; `match` is as in createAddressIndex. */
  function search(query) {
    const inUse = names.find(query).filter(({ name }) => name.entries.length > 0);
    const fits = inUse.filter(({ isSure }) => isSure === inUse[0].isSure);
    const withHouse = fitsWithHouse(fits);
    if (withHouse.length === 0) {
      return fits
        .slice(0, MOST_SPOTS)
        .flatMap(({ name }) => name.entries.slice(0, MOST_SPOTS))
        .slice(0, MOST_SPOTS)
        .map(({ id }) => ({ id, match: 'street' }));
    }
    // Drivers decline and shorten a street's name, so a fit that lacks no word is that street too.
    const spots = rankByHouse(fits.filter((fit) => fit.isWhole || withHouse.includes(fit)));
    const atNumber = spots.filter(({ match }) => match === 'house' || match === 'building').length;
    return spots
      .slice(0, Math.min(atNumber + MOST_NEIGHBOURS, MOST_SPOTS))
      .map(({ id, match }) => ({ id, match }));
  }

  return { put, remove, search, ids: () => [...entries.keys()] };
}
