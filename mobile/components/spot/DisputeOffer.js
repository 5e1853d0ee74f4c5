import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openSpot } from '../../navigation/openSpot';
import { openComposer } from '../../stores/commentDrafts';
import { dismissLastCheck } from '../../stores/lastCheck';
import { showToast } from '../../stores/toast';
import { colors, space } from '../../theme';
import { AddPhotoButton } from '../photos/AddPhotoButton';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** After a dispute, asks for its evidence without demanding it. */
export function DisputeOffer({ spot }) {
  const { t } = useTranslation();

  function comment() {
    dismissLastCheck();
    openComposer(spot.id);
    openSpot(spot.id);
  }

  function acknowledgePhoto() {
    dismissLastCheck();
    showToast(t('spot.check.photoAdded'));
  }

  return (
    <View style={styles.offer}>
      <View style={styles.row}>
        <Text variant="muted" color={colors.text} style={styles.fill}>
          {t('spot.check.offer')}
        </Text>
        <IconButton icon="close" label={t('spot.check.offerDecline')} onPress={dismissLastCheck} />
      </View>
      <View style={styles.row}>
        <Button
          compact
          variant="outline"
          title={t('spot.check.offerComment')}
          onPress={comment}
          style={styles.fill}
        />
        <AddPhotoButton
          spot={spot}
          title={t('spot.check.offerPhoto')}
          onAdded={acknowledgePhoto}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    gap: space.sm,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
