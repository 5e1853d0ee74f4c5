import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { themedStyles } from '../../hooks/useTheme';
import { radius, sizes, space } from '../../theme';
import { Tag } from '../ui/Tag';

const PULSE_MS = 1600;
const TICK_TURNS = ['0deg', '90deg', '180deg', '270deg'];
const RING = sizes.crosshair * 0.6;

/** Marks the centre of its parent, with a `hint` above. Touches pass through to the map. */
export function Crosshair({ hint }) {
  const styles = useStyles();
  // Reanimated holds the pulse still for a driver who has asked the system for less motion.
  const wave = useSharedValue(0);
  useEffect(() => {
    wave.set(withRepeat(withTiming(1, { duration: PULSE_MS }), -1));
  }, [wave]);
  const pulse = useAnimatedStyle(() => ({
    opacity: 0.35 * (1 - wave.value),
    transform: [{ scale: 0.4 + 0.8 * wave.value }],
  }));

  return (
    <View style={styles.overlay}>
      <Animated.View style={[styles.round, styles.pulse, pulse]} />
      <View style={[styles.round, styles.ring]} />
      {TICK_TURNS.map((rotate) => (
        <View
          key={rotate}
          style={[styles.tick, { transform: [{ rotate }, { translateY: RING / 2 + space.xs }] }]}
        />
      ))}
      <View style={[styles.round, styles.dot]} />
      {Boolean(hint) && (
        <View style={styles.above}>
          <Tag tone="info" title={hint} style={styles.hint} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  round: { position: 'absolute', borderRadius: radius.pill },
  pulse: { width: sizes.crosshair, height: sizes.crosshair, backgroundColor: colors.red },
  ring: { width: RING, height: RING, borderWidth: 2, borderColor: colors.red },
  tick: { position: 'absolute', width: 2, height: space.sm, backgroundColor: colors.red },
  dot: { width: space.md - 2, height: space.md - 2, backgroundColor: colors.red },
  above: {
    position: 'absolute',
    left: sizes.touch + space.lg,
    right: sizes.touch + space.lg,
    bottom: '50%',
    marginBottom: sizes.crosshair / 2 + space.xs,
  },
  hint: { alignSelf: 'center' },
}));
