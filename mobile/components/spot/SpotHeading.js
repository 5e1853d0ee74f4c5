import { formatCoordinates } from '@free-parking-map/rules';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showError, showToast } from '../../stores/toast';
import { colors, sizes, space } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { StatusTags } from './StatusTags';

export function SpotHeading({ spot }) {
  const { t } = useTranslation();
  const coordinates = formatCoordinates(spot);
  const copy = () =>
    setStringAsync(coordinates).then(
      (isCopied) => (isCopied ? showToast(t('spot.copied')) : showError()),
      showError,
    );
  return (
    <View style={styles.heading}>
      <StatusTags item={spot} />
      {spot.status === 'hidden' && <Text variant="muted">{t('spot.underReviewDetail')}</Text>}
      <Text role="heading" aria-level={2} variant="heading" selectable>
        {spot.address}
      </Text>
      <View style={styles.line}>
        <Text variant="muted" style={styles.words}>
          {`${t(`common.kinds.${spot.kind}`)} · `}
          <Text variant="muted">{coordinates}</Text>
        </Text>
        <IconButton
          icon="copy-outline"
          label={t('spot.copy')}
          color={colors.primary}
          size={sizes.iconSmall + 2}
          onPress={copy}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The copy button's target is taller than its line of text.
  heading: { gap: space.xs, marginBottom: -space.md },
  line: { flexDirection: 'row', alignItems: 'center', marginTop: -space.md },
  words: { flexShrink: 1 },
});
