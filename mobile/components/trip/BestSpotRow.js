import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSpot } from '../../hooks/useSpot';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { showOnMap } from '../../stores/map/view';
import { foldDestination } from '../../stores/trip/destination';
import { startTrip } from '../../stores/trip/trip';
import { sizes, space } from '../../theme';
import { describeDistance } from '../../utils/wording/tripWords';
import { TrustBadge } from '../spot/TrustBadge';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A suggested spot: its words open the preview, and its round button the navigator. */
export function BestSpotRow({ spotId, from, driveLabel = 'trip.navigateTo', onDrive }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { spot } = useSpot(spotId);
  if (!spot) return <View style={styles.row} />;
  const { lat, lon, address } = spot;

  function drive() {
    // The question on return needs the card's room.
    foldDestination(true);
    onDrive?.();
    return startTrip(spot);
  }

  return (
    <View testID="best-spot" style={styles.row}>
      <Touchable style={styles.words} onPress={() => showOnMap({ lat, lon, spotId })}>
        <Text variant="strong" numberOfLines={1}>
          {address}
        </Text>
        <Text variant="caption">{describeDistance(from, spot)}</Text>
        <TrustBadge spot={spot} />
      </Touchable>
      <IconButton
        icon="navigate"
        label={t(driveLabel, { address })}
        color={colors.onColor}
        style={styles.drive}
        onPress={drive}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: 2 * sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  words: { flex: 1, gap: space.xs / 2 },
  drive: { width: sizes.button, height: sizes.button, backgroundColor: colors.primary },
}));
