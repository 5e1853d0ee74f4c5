import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDestination } from '../../hooks/useDestination';
import { useMyLocation } from '../../hooks/useMyLocation';
import { useOpenSpot } from '../../hooks/useOpenSpot';
import { useReturnQuestion } from '../../hooks/useReturnQuestion';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { openSpot } from '../../stores/navigation/openSpot';
import { useLastCheck } from '../../stores/trip/lastCheck';
import { sizes, space } from '../../theme';
import { describeSpot } from '../../utils/wording/spotWords';
import { describeDistance } from '../../utils/wording/tripWords';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { EmptyState, Loading } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CheckButtons } from './CheckButtons';
import { FavouriteButton } from './FavouriteButton';
import { LastConfirmed } from './LastConfirmed';
import { NavigateButton } from './NavigateButton';
import { StatusTags } from './StatusTags';
import { TrustBadge } from './TrustBadge';

// On a smaller screen, a longer description would push the check buttons out of sight, and larger
// type would cut the house number off the address.
const TALL_SCREEN = 640;

/** What the map's sheet holds. The sheet gives it its padding. */
export function SpotPreview({ spotId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { spot, loading } = useOpenSpot(spotId);
  const destination = useDestination();
  const { driver } = useMyLocation();
  const isSmall = useWindowDimensions().height < TALL_SCREEN;
  const isAsking = useReturnQuestion(spotId);
  // What follows a check needs room on a small phone, so the small print makes way for it.
  const lastCheck = useLastCheck(spotId);
  if (!spot) return loading ? <Loading /> : <EmptyState title={t('spot.gone')} />;
  const description = (spot.description ?? '').replace(/\s+/g, ' ');
  const open = () => openSpot(spotId);
  return (
    <View testID="spot-preview" style={styles.preview}>
      <Touchable onPress={open} style={styles.summary}>
        <Text variant={isSmall ? 'strong' : 'heading'} numberOfLines={2} style={styles.address}>
          {spot.address}
        </Text>
        <Text variant="muted">{describeSpot(spot, driver)}</Text>
        {destination && <Text variant="muted">{describeDistance(destination, spot)}</Text>}
        <TrustBadge spot={spot} />
        {!lastCheck && <LastConfirmed spot={spot} />}
        {!lastCheck && Boolean(description) && (
          <Text variant="muted" color={colors.text} numberOfLines={isSmall ? 1 : 3}>
            {description}
          </Text>
        )}
      </Touchable>
      <View style={styles.heart}>
        <FavouriteButton spotId={spotId} />
      </View>
      <StatusTags item={spot} />
      <View style={styles.actions}>
        <ButtonRow>
          <NavigateButton spot={spot} />
          <Button variant="outline" title={t('spot.details')} onPress={open} />
        </ButtonRow>
      </View>
      {isAsking && !lastCheck && <Text variant="strong">{t('spot.returned.question')}</Text>}
      <CheckButtons spot={spot} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  preview: { gap: space.sm },
  summary: { gap: space.xs, marginBottom: space.xs },
  // Beside the sheet's close button.
  heart: { position: 'absolute', top: -space.sm, right: sizes.touch - space.lg },
  address: { minHeight: sizes.touch - space.md, marginRight: 2 * sizes.touch - space.lg },
  // A thumb that aims for Navigate must not file a check.
  actions: {
    paddingBottom: space.md,
    marginBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
}));
