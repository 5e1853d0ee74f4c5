// What a marker looks like and is called, for both the native map and the web's.
import { StyleSheet, View } from 'react-native';
import { colors, opacity, radius, shadows, sizes, space } from '../../theme';
import { ClusterBubble } from './ClusterBubble';
import { Pin, pinFrame } from './Pin';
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
    content: <ClusterBubble count={count} disputed={disputed} />,
  };
}

function drawPin({ id, kind, state, selected, unsent }, t) {
  const words = [t(`common.kinds.${kind}`), t(`map.states.${state}`)];
  if (unsent) words.push(t('map.unsent'));
  return {
    side: pinFrame(selected),
    anchorY: 1,
    opacity: unsent ? opacity.pressed : 1,
    look: `${state}/${selected}`,
    label: words.join(', '),
    testID: `pin-${id}`,
    zIndex: selected ? 3 : 2,
    plainState: selected ? undefined : state,
    content: <Pin state={state} selected={selected} />,
  };
}

export function drawMarker(marker, t) {
  return { ...marker, marker, ...(marker.count ? drawCluster : drawPin)(marker, t) };
}

/** The driver's own position. It has no `marker`, so it takes no taps. */
export function drawFix({ lat, lon, doubtful }, t) {
  return {
    ...ROUND,
    id: 'my-location',
    lat,
    lon,
    side: sizes.icon,
    look: String(doubtful),
    label: t(doubtful ? 'map.location.hereDoubtful' : 'map.location.here'),
    testID: 'my-location',
    zIndex: 0,
    content: <View collapsable={false} style={[styles.dot, doubtful && styles.doubtful]} />,
  };
}

export function drawPlace({ lat, lon, label }) {
  return {
    ...ROUND,
    id: 'place',
    lat,
    lon,
    side: sizes.icon,
    look: '',
    label,
    testID: 'searched-place',
    zIndex: 0,
    content: <View collapsable={false} style={[styles.dot, styles.place]} />,
  };
}

const styles = StyleSheet.create({
  dot: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radius.pill,
    borderWidth: PIN.ring,
    borderColor: colors.surface,
    backgroundColor: colors.locate,
    ...shadows.control,
  },
  place: { borderRadius: space.xs, backgroundColor: colors.title },
  doubtful: { borderColor: colors.locate, borderStyle: 'dotted', backgroundColor: colors.surface },
});
