import {
  assessTrust,
  distanceMetres,
  isAuthorOf,
  SAME_PLACE_METRES,
  isOffered,
} from '@free-parking-map/rules';
import { i18n } from '../../utils/wording/i18n';
import { engine } from '../engine';
import { choiceAt, useParkingTime } from '../map/parkingTime';
import { confirm } from '../messages/dialog';
import { showToast } from '../messages/toast';
import { openSpot } from '../navigation/openSpot';

const WARNING_MS = 10_000;
// The spot that the driver is setting out for. Its news gets a dialog, and so needs no toast.
let routeSpotId;

/** How a spot has turned bad between two looks at it, unless the driver did that themselves. */
function badNews(before, after) {
  const { session, summary } = engine.store.getState();
  // With no time of a sync, the driver has cleared the copy.
  if (!before.spot || !summary.lastSyncedAt) return null;
  if (after.spot && before.ownChecks !== after.ownChecks) return null;
  const now = engine.now();
  const { parkAt, minutes } = choiceAt(useParkingTime.getState(), now);
  const [was, is] = [before, after].map(
    ({ spot }) => spot && assessTrust(spot, now, parkAt ?? now, minutes),
  );
  if (is?.dispute && !was.dispute) return 'disputed';
  if (isAuthorOf(before.spot, session.accountId)) return null;
  if (!after.spot) return 'gone';
  if (distanceMetres(before.spot, after.spot) > SAME_PLACE_METRES) return 'moved';
  return isOffered(was.state) && !isOffered(is.state) ? 'conditions' : null;
}

async function look(spotId) {
  const spot = (await engine.readSpots([spotId])).get(spotId);
  const checks = engine.store.getState().activity.checks.filter((one) => one.spotId === spotId);
  return { spot, ownChecks: checks.length };
}

const describe = ({ address }, news) => `${address}: ${i18n.t(`common.live.news.${news}`)}`;

/** Refreshes a spot that is in view, and warns if it turns bad. Gives a function that stops this. */
export function watchSpot(spotId) {
  let isWatching = true;
  let looking = look(spotId);

  async function lookAgain(before) {
    const after = await look(spotId);
    const news = isWatching && spotId !== routeSpotId && badNews(before, after);
    if (news) showToast(describe(before.spot, news), { isError: true, durationMs: WARNING_MS });
    return after;
  }

  const unsubscribe = engine.store.subscribe((state, previous) => {
    if (state.spotsVersion !== previous.spotsVersion) looking = looking.then(lookAgain);
  });
  refresh();
  return () => {
    isWatching = false;
    unsubscribe();
  };
}

/** With no signal there is nothing to wait for, and the reconnection brings the news. */
const refresh = () => engine.store.getState().online !== false && engine.syncQuietly();

/** The navigator opens meanwhile, so the warning stays until the driver has seen it. */
export async function refreshForRoute(spotId) {
  routeSpotId = spotId;
  const before = await look(spotId);
  await refresh();
  const after = await look(spotId);
  if (routeSpotId === spotId) routeSpotId = undefined;
  const news = badNews(before, after);
  if (!news) return;
  const wantsToSee = await confirm({
    title: i18n.t('common.live.title'),
    message: describe(before.spot, news),
    confirmTitle: i18n.t('common.live.open'),
    cancelTitle: i18n.t('common.live.close'),
  });
  if (wantsToSee) openSpot(spotId);
}
