// What the pack and the photo cache do by themselves as the connection and the spots change.
import pLimit from 'p-limit';

/** The spots that get closer zooms and their photos ahead: favourites and the driver's own. */
export function readKeptSpots(engine) {
  const { favoriteIds, mySpotIds } = engine.store.getState();
  return engine.readPhotoLists([...new Set([...favoriteIds, ...mySpotIds])]);
}

/** Runs `task` now, or once more after the run that is under way. The next change retries a failure. */
function coalesced(task) {
  const oneAtATime = pLimit(1);
  return () => {
    if (oneAtATime.pendingCount === 0) oneAtATime(task).catch(() => {});
  };
}

/** Gives the function that stops it. */
export function keepUpToDate({ engine, pack, photoCache }) {
  const device = engine.store.getState;

  const followConnection = coalesced(async () => {
    const places = await readKeptSpots(engine);
    const { online, onWifi } = device();
    const { unfinished, progress, error } = pack.store.getState();
    const mayDownload = onWifi || unfinished?.onMobileData;
    if (!online) return;
    if (unfinished && progress && !mayDownload) pack.pause();
    if (unfinished && mayDownload && error !== 'storage_full') {
      pack.download({ places, onMobileData: unfinished.onMobileData });
    } else await pack.checkServer();
  });

  const dropWithdrawn = coalesced(async () => {
    // Before a whole sync, a spot that is missing may only be yet to come.
    const isWhole = () => Boolean(device().summary.lastSyncedAt) && !device().syncing;
    if (isWhole()) await photoCache.dropWithdrawn(engine.readPhotoLists, isWhole);
    await photoCache.want(await readKeptSpots(engine));
    fetchAhead();
  });

  const fetchAhead = coalesced(async () => {
    const { online, onWifi } = device();
    const { installed } = pack.store.getState();
    // On mobile data, only for a driver who has asked for offline data.
    if (!online || !(onWifi || installed)) return;
    await Promise.all([
      photoCache.fetchAhead(),
      pack.keepCloseTilesAround(await readKeptSpots(engine)),
    ]);
  });

  // Each of these would tell the next user of the phone what the last one kept.
  const forgetAccount = coalesced(() =>
    Promise.all([
      photoCache.dropUnattached(),
      engine.forgetPhotoLists(),
      pack.keepCloseTilesAround([]),
    ]),
  );
  const stops = [
    engine.store.subscribe((state, before) => {
      const changed = (...keys) => keys.some((key) => state[key] !== before[key]);
      const { accountId } = before.session;
      if (accountId && accountId !== state.session.accountId) forgetAccount();
      // A short outage can stop a download without the app ever counting as offline.
      const isRetryDue = changed('now') && pack.store.getState().error === 'network';
      if (changed('online', 'onWifi') || isRetryDue) followConnection();
      if (changed('online', 'onWifi', 'syncing', 'spotsVersion', 'favoriteIds', 'mySpotIds')) {
        dropWithdrawn();
      }
    }),
    pack.store.subscribe(({ progress, error }, before) => {
      if (before.progress && !progress && !error) fetchAhead();
    }),
  ];
  followConnection();
  dropWithdrawn();
  return () => stops.forEach((stop) => stop());
}
