import { distanceMetres } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCanCheck } from '../../hooks/useCanCheck';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { space } from '../../theme';
import { formatDistance } from '../../utils/wording/format';
import { TrustBadge } from '../spot/TrustBadge';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';

const BUTTON = { compact: true, variant: 'outline' };

function Neighbour({ spot, place, onOpen, onSame }) {
  const { t } = useTranslation();
  const { canConfirm } = useCanCheck(spot.id);
  const answerYes = useOneAtATime(() => onSame(spot, { canConfirm }));
  return (
    <View style={styles.spot}>
      <Text variant="muted">
        {t('adding.samePlace.spot', {
          address: spot.address,
          kind: t(`common.kinds.${spot.kind}`),
          distance: formatDistance(distanceMetres(place, spot)),
        })}
      </Text>
      <TrustBadge spot={spot} />
      <ButtonRow>
        <Button {...BUTTON} title={t('adding.samePlace.open')} onPress={() => onOpen(spot)} />
        {onSame && <Button {...BUTTON} title={t('adding.samePlace.yes')} onPress={answerYes} />}
      </ButtonRow>
    </View>
  );
}

/** Lists the `spots` near `place`. Only a new spot can be one of them, so a move has no `onSame`. */
export function SamePlaceCard({ spots, onContinue, ...props }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <LiveText role="heading" aria-level={2} variant="strong">
        {t('adding.samePlace.title')}
      </LiveText>
      {spots.map((spot) => (
        <Neighbour key={spot.id} spot={spot} {...props} />
      ))}
      <Button {...BUTTON} title={t('adding.samePlace.continue')} onPress={() => onContinue()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  spot: { gap: space.sm },
});
