import { DISPUTE_REASONS } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { openSpot } from '../../stores/navigation/openSpot';
import { openComposer } from '../../stores/drafts/commentDrafts';
import { dismissLastCheck, explainLastCheck } from '../../stores/trip/lastCheck';
import { space } from '../../theme';
import { AddPhotoButton } from '../photos/AddPhotoButton';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ChipGroup } from '../ui/ChipGroup';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** After a dispute, asks for its reason and its evidence without demanding them. */
export function DisputeOffer({ spot, reason }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  function comment() {
    dismissLastCheck();
    openComposer(spot.id);
    openSpot(spot.id);
  }

  return (
    <View style={styles.offer}>
      <View style={styles.row}>
        <Text variant="muted" color={colors.text} style={styles.fill}>
          {t('spot.check.offer')}
        </Text>
        <IconButton icon="close" label={t('spot.check.offerDecline')} onPress={dismissLastCheck} />
      </View>
      <ChipGroup
        hideLabel
        label={t('trust.why')}
        options={DISPUTE_REASONS.map((value) => ({ value, title: t(`trust.reasons.${value}`) }))}
        value={reason}
        onChange={explainLastCheck}
      />
      <ButtonRow>
        <Button
          compact
          variant="outline"
          title={t('spot.check.offerComment')}
          onPress={comment}
          style={styles.hollow}
        />
        <AddPhotoButton spot={spot} title={t('spot.check.offerPhoto')} onAdded={dismissLastCheck} />
      </ButtonRow>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  offer: { gap: space.xs },
  hollow: { backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
}));
