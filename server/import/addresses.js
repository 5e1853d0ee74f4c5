import { remember } from '../../rules/collections.js';
import {
  distanceMetres,
  isInBox,
  isInMoscow,
  isInRings,
  NUMBERED_THROUGH,
} from '../../rules/index.js';
import { measureRing, pointOf } from '../geo/lines.js';
import { innerPosition } from '../geo/polygons.js';
import { cleanText } from './tags.js';

// Shops and entrances repeat their building's address. Further apart, it is another house.
const SAME_HOUSE_METRES = 100;
const ZELENOGRAD_BOX = { south: 55.94, west: 37.12, north: 56.03, east: 37.28 };

/** In Zelenograd "к1144" is a whole address, and is often mapped with nothing beside it. */
const isNumberedThrough = (house, town, point) =>
  town === NUMBERED_THROUGH || (/^к\D*\d{3}/i.test(house) && isInBox(point, ZELENOGRAD_BOX));

/** Where a node or an area is. The centre of a bent building lies in its yard, so is not used. */
export function positionOf({ position, rings }) {
  if (position || rings.length === 0) return position;
  const { centre } = measureRing(rings[0]);
  return isInRings(pointOf(centre), rings) ? centre : innerPosition(rings);
}

/** Collects one row for each house, at its building if that is mapped. */
export function createAddressBook() {
  const streets = new Map();
  const rows = [];

  function add(address) {
    const { name, houses } = remember(streets, address.street, () => ({
      name: address.street,
      houses: new Map(),
    }));
    // A million rows then share a few thousand strings.
    address.street = name;
    const namesakes = houses.get(address.house) ?? [];
    const same = namesakes.find((other) => distanceMetres(address, other) < SAME_HOUSE_METRES);
    if (!same) {
      houses.set(address.house, namesakes.concat(address));
      rows.push(address);
    } else if (address.isBuilding && !same.isBuilding) {
      Object.assign(same, address, { town: address.town ?? same.town });
    }
  }

  return {
    rows,
    read(element) {
      const { tags } = element;
      const position = tags['addr:housenumber'] && positionOf(element);
      if (!position || !isInMoscow(pointOf(position))) return;
      const [lon, lat] = position;
      const town = cleanText(tags['addr:city']) ?? null;
      const isBuilding = Boolean(tags.building);
      // A corner house has a second address.
      for (const prefix of ['addr', 'addr2']) {
        const house = cleanText(tags[`${prefix}:housenumber`]);
        const street =
          cleanText(tags[`${prefix}:street`] ?? tags[`${prefix}:place`]) ??
          (isNumberedThrough(house, town, { lat, lon }) ? NUMBERED_THROUGH : undefined);
        if (house && street) add({ street, house, lat, lon, town, isBuilding, districtId: null });
      }
    },
  };
}
