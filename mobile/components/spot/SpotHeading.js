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
      <View style={[styles.line, styles.wrapping]}>
        <Text variant="muted">{`${t(`common.kinds.${spot.kind}`)} · `}</Text>
        <View style={styles.line}>
          <Text variant="muted">{coordinates}</Text>
          <IconButton
            icon="copy-outline"
            label={t('spot.copy')}
            color={colors.primary}
            size={sizes.iconSmall + 2}
            onPress={copy}
            style={styles.copy}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  // Its target is taller than its line of text.
  copy: { marginVertical: -space.md },
});
