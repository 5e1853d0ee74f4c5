import { assessTrust, moscowClock } from '@free-parking-map/rules';
import { batchesOf } from '@free-parking-map/rules/collections';
import { saveFile } from '../../device/saveFile';
import { toGpx } from '../../utils/map/gpx';
import { describeConditions } from '../../utils/wording/conditionWords';
import { formatDate } from '../../utils/wording/format';
import { i18n } from '../../utils/wording/i18n';
import { api, engine } from '../engine';
import { showToast } from '../messages/toast';

// The details of thousands of spots would not fit in memory at once.
const SPOTS_PER_READ = 500;

/** The name has the time, since iOS refuses to make a file whose name is taken. */
async function save(extension, type, text) {
  const time = moscowClock(engine.now()).toISOString().slice(0, 19).replace(/[T:]/g, '-');
  const name = `free-parking-map-${time}.${extension}`;
  if (await saveFile({ name, type, text })) showToast(i18n.t('profile.ownData.saved', { name }));
}

export async function saveExport() {
  // The server makes the whole export anew for each part, so parts are the last resort.
  const data = await api.get('/me/export').catch((error) => {
    if (!error.isStall) throw error;
    return api.get('/me/export', { mayBeLarge: true });
  });
  await save('json', 'application/json', JSON.stringify(data, null, 2));
}

/** Another app shows no trust, so a warning goes into the name, and the state into the text. */
function pointOf(spot, { name, group, now }) {
  const { state } = assessTrust(spot, now);
  // The file outlives the hour, and the free times are in its text.
  const isForNow = ['outsideHours', 'tooShort'].includes(state);
  const isWarned = ['disputed', 'reportedPaid', 'underReview'].includes(state);
  const lines = [
    name && spot.address,
    i18n.t(`common.kinds.${spot.kind}`),
    describeConditions(spot.conditions),
    spot.description,
    !isForNow && `${formatDate(now)}: ${i18n.t(`trust.states.${state}`)}`,
    i18n.t('common.disclaimer.line'),
  ];
  return {
    lat: spot.lat,
    lon: spot.lon,
    name: `${isWarned ? '(!) ' : ''}${name ?? spot.address}`,
    description: lines.filter(Boolean).join('\n'),
    group,
  };
}

/** Favourites and own spots, from the device alone. */
export async function saveGpx() {
  const { favoriteIds, favoriteNames, mySpotIds } = engine.store.getState();
  const saved = new Set(favoriteIds);
  const ids = [...new Set([...favoriteIds, ...mySpotIds])];
  const now = engine.now();
  const points = [];
  for (const batch of batchesOf(ids, SPOTS_PER_READ)) {
    const spots = await engine.readSpots(batch);
    for (const spot of [...spots.values()].filter(Boolean)) {
      const group = i18n.t(saved.has(spot.id) ? 'common.tabs.Favourites' : 'profile.spots.title');
      points.push(pointOf(spot, { name: favoriteNames[spot.id], group, now }));
    }
  }
  if (points.length === 0) return showToast(i18n.t('profile.ownData.noSpots'));
  const text = toGpx(points, { creator: i18n.t('common.appName'), time: now });
  await save('gpx', 'application/gpx+xml', text);
}
