import { files } from '../../device/files';
import { withDraftDefaults } from '../../utils/spotForm/spotDraft';
import { persistedStore } from '../persistedStore';
import { onAccountForgotten } from '../account/session';

/** Unsaved Add / Edit forms, by `draftKey`. Each belongs to one account, as queued writes do. */
const useSpotDrafts = persistedStore('spotDrafts', { drafts: {} });

export const draftKey = (accountId, spotId) => `${accountId}/${spotId ?? 'new'}`;

export function readDraft(key) {
  const draft = useSpotDrafts.getState().drafts[key];
  return draft && withDraftDefaults(draft);
}

export function draftsOf(accountId) {
  return Object.entries(useSpotDrafts.getState().drafts).filter(([key]) =>
    key.startsWith(`${accountId}/`),
  );
}

export function keepDraft(key, draft) {
  useSpotDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

/** For a draft that was saved: its photo files now belong to the queue. */
export function forgetDraft(key) {
  const { [key]: forgotten, ...drafts } = useSpotDrafts.getState().drafts;
  if (forgotten) useSpotDrafts.setState({ drafts });
}

export function discardDraft(key) {
  const photos = readDraft(key)?.photos ?? [];
  forgetDraft(key);
  return Promise.allSettled(photos.map(({ path }) => files.remove(path)));
}

onAccountForgotten((accountId) => draftsOf(accountId).forEach(([key]) => discardDraft(key)));
