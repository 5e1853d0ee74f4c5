import { commentEditSchema } from '@free-parking-map/rules';
import { persistedStore, signInStore } from '../persistedStore';
import { engine } from '../engine';

/** Unsent text: under the spot's id for a new comment, and under the comment's for an edit. */
export const useCommentDrafts = persistedStore(
  'commentDrafts',
  { drafts: {} },
  {
    keep: 'account',
    fromGuest: (mine, guest) => ({ drafts: { ...mine.drafts, ...guest.drafts } }),
  },
);

/** An undefined `text` forgets the draft. */
export function setDraft(id, text) {
  const drafts = { ...useCommentDrafts.getState().drafts, [id]: text };
  if (text === undefined) delete drafts[id];
  useCommentDrafts.setState({ drafts });
}

/** An app killed just after Send has the text twice, and the draft would invite a second copy. */
export function forgetQueuedDrafts() {
  for (const { kind, spotId, payload } of engine.store.getState().pendingOps) {
    if (kind !== 'comment' && kind !== 'editComment') continue;
    const id = kind === 'comment' ? spotId : payload.id;
    const draft = commentEditSchema.shape.text.safeParse(useCommentDrafts.getState().drafts[id]);
    if (draft.data === payload.text) setDraft(id, undefined);
  }
}

/** The open comment field: `{ spotId, comment? }`, with the comment when one is being edited. */
export const useComposer = signInStore({ target: null });

export const openComposer = (spotId, comment) =>
  useComposer.setState({ target: { spotId, comment } });
export const closeComposer = () => useComposer.setState({ target: null });

/** Drops what was being written into a comment that is now deleted. */
export function forgetComment(id) {
  setDraft(id, undefined);
  if (useComposer.getState().target?.comment?.id === id) closeComposer();
}
