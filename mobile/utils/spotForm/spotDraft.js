// A draft is what the Add / Edit form holds. It is plain JSON, so that it can outlive the app.
import {
  applyEdit,
  changedFields,
  isConfirmation,
  isInMoscow,
  isSamePlace,
  isSamePoint,
  mapValues,
  OPTIONAL_SPOT_FIELDS,
  parseCoordinates,
  spotFieldsSchema,
  writtenFields,
} from '@free-parking-map/rules';

export const positionOf = ({ lat, lon }) => ({ lat, lon });

export function newDraft(id, position) {
  return {
    id,
    step: 1,
    position: positionOf(position),
    // Whether the position came from the driver or a trusted fix, rather than a default.
    isPlaced: false,
    // Whether the driver has done anything that would be a pity to lose.
    isTouched: false,
    typedCoordinates: null,
    typedAddress: null,
    // The server's `{ lat, lon, address }` for the pin.
    lookup: null,
    acceptedDuplicateIds: [],
    kind: null,
    ...OPTIONAL_SPOT_FIELDS,
    photos: [],
    // When editing, the fields as they were.
    original: null,
  };
}

export function draftOfSpot(spot) {
  const original = writtenFields(spot);
  const { lat, lon, address, ...details } = original;
  return {
    ...newDraft(spot.id, spot),
    isPlaced: true,
    typedAddress: address,
    ...details,
    original,
  };
}

/** A draft that was stored before some field existed has not changed that field. */
export const withDraftDefaults = (draft) => ({
  ...OPTIONAL_SPOT_FIELDS,
  ...draft,
  original: draft.original && writtenFields(draft.original),
});

/** Whether the rules about a spot's position have to run. */
export const hasNewPosition = ({ original, position }) =>
  !original || !isSamePoint(original, position);

/** A looked-up address survives a nudge of the pin, but not a move to another place. */
export function foundAddress({ lookup, position }) {
  return lookup && isSamePlace(lookup, position) ? lookup.address : null;
}

export const addressOf = (draft) => draft.typedAddress ?? foundAddress(draft) ?? '';

export const hasValidAddress = (draft) =>
  spotFieldsSchema.shape.address.safeParse(addressOf(draft)).success;

/** Typed coordinates that could not move the pin must not be passed over in silence. */
export function hasValidPosition({ position, typedCoordinates }) {
  const meant = typedCoordinates?.trim() ? parseCoordinates(typedCoordinates).position : position;
  return Boolean(meant) && isInMoscow(meant);
}

export function fieldsOf(draft) {
  const fields = writtenFields({ ...draft, ...draft.position, address: addressOf(draft) });
  return mapValues(fields, (value) => (typeof value === 'string' ? value.trim() : value));
}

/** Only what the driver changed, so that an old draft undoes no edit made on another phone. */
export function changesOf(draft) {
  const changed = changedFields(draft.original, fieldsOf(draft));
  return { ...changed, ...(hasNewPosition(draft) && draft.position) };
}

export function hasUnsavedWork(draft) {
  if (!draft.original) return draft.isTouched;
  return draft.photos.length > 0 || Object.keys(changesOf(draft)).length > 0;
}

/**
 * Whether moving `spot` to `position` may cost it a confirmation. Old ones are counted but not
 * listed; once the spot is known to have moved before, any of them could be out of reach.
 */
export function dropsConfirmations(spot, position) {
  const listed = spot.checks.filter(isConfirmation);
  const hasMovedBefore = listed.some((check) => check.lat !== undefined);
  if (hasMovedBefore && spot.confirmFree > listed.length) return true;
  return applyEdit(spot, position, Date.now()).checks.length < spot.checks.length;
}
