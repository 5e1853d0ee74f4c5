// A draft is what the Add / Edit form holds. It is plain JSON, so that it can outlive the app.
import {
  ADDRESS_METRES,
  applyEdit,
  changedFields,
  distanceMetres,
  isConfirmation,
  isInMoscow,
  isSamePlace,
  isSamePoint,
  mapValues,
  OPTIONAL_SPOT_FIELDS,
  parseCoordinates,
  pick,
  spotFieldsSchema,
  writtenFields,
} from '@free-parking-map/rules';

export const isFarFrom = (one, other) => distanceMetres(one, other) > ADDRESS_METRES;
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
    // The point on the Map that the form was opened for.
    chosenPoint: null,
    typedAddress: null,
    // Where the pin stood when it was typed.
    typedAt: null,
    // `{ lat, lon, address }` of the spot being edited, or of a match that the driver chose.
    givenAddress: null,
    // The same as found for the pin.
    lookup: null,
    acceptedDuplicateIds: [],
    kind: null,
    ...OPTIONAL_SPOT_FIELDS,
    photos: [],
    // Each `{ photo, index }`, kept until the form is done so that it can be brought back.
    removedPhotos: [],
    // When editing, the fields as they were.
    original: null,
  };
}

/** A new spot at a `point` that the driver chose, or beside the spot `like` and of its sort. */
export function startDraft(id, view, { point, like }) {
  if (point) return { ...newDraft(id, point), isPlaced: true, chosenPoint: point };
  return { ...newDraft(id, like ?? view), ...(like && pick(like, ['kind', 'conditions'])) };
}

export function draftOfSpot(spot) {
  const original = writtenFields(spot);
  const { lat, lon, address, ...details } = original;
  return {
    ...newDraft(spot.id, spot),
    isPlaced: true,
    givenAddress: { lat, lon, address },
    ...details,
    original,
  };
}

/** A draft that was stored before some field existed has not changed that field. */
export const withDraftDefaults = (draft) => ({
  ...newDraft(draft.id, draft.position),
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

export function addressOf(draft) {
  const { typedAddress, givenAddress: given, position } = draft;
  const stillGiven = given && !isFarFrom(given, position) ? given.address : null;
  return typedAddress ?? stillGiven ?? foundAddress(draft) ?? '';
}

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

/** A kept edit on `spot` as it is today: whatever the driver did not change is the spot's. */
export function onLatestSpot(draft, spot) {
  const { lat, lon, address, ...details } = changesOf(draft);
  const isMoved = hasNewPosition(draft);
  const next = {
    ...draftOfSpot(spot),
    ...pick(draft, ['isTouched', 'photos', 'removedPhotos', 'lookup', ...Object.keys(details)]),
    ...(isMoved && pick(draft, ['position', 'typedCoordinates', 'acceptedDuplicateIds'])),
    ...(address !== undefined && pick(draft, ['typedAddress', 'typedAt', 'givenAddress'])),
  };
  return { ...next, step: hasValidAddress(next) ? draft.step : 1 };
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
