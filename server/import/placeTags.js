// Which things of an extract people drive to, and by what names.
import { cleanText, landmarkKindOf, nameOf } from './tags.js';

// The kinds are those of rules/address/kinds.js.
const KINDS_BY_TAG = Object.entries({
  park: { leisure: ['park', 'nature_reserve'], boundary: ['national_park'] },
  mall: { shop: ['mall', 'department_store'] },
  station: { railway: ['station', 'halt'], amenity: ['bus_station'] },
  hospital: { amenity: ['hospital'] },
  theatre: { amenity: ['theatre'] },
  stadium: { leisure: ['stadium'] },
}).flatMap(([kind, tags]) => Object.entries(tags).map(([key, values]) => ({ kind, key, values })));

// Many malls are mapped as a building with nothing but such a name.
const MALL_NAME = /^(?:торгов\S* (?:центр|комплекс)|тц|трц|трк)\s/i;
const OTHER_NAMES = ['short_name', 'alt_name', 'loc_name'];

export function placeKindOf(tags) {
  if (landmarkKindOf(tags) === 'metro') return 'metro';
  const listed = KINDS_BY_TAG.find(({ key, values }) => values.includes(tags[key]));
  return listed?.kind ?? (tags.building && MALL_NAME.test(nameOf(tags)) ? 'mall' : undefined);
}

/** «Парк Горького» is only the short name of what the map calls by seven words. */
export const otherNamesOf = (tags) =>
  OTHER_NAMES.flatMap((key) => tags[key]?.split(';') ?? [])
    .map(cleanText)
    .filter(Boolean);
