import { useMemo, useState } from 'react';
import { files } from '../device/files';
import { newId } from '../device/ids';
import { useMapStore } from '../stores/map/view';
import { discardDraft, forgetDraft, keepDraft, readDraft } from '../stores/drafts/spotDrafts';
import { draftOfSpot, hasUnsavedWork, newDraft } from '../utils/spotForm/spotDraft';
import { useMySpotIds } from './useMySpotIds';

/** The stored draft, less whatever reached the queue just before the app was killed. */
function restore(key, spot, mySpotIds) {
  const draft = readDraft(key);
  if (!draft) return undefined;
  if (!spot) return mySpotIds.includes(draft.id) ? undefined : draft;
  const isQueued = (photo) => spot.photos.some(({ id }) => id === photo.id);
  return { ...draft, photos: draft.photos.filter((photo) => !isQueued(photo)) };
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
      releasePhoto(photo);
      files.remove(photo.path);
    },
    closeSaved() {
      isClosed = true;
      forgetDraft(key);
    },
    discard() {
      adjust({});
      isClosed = true;
      discardDraft(key);
    },
  };
}

/** The form's contents, written to the device at each change. Without a `spot` it adds one. */
export function useSpotDraft(key, spot) {
  const mySpotIds = useMySpotIds();
  const [restored] = useState(() => restore(key, spot, mySpotIds));
  const [initial] = useState(
    () => restored ?? (spot ? draftOfSpot(spot) : newDraft(newId(), useMapStore.getState().view)),
  );
  const [draft, setDraft] = useState(initial);
  const editor = useMemo(() => createEditor(key, initial, setDraft), [key, initial]);
  return { draft, editor, isRestored: Boolean(restored) };
}
