import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { radius, sizes, space } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import { roomForPhotos } from '../photos/roomForPhotos';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function Preview({ photo, number, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <PhotoImage photo={{ localPath: photo.path }} label={t('adding.photos.photo', { number })} />
      <Touchable
        aria-label={t('adding.photos.remove', { number })}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.cross}>
          <Icon name="close" size={sizes.iconSmall} color={colors.onColor} />
        </View>
      </Touchable>
    </View>
  );
}

/** The photos to be added. `spot` is the one being edited, and `picker` is `usePhotoPicker`'s. */
export function DraftPhotos({ draft, editor, spot, picker: { pick, isPreparing } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { photos, removedPhotos } = draft;
  const limit = roomForPhotos(spot);
  if (limit === 0 && photos.length === 0) return null;
  const addLabel = t(`adding.photos.${isPreparing ? 'preparing' : 'add'}`);
  return (
    <View style={styles.section}>
      <SectionTitle>
        {t(`adding.photos.${spot ? 'countedNew' : 'counted'}`, { number: photos.length, limit })}
      </SectionTitle>
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <Preview
            key={photo.id}
            photo={photo}
            number={index + 1}
            onRemove={() => editor.removePhoto(photo)}
          />
        ))}
        {photos.length < limit && (
          <Touchable
            aria-label={addLabel}
            disabled={isPreparing}
            onPress={pick}
            style={[styles.tile, styles.add]}
          >
            {isPreparing ? (
              <ActivityIndicator color={colors.primary} aria-hidden />
            ) : (
              <Icon name="camera-outline" />
            )}
            <Text variant="caption" color={colors.title} centred maxFontSizeMultiplier={1.3}>
              {addLabel}
            </Text>
          </Touchable>
        )}
      </View>
      {removedPhotos.length > 0 && photos.length < limit && (
        <Button
          compact
          variant="plain"
          icon="arrow-undo-outline"
          title={t('adding.photos.bringBack')}
          onPress={editor.bringPhotoBack}
          style={styles.bringBack}
        />
      )}
      <Text variant="muted">{t('adding.photos.hint')}</Text>
      {spot?.photos.length > 0 && <Text variant="muted">{t('adding.photos.editHint')}</Text>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  section: { gap: space.sm },
  bringBack: { alignSelf: 'flex-start' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    width: sizes.preview,
    height: sizes.preview,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.mauveSoft,
  },
  add: { alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xs },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  cross: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.title },
}));
