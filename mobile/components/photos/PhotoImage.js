import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useTheme } from '../../hooks/useTheme';
import { space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/**
 * Fills its parent with a photo: the thumbnail as soon as it comes, and the full image over it.
 * `thumbnailOnly` spares the larger download, and `ink` colours what stands in for the photo.
 */
export function PhotoImage({ photo, label, resizeMode = 'cover', thumbnailOnly, ink: ownInk }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ink = ownInk ?? colors.title;
  const { thumbnailUrl, spotId } = photo;
  const thumbnail = usePhotoUri({ url: thumbnailUrl, spotId });
  // One after the other, so that on a slow line the thumbnail has it to itself.
  const full = usePhotoUri(photo, thumbnail.uri ? !thumbnailOnly : thumbnail.failed);
  const layers = [thumbnail.uri, full.uri].filter(Boolean);

  if (layers.length > 0) {
    return layers.map((uri) => (
      <Image
        key={uri}
        source={{ uri }}
        {...(uri === layers.at(-1)
          ? { accessible: true, accessibilityLabel: label }
          : { 'aria-hidden': true })}
        resizeMode={resizeMode}
        style={StyleSheet.absoluteFill}
      />
    ));
  }
  return (
    <View style={styles.absent}>
      {full.failed ? (
        <>
          <Icon name="cloud-offline-outline" color={ink} />
          <Text variant="muted" color={ink} centred maxFontSizeMultiplier={1.3}>
            {t('adding.photos.notLoaded')}
          </Text>
        </>
      ) : (
        <ActivityIndicator color={ink} aria-label={t('common.loading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  absent: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
  },
});
