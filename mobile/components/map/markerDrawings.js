// What a marker looks like and is called, as plain data for both the native map and the web's.
import { isInBox } from '@free-parking-map/rules';
import { opacity } from '../../theme';
import { boxOfView, shiftViewUp } from '../../utils/map/mapView';
import { pinFrame } from './Pin';
import { PIN } from './pinLooks';

// `look` changes whenever the drawing does. `anchorY` is the height on it that marks the place.
const ROUND = { side: PIN.frame, anchorY: 0.5, opacity: 1 };
const Z_INDEXES = { fix: 0, cluster: 1, pin: 2, suggested: 3, place: 4, selected: 5 };

function drawCluster(marker, t) {
  const { count, disputed } = marker;
  const words = [t('map.cluster', { count })];
  if (disputed > 0) words.push(t('map.clusterDisputed', { count: disputed }));
  return {
    ...ROUND,
    look: `${count}/${disputed > 0}`,
    label: words.join(', '),
    testID: 'cluster',
    zIndex: Z_INDEXES.cluster,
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
    zIndex: Z_INDEXES[selected ? 'selected' : suggested ? 'suggested' : 'pin'],
    plainState: selected ? undefined : state,
    picture: { type: 'pin', state, selected },
  };
}

const DRAWN_FIELDS = [
  'lat',
  'lon',
  'count',
  'disputed',
  'kind',
  'state',
  'selected',
  'suggested',
  'unsent',
];

const looksTheSame = (one, other) =>
  one === other || DRAWN_FIELDS.every((name) => one[name] === other[name]);

/**
 * Gives a function that draws a list of markers. One that looks as it did in the last list keeps
 * its drawing, so that a pan, a sync or a check redraws only the markers that it changes.
 */
export function createMarkerDrawer(t) {
  let drawn = new Map();

  function draw(marker) {
    const last = drawn.get(marker.id);
    if (last && looksTheSame(last.marker, marker)) return last;
    return { ...marker, marker, ...(marker.count ? drawCluster : drawPin)(marker, t) };
  }

  return (markers) => {
    const drawings = markers.map(draw);
    drawn = new Map(drawings.map((drawing) => [drawing.id, drawing]));
    return drawings;
  };
}

/** It has no `marker`, so it takes no taps. */
function drawLandmark(id, { lat, lon }, { kind, label, zIndex }) {
  const picture = { type: 'dot', kind };
  return { ...ROUND, id, testID: id, lat, lon, look: kind, label, zIndex, picture };
}

export function drawFix(fix, t) {
  const kind = fix.doubtful ? 'maybeHere' : 'here';
  const label = t(`map.location.${kind}`);
  return drawLandmark('my-location', fix, { kind, label, zIndex: Z_INDEXES.fix });
}

export const drawPlace = (place) =>
  drawLandmark('searched-place', place, {
    kind: 'place',
    label: place.label,
    zIndex: Z_INDEXES.place,
  });

/** The marker whose middle a landmark covers. A native map lets no tap through to it. */
export function markerUnder({ lat, lon, side }, drawings, zoom) {
  const covered = boxOfView({ lat, lon, zoom }, { width: side, height: side });
  const middleOf = (one) => shiftViewUp({ ...one, zoom }, one.side * (0.5 - one.anchorY));
  return drawings.find((one) => one.marker && isInBox(middleOf(one), covered))?.marker;
}
