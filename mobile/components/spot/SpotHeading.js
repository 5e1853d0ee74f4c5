import { formatCoordinates } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { copyText } from '../../stores/messages/copyText';
import { sizes, space } from '../../theme';
import { DeliveryTag } from '../sync/DeliveryTag';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { kindIcon } from './kindIcon';

// In large type, a longer one would push the spot's state off a small screen.
const LONG_ADDRESS = 70;

export function SpotHeading({ spot }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const coordinates = formatCoordinates(spot);
  return (
    <View style={styles.heading}>
      <DeliveryTag delivery={spot.delivery} />
      <Text
        role="heading"
        aria-level={2}
        variant={spot.address.length > LONG_ADDRESS ? 'strong' : 'heading'}
        selectable
      >
        {spot.address}
      </Text>
      <View style={[styles.line, styles.wrapping]}>
        <View style={[styles.line, styles.kind]}>
          <Icon name={kindIcon(spot.kind)} size={sizes.iconSmall} color={colors.muted} />
          <Text variant="muted" style={styles.words}>
            {t(`common.kinds.${spot.kind}`)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="muted" style={styles.words}>
            {coordinates}
          </Text>
          <IconButton
            icon="copy-outline"
            label={t('spot.copy')}
            color={colors.primary}
            size={sizes.iconSmall + 2}
            onPress={() => copyText(coordinates, t('spot.copied'))}
            style={styles.copy}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', columnGap: space.md },
  kind: { gap: space.xs },
  words: { flexShrink: 1 },
  // Its target is taller than its line of text.
  copy: { marginVertical: -space.md },
});
