import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSpot } from '../../hooks/useSpot';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { selectSpot } from '../../stores/map/view';
import { navigationRef, openTab } from '../../stores/navigation/navigationRef';
import { foldDestination } from '../../stores/trip/destination';
import { startTrip } from '../../stores/trip/trip';
import { sizes, space } from '../../theme';
import { describeDistance } from '../../utils/wording/tripWords';
import { TrustBadge } from '../spot/TrustBadge';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function showMapWith(spotId) {
  selectSpot(spotId);
  if (navigationRef.getCurrentRoute().name !== 'Map') openTab('Map');
}

/** The driver comes back to the map, where the question about the spot needs the room. */
function driveTo(spot) {
  showMapWith(null);
  foldDestination(true);
  return startTrip(spot);
}

/** A suggested spot: its words open the preview, and its round button the navigator. */
export function BestSpotRow({ spotId, from, driveLabel = 'trip.navigateTo' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { spot } = useSpot(spotId);
  if (!spot) return <View style={styles.row} />;
  return (
    <View testID="best-spot" style={styles.row}>
      <Touchable style={styles.words} onPress={() => showMapWith(spotId)}>
        <View style={styles.heading}>
          <Text variant="strong" numberOfLines={2}>
            {spot.address}
          </Text>
          <Text variant="caption">{describeDistance(from, spot)}</Text>
        </View>
        <TrustBadge spot={spot} />
      </Touchable>
      <IconButton
        icon="navigate"
        label={t(driveLabel, { address: spot.address })}
        color={colors.onColor}
        style={styles.drive}
        onPress={() => driveTo(spot)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { minHeight: 2 * sizes.touch, borderTopWidth: 1, borderTopColor: colors.hairline },
  words: { gap: space.xs / 2, paddingTop: space.xs, paddingBottom: space.sm },
  heading: {
    minHeight: sizes.touch + 2,
    justifyContent: 'center',
    marginRight: sizes.touch + space.sm,
  },
  drive: { position: 'absolute', top: space.xs + 2, right: 0, backgroundColor: colors.primary },
}));
