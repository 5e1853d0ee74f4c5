// What the pack and the photo cache do by themselves as the connection and the spots change.
import pLimit from 'p-limit';

// After each failure in a row; the last repeats.
const RETRY_DELAYS_MS = [3000, 5000, 10_000, 30_000, 60_000];
// Thousands of files are looked at, which can wait until the map is on the screen.
const CHECK_FILES_AFTER_MS = 3000;

/** The spots that get their photos ahead: favourites and the driver's own. */
function readKeptSpots(engine) {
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

  let retryTimer;
  let failures = 0;

  const followConnection = coalesced(async () => {
    const { online, onWifi } = device();
    const { unfinished, progress, error } = pack.store.getState();
    const mayDownload = onWifi || unfinished?.onMobileData;
    if (unfinished && progress && !mayDownload) pack.pause();
    if (!online) return;
    if (unfinished && mayDownload && error !== 'storage_full') pack.resume();
    else await pack.checkServer();
  });

  // A sign-in page or a failing server can stop a download with the app never counting as offline.
  function followPack({ progress, error, installed }, before) {
    if (!error) failures = 0;
    if (installed?.isDamaged && !before.installed?.isDamaged) followConnection();
    if (progress || !before.progress) return;
    if (!error) return fetchAhead();
    clearTimeout(retryTimer);
    retryTimer = setTimeout(
      followConnection,
      RETRY_DELAYS_MS[failures++] ?? RETRY_DELAYS_MS.at(-1),
    );
  }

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
    if (online && (onWifi || installed)) await photoCache.fetchAhead();
  });

  // The upload's file goes with the next sync, and the signal may be gone by then.
  const keepAvatar = coalesced(async () => {
    const { avatarUrl, avatarLocalPath } = device().profile ?? {};
    if (avatarUrl && avatarLocalPath) await photoCache.adoptAvatar(avatarUrl, avatarLocalPath);
  });

  // Each of these would tell the next user of the phone what the last one kept.
  const forgetAccount = coalesced(() =>
    Promise.all([photoCache.dropUnattached(), engine.forgetPhotoLists()]),
  );
  const checkTimer = setTimeout(() => pack.checkFiles().catch(() => {}), CHECK_FILES_AFTER_MS);
  const stops = [
    engine.store.subscribe((state, before) => {
      const changed = (...keys) => keys.some((key) => state[key] !== before[key]);
      const { accountId } = before.session;
      if (accountId && accountId !== state.session.accountId) forgetAccount();
      if (changed('profile')) keepAvatar();
      // New districts are the sign of a new import.
      if (changed('online', 'onWifi', 'districts')) followConnection();
      if (changed('online', 'onWifi', 'syncing', 'spotsVersion', 'favoriteIds', 'mySpotIds')) {
        dropWithdrawn();
      }
    }),
    pack.store.subscribe(followPack),
    () => [retryTimer, checkTimer].forEach((timer) => clearTimeout(timer)),
  ];
  followConnection();
  dropWithdrawn();
  keepAvatar();
  return () => stops.forEach((stop) => stop());
}
