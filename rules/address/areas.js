/** Its houses are numbered across the whole town, without streets. */
export const NUMBERED_THROUGH = 'Зеленоград';
/** People name that town by its districts too. */
export const NUMBERED_THROUGH_WORDS = ['зеленоград', 'крюково', 'матушкино', 'савелки', 'силино'];

const MOSCOW = /^(?:г\.? ?)?(?:москва|moscow)$/i;
const ZELENOGRAD = /^зеленоград/i;
const NEW_MOSCOW = /^(?:новомосковск|троицк)/i;
// Every town has its "1-й микрорайон".
const ESTATE = /микрорайон|квартал/i;

/**
 * The names of the districts that a search may pass over before a street. One of Zelenograd or
 * New Moscow names its streets' area, and tells them from their namesakes.
 */
export const localityNames = (districts) =>
  districts
    .filter(({ okrug }) => !ZELENOGRAD.test(okrug) && !NEW_MOSCOW.test(okrug))
    .map(({ name }) => name);

/**
 * Gives the `{ area, isOutside }` of a row. Street names are unique in old Moscow only:
 * Zelenograd, the settlements of New Moscow and neighbouring towns each have their own.
 */
export function createWhereabouts(districts) {
  const districtsById = new Map(districts.map((district) => [district.id, district]));
  return ({ districtId, town, name = '', street = name }) => {
    const district = districtsById.get(districtId);
    const isMoscow = MOSCOW.test(town ?? '');
    const ownTown = town && !isMoscow ? town : '';
    if (!district) return { area: ownTown, isOutside: !isMoscow };
    if (ZELENOGRAD.test(district.okrug)) return { area: NUMBERED_THROUGH };
    if (!NEW_MOSCOW.test(district.okrug)) return ESTATE.test(street) ? { area: ownTown } : {};
    const isWithin = ownTown && !ownTown.includes(district.name);
    return { area: isWithin ? `${district.name}, ${ownTown}` : district.name };
  };
}
