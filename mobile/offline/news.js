import { unpackSpot } from '@free-parking-map/rules/packed/details';
import { changesByOthers, hasWarning } from '../utils/news/changes';
import { NEWS_KINDS } from '../utils/news/items';
import { overlayActivity, overlayFavoriteIds } from './overlay/account';

const EDITS = ['editSpot', 'deleteSpot'];

function hiddenIdsOf(snapshot) {
  const { goneFavorites, hidden } = overlayActivity(snapshot, []);
  const favorites = goneFavorites.filter(({ status }) => status === 'hidden');
  return new Set([...favorites.map(({ spotId }) => spotId), ...hidden.spots.map(({ id }) => id)]);
}

function newsOfGone(before, { status }, { isEditor, wasHidden }) {
  const isNews = status === 'hidden' ? Boolean(before) : !isEditor && Boolean(before || wasHidden);
  if (!isNews) return { added: [], over: status === 'deleted' && isEditor ? NEWS_KINDS : [] };
  // What a hidden spot said is for its author and the moderators alone.
  const address = status === 'deleted' ? before?.address : undefined;
  return { added: [status], over: NEWS_KINDS, address };
}

function newsOfActive(before, after, driver) {
  const isWarned = hasWarning(after, driver.now);
  const over = ['hidden', 'deleted', isWarned ? 'freeAgain' : 'disputed'];
  if (before) return { added: changesByOthers(before, after, driver), over };
  return { added: driver.wasHidden ? [isWarned ? 'disputed' : 'restored'] : [], over };
}

/**
 * Gives `findNews(page, account)`, which compares a page of the feed with the copy that it is about
 * to replace, and tells `onNews` of the driver's favourites and own spots. `account` is the session
 * as the sync began: one without a snapshot has just signed in, and nothing is news to it.
 */
export function createNewsFinder({ copy, session, queue, onNews }) {
  return async function findNews({ changes, serverTime }, account) {
    const { accountId, snapshot } = session.current();
    if (!onNews || changes.length === 0 || !account.snapshot || account.accountId !== accountId)
      return;
    const ops = queue.opsOf(accountId);
    const { checks, goneFavorites } = overlayActivity(snapshot, ops, {});
    const wereHidden = hiddenIdsOf(account.snapshot);
    const saved = new Set([
      ...overlayFavoriteIds(snapshot, ops),
      ...goneFavorites.map(({ spotId }) => spotId),
      ...wereHidden,
    ]);
    const isOwn = ({ id, row }) => (row?.pin ?? copy.pins.get(id))?.authorId === accountId;
    const watched = changes.filter((change) => saved.has(change.id) || isOwn(change));
    if (watched.length === 0) return;

    const stored = await copy.read(watched.map(({ id }) => id));
    const now = Date.parse(serverTime);
    const found = watched.map((change) => {
      const { id: spotId, row } = change;
      const before = stored.get(spotId);
      const isHere = (item) => item.spotId === spotId;
      const driver = {
        accountId,
        now,
        ownChecks: checks.filter(isHere),
        wasHidden: wereHidden.has(spotId),
        isEditor:
          isOwn(change) ||
          account.snapshot.activity.hidden.spots.some(({ id }) => id === spotId) ||
          ops.some((op) => isHere(op) && EDITS.includes(op.kind)),
      };
      return row
        ? { spotId, ...newsOfActive(before, unpackSpot(row), driver) }
        : { spotId, ...newsOfGone(before, change, driver) };
    });
    await onNews(accountId, found, now);
  };
}
