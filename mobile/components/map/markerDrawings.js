// What a marker looks like and is called, as plain data for both the native map and the web's.
import { opacity } from '../../theme';
import { pinFrame } from './Pin';
import { PIN } from './pinLooks';

// `look` changes whenever the drawing does. `anchorY` is the height on it that marks the place.
const ROUND = { side: PIN.frame, anchorY: 0.5, opacity: 1 };

function drawCluster(marker, t) {
  const { count, disputed } = marker;
  const words = [t('map.cluster', { count })];
  if (disputed > 0) words.push(t('map.clusterDisputed', { count: disputed }));
  return {
    ...ROUND,
    look: `${count}/${disputed > 0}`,
    label: words.join(', '),
    testID: 'cluster',
    zIndex: 1,
    picture: { type: 'cluster', count, disputed },
  };
}

function drawPin({ id, kind, state, selected, suggested, unsent }, t) {
  const words = [t(`common.kinds.${kind}`), t(`trust.states.${state}`)];
  if (unsent) words.push(t('map.unsent'));
  return {
    side: pinFrame(selected),
    anchorY: 1,
    opacity: unsent ? opacity.pressed : 1,
    look: `${state}/${selected}`,
    label: words.join(', '),
    testID: `pin-${id}`,
    zIndex: selected ? 4 : suggested ? 3 : 2,
    plainState: selected ? undefined : state,
    picture: { type: 'pin', state, selected },
  };
}

/** Gives a function that draws each marker once, so that a pan redraws only the markers it brings. */
export function createMarkerDrawer(t) {
  const drawn = new WeakMap();
  return (marker) => {
    const draw = marker.count ? drawCluster : drawPin;
    if (!drawn.has(marker)) drawn.set(marker, { ...marker, marker, ...draw(marker, t) });
    return drawn.get(marker);
  };
}

/** It has no `marker`, so it takes no taps. */
function drawLandmark(id, { lat, lon }, kind, label) {
  const picture = { type: 'dot', kind };
  return { ...ROUND, id, testID: id, lat, lon, look: kind, label, zIndex: 0, picture };
}

export function drawFix(fix, t) {
  const kind = fix.doubtful ? 'maybeHere' : 'here';
  return drawLandmark('my-location', fix, kind, t(`map.location.${kind}`));
}

export const drawPlace = (place) => drawLandmark('searched-place', place, 'place', place.label);
