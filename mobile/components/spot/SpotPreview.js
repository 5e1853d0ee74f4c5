import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReturnQuestion } from '../../hooks/useReturnQuestion';
import { useSpot } from '../../hooks/useSpot';
import { useTheme } from '../../hooks/useTheme';
import { openSpot } from '../../stores/navigation/openSpot';
import { useLastCheck } from '../../stores/trip/lastCheck';
import { space } from '../../theme';
import { describeSpot } from '../../utils/wording/spotWords';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { EmptyState, Loading } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CheckButtons } from './CheckButtons';
import { LastConfirmed } from './LastConfirmed';
import { NavigateButton } from './NavigateButton';
import { StatusTags } from './StatusTags';
import { TrustBadge } from './TrustBadge';

/** What the map's sheet holds. The sheet gives it its padding. */
export function SpotPreview({ spotId, from }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { spot, loading } = useSpot(spotId);
  const isAsking = useReturnQuestion(spotId);
  // What follows a check needs room on a small phone, so the small print makes way for it.
  const lastCheck = useLastCheck(spotId);
  if (!spot) return loading ? <Loading /> : <EmptyState title={t('spot.gone')} />;
  const [firstLine] = (spot.description ?? '').split('\n');
  const open = () => openSpot(spotId);
  return (
    <View testID="spot-preview" style={styles.preview}>
      <Touchable onPress={open} style={styles.summary}>
        <Text variant="heading" numberOfLines={2} style={styles.address}>
          {spot.address}
        </Text>
        <Text variant="muted">{describeSpot(spot, from)}</Text>
        <TrustBadge spot={spot} />
        {!lastCheck && <LastConfirmed spot={spot} />}
        {!lastCheck && Boolean(firstLine) && (
          <Text variant="muted" color={colors.text} numberOfLines={1}>
            {firstLine}
          </Text>
        )}
      </Touchable>
      <StatusTags item={spot} />
      <ButtonRow>
        <NavigateButton spot={spot} />
        <Button variant="outline" title={t('spot.details')} onPress={open} />
      </ButtonRow>
      {isAsking && !lastCheck && <Text variant="strong">{t('spot.returned.question')}</Text>}
      <CheckButtons spot={spot} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.sm },
  summary: { gap: space.xs, marginBottom: space.xs },
  // Clear of the sheet's close button.
  address: { marginRight: space.xl },
});
