import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActivity } from '../../hooks/useActivity';
import { useTheme } from '../../hooks/useTheme';
import { ratingOfSpot } from '../../offline/overlay/account';
import { withAccount } from '../../stores/account/withAccount';
import { writes } from '../../stores/engine';
import { sizes, space } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { SectionTitle } from '../ui/SectionTitle';
import { FailureTag } from './FailureTag';

const STARS = [1, 2, 3, 4, 5];

export function StarPicker({ spotId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rating = ratingOfSpot(useActivity(), spotId);
  const stars = rating?.stars ?? 0;
  return (
    <View>
      <SectionTitle>{t('spot.rating.yours')}</SectionTitle>
      <View role="radiogroup" aria-label={t('spot.rating.yours')} style={styles.stars}>
        {STARS.map((count) => (
          <IconButton
            key={count}
            role="radio"
            aria-checked={count === stars}
            label={t('spot.rating.stars', { count })}
            icon={count <= stars ? 'star' : 'star-outline'}
            color={count <= stars ? colors.primary : colors.grey}
            size={sizes.icon + space.sm}
            onPress={() => withAccount(() => writes.rate(spotId, count))}
          />
        ))}
      </View>
      {rating && <FailureTag items={[rating]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: space.xs, marginLeft: -space.sm },
});
