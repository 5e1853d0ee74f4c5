import { useEffect, useMemo, useState } from 'react';
import { files } from '../device/files';
import { newId } from '../device/ids';
import { useMapStore } from '../stores/map/view';
import {
  discardDraft,
  eraseRemovedPhotos,
  forgetDraft,
  keepDraft,
  readDraft,
} from '../stores/drafts/spotDrafts';
import { draftOfSpot, hasUnsavedWork, onLatestSpot, startDraft } from '../utils/spotForm/spotDraft';
import { useMySpotIds } from './useMySpotIds';

/** The stored draft, less whatever reached the queue just before the app was killed. */
function restore(key, spot, mySpotIds) {
  const draft = readDraft(key);
  if (!draft) return undefined;
  if (!spot) return mySpotIds.includes(draft.id) ? undefined : draft;
  const isQueued = (photo) => spot.photos.some(({ id }) => id === photo.id);
  const left = onLatestSpot(
    { ...draft, photos: draft.photos.filter((photo) => !isQueued(photo)) },
    spot,
  );
  return hasUnsavedWork(left) ? left : undefined;
}

function createEditor(key, initial, show) {
  let draft = initial;
  let isClosed = false;

  function adjust(changes) {
    if (isClosed) return;
    draft = { ...draft, ...changes };
    show(draft);
    if (hasUnsavedWork(draft)) keepDraft(key, draft);
    else forgetDraft(key);
  }
  const change = (changes) => adjust({ ...changes, isTouched: true });
  const releasePhoto = (photo) => change({ photos: draft.photos.filter((one) => one !== photo) });

  return {
    /** The draft as it is this instant, for code that has awaited something. */
    read: () => draft,
    /** What the driver does. */
    change,
    /** What the app does on its own, which alone is not worth keeping. */
    adjust,
    /** Hands a photo's file over to the queue. */
    releasePhoto,
    addPhoto(photo) {
      if (isClosed) files.remove(photo.path);
      else change({ photos: [...draft.photos, photo] });
    },
    removePhoto(photo) {
      const index = draft.photos.indexOf(photo);
      if (index < 0) return;
      const removedPhotos = [...draft.removedPhotos, { photo, index }];
      change({ photos: draft.photos.filter((one) => one !== photo), removedPhotos });
    },
    /** The one that was removed last returns to its place. */
    bringPhotoBack() {
      const { photos, removedPhotos } = draft;
      if (removedPhotos.length === 0) return;
      const { photo, index } = removedPhotos.at(-1);
      change({
        photos: [...photos.slice(0, index), photo, ...photos.slice(index)],
        removedPhotos: removedPhotos.slice(0, -1),
      });
    },
    closeSaved() {
      isClosed = true;
      forgetDraft(key);
      eraseRemovedPhotos(draft);
    },
    discard() {
      isClosed = true;
      discardDraft(key, draft);
    },
  };
}

/**
 * The form's contents, written to the device at each change. Without a `spot` it adds one, from the
 * `start` that `startDraft` takes.
 */
export function useSpotDraft(key, spot, start) {
  const mySpotIds = useMySpotIds();
  const [restored] = useState(() => restore(key, spot, mySpotIds));
  const [initial] = useState(
    () =>
      restored ??
      (spot ? draftOfSpot(spot) : startDraft(newId(), useMapStore.getState().view, start)),
  );
  const [draft, setDraft] = useState(initial);
  const editor = useMemo(() => createEditor(key, initial, setDraft), [key, initial]);
  useEffect(
    () => () => hasUnsavedWork(editor.read()) || eraseRemovedPhotos(editor.read()),
    [editor],
  );
  return { draft, editor, isRestored: Boolean(restored) };
}
