import { distanceMetres } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { formatDistance } from '../../utils/wording/format';
import { TrustBadge } from '../spot/TrustBadge';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Lists the `spots` near `place`. `onOpen` gets the one that the driver wants to see. */
export function SamePlaceCard({ spots, place, onOpen, onContinue }) {
  const { t } = useTranslation();
  const button = { compact: true, variant: 'outline' };
  const continueButton = (
    <Button {...button} title={t('adding.samePlace.continue')} onPress={() => onContinue()} />
  );
  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} aria-live="polite" variant="strong">
        {t('adding.samePlace.title')}
      </Text>
      {spots.map((spot) => (
        <View key={spot.id} style={styles.spot}>
          <Text variant="muted">
            {t('adding.samePlace.spot', {
              address: spot.address,
              kind: t(`common.kinds.${spot.kind}`),
              distance: formatDistance(distanceMetres(place, spot)),
            })}
          </Text>
          <TrustBadge spot={spot} />
          <ButtonRow>
            <Button {...button} title={t('adding.samePlace.open')} onPress={() => onOpen(spot)} />
            {spots.length === 1 && continueButton}
          </ButtonRow>
        </View>
      ))}
      {spots.length !== 1 && continueButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  spot: { gap: space.sm },
});
