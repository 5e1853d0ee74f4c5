/** The kinds of named place, each with the words that people add to its name or leave out. */
export const PLACE_WORDS = {
  park: 'парк сквер сад лесопарк культуры отдыха',
  mall: 'тц трц трк тк молл торговый торгово развлекательный центр комплекс',
  station: 'вокзал платформа мцд жд',
  hospital: 'больница гкб дгкб госпиталь городская клиническая',
  theatre: 'театр московский государственный академический драматический',
  stadium: 'стадион арена',
};

/** The houses file stores a kind as its index here, so new ones go at the end. */
export const NAME_KINDS = ['street', 'metro', ...Object.keys(PLACE_WORDS)];

/** What a result of a search can be. */
export const ADDRESS_MATCHES = ['house', 'building', 'nearest', ...NAME_KINDS];
