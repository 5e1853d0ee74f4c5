import { files } from '../../device/files';
import { withDraftDefaults } from '../../utils/spotForm/spotDraft';
import { persistedStore } from '../persistedStore';
import { currentSession } from '../account/session';

const removeFiles = (photos) => Promise.allSettled(photos.map(({ path }) => files.remove(path)));

/** The photos that the driver took out of the form can no longer be brought back. */
export const eraseRemovedPhotos = ({ removedPhotos = [] }) =>
  removeFiles(removedPhotos.map(({ photo }) => photo));

const removePhotos = (draft) => Promise.all([removeFiles(draft.photos), eraseRemovedPhotos(draft)]);

const accountOf = (key) => key.split('/')[0];

function byAccount({ drafts }) {
  const states = {};
  for (const [key, draft] of Object.entries(drafts)) {
    (states[accountOf(key)] ??= { drafts: {} }).drafts[key] = draft;
  }
  return states;
}

/** Unsaved Add / Edit forms, by `draftKey`. */
const useSpotDrafts = persistedStore(
  'spotDrafts',
  { drafts: {} },
  {
    keep: 'account',
    onErase: ({ drafts }) => Object.values(drafts).forEach(removePhotos),
    splitShared: byAccount,
  },
);

export const draftKey = (accountId, spotId) => `${accountId}/${spotId ?? 'new'}`;

export function readDraft(key) {
  const draft = useSpotDrafts.getState().drafts[key];
  return draft && withDraftDefaults(draft);
}

export const listDrafts = () => Object.entries(useSpotDrafts.getState().drafts);

export function keepDraft(key, draft) {
  // A photo or an address may arrive after the form's driver has left.
  if (accountOf(key) !== currentSession().accountId) return;
  useSpotDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

/** For a draft that was saved: its photo files now belong to the queue. */
export function forgetDraft(key) {
  const { [key]: forgotten, ...drafts } = useSpotDrafts.getState().drafts;
  if (forgotten) useSpotDrafts.setState({ drafts });
}

export function discardDraft(key, draft) {
  forgetDraft(key);
  return removePhotos(draft);
}
