import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme';
import { Text } from '../ui/Text';
import { AddPhotoButton } from './AddPhotoButton';

export function NoPhotos({ spot }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <Text variant="muted" color={colors.title}>
        {t('adding.photos.none')}
      </Text>
      <AddPhotoButton spot={spot} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.mauveSoft,
  },
}));
