import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { colors, sizes } from '../../theme';
import { Icon } from '../ui/Icon';

/** Fills its parent with a photo from the outbox or the cache, or with a sign until it is there. */
export function PhotoImage({ photo, label, resizeMode = 'cover' }) {
  const { t } = useTranslation();
  const uri = usePhotoUri(photo);
  if (!uri) {
    return (
      <View accessible role="img" aria-label={t('adding.photos.notLoaded')} style={styles.absent}>
        <Icon name="image-outline" size={sizes.iconLarge} color={colors.grey} />
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={label}
      resizeMode={resizeMode}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  absent: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
