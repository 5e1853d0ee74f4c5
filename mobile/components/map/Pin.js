import { StyleSheet, View } from 'react-native';
import { markerColors, shadows } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { cornerBadge, disc } from './markerStyles';
import { PIN, PIN_LOOKS } from './pinLooks';

export const pinFrame = (selected) => Math.round(PIN.frame * (selected ? PIN.selectedScale : 1));

/** The drawing of a spot in one of the rules' TRUST_STATES. Whatever holds it gives it a name. */
export function Pin({ state, selected }) {
  const { fill, ring, ink, letter, badge } = PIN_LOOKS[state];
  const side = pinFrame(selected);
  return (
    <View aria-hidden collapsable={false} style={[styles.frame, { width: side, height: side }]}>
      <View style={[styles.pin, selected && styles.selected]}>
        <View style={styles.shadow} />
        <View style={[styles.point, { backgroundColor: ring }]} />
        <View style={[styles.bubble, { backgroundColor: fill, borderColor: ring }]}>
          <Text color={ink} allowFontScaling={false} style={styles.letter}>
            {letter}
          </Text>
        </View>
        {badge && (
          <View style={styles.badge}>
            <Icon name={badge} size={PIN.badgeIcon} color={markerColors.onColor} />
          </View>
        )}
      </View>
    </View>
  );
}

const bubbleBox = { ...disc(PIN.bubble), position: 'absolute', bottom: PIN.pointDrop };

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  pin: { width: PIN.frame, height: PIN.frame, alignItems: 'center' },
  selected: { transform: [{ scale: PIN.selectedScale }] },
  shadow: { ...bubbleBox, ...shadows.control },
  bubble: { ...bubbleBox, borderWidth: PIN.ring },
  point: {
    position: 'absolute',
    // A square turned by 45° reaches this much lower than its box.
    bottom: (PIN.point * (Math.SQRT2 - 1)) / 2,
    width: PIN.point,
    height: PIN.point,
    transform: [{ rotate: '45deg' }],
    // A white point would be lost on the pale map.
    boxShadow: `0 0 ${PIN.ring}px ${markerColors.scrim}`,
  },
  letter: { fontSize: PIN.letter, fontWeight: '700' },
  badge: { ...cornerBadge, backgroundColor: markerColors.title },
});
