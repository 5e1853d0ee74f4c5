import { StyleSheet, View } from 'react-native';
import { markerColors, radius, sizes } from '../../theme';
import { Icon } from '../ui/Icon';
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
      <View style={[styles.dot, { width: side, height: side, backgroundColor: color }]}>
        {icon && <Icon name={icon} size={sizes.iconSmall - 2} color={markerColors.onColor} />}
      </View>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  frame: { ...centred, width: PIN.frame, height: PIN.frame },
  halo: { borderRadius: radius.pill, opacity: HALO_OPACITY },
  dot: {
    ...centred,
    borderRadius: radius.pill,
    borderWidth: PIN.ring,
    borderColor: markerColors.surface,
  },
});
