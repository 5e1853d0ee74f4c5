import { StyleSheet, View } from 'react-native';
import { markerColors, radius, sizes } from '../../theme';
import { Icon } from '../ui/Icon';
import { disc } from './markerStyles';
import { PIN } from './pinLooks';

const HALO_OPACITY = 0.18;
const LOOKS = {
  here: { color: markerColors.locate, side: sizes.icon },
  maybeHere: { color: markerColors.locate, side: sizes.icon + 2 * PIN.ring, icon: 'help' },
  place: { color: markerColors.title, side: sizes.icon + 2 * PIN.ring, icon: 'flag' },
};

/** A dot in a halo for what is not a spot. `kind` is 'here', 'maybeHere' or 'place'. */
export function LocationDot({ kind }) {
  const { color, side, icon } = LOOKS[kind];
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: color }]} />
      <View style={[disc(side), styles.dot, { backgroundColor: color }]}>
        {icon && <Icon name={icon} size={sizes.iconSmall - 2} color={markerColors.onColor} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: disc(PIN.frame),
  halo: { borderRadius: radius.pill, opacity: HALO_OPACITY },
  dot: { borderWidth: PIN.ring, borderColor: markerColors.surface },
});
