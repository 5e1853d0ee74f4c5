import { StyleSheet, View } from 'react-native';
import { markerColors } from '../../theme';
import { Text } from '../ui/Text';
import { cornerBadge, disc } from './markerStyles';
import { PIN } from './pinLooks';

const shortCount = (count) => (count < 1000 ? String(count) : `${Math.round(count / 1000)}k`);

/** Never takes a trust colour, and is marked "!" when any spot in it is disputed. */
export function ClusterBubble({ count, disputed }) {
  return (
    <View aria-hidden collapsable={false} style={styles.frame}>
      <View style={styles.bubble}>
        <Text variant="tag" color={markerColors.onColor} allowFontScaling={false}>
          {shortCount(count)}
        </Text>
      </View>
      {disputed > 0 && (
        <View style={styles.badge}>
          <Text
            variant="caption"
            color={markerColors.onColor}
            allowFontScaling={false}
            style={styles.mark}
          >
            !
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: disc(PIN.frame),
  bubble: {
    ...disc(PIN.bubble + 2 * PIN.ring),
    borderWidth: PIN.ring,
    borderColor: markerColors.mauve,
    backgroundColor: markerColors.primary,
  },
  badge: { ...cornerBadge, backgroundColor: markerColors.destructive },
  mark: { fontWeight: '700' },
});
