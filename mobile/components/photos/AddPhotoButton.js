import { PHOTO_LIMITS } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { themedStyles } from '../../hooks/useTheme';
import { withAccount } from '../../stores/account/withAccount';
import { writes } from '../../stores/engine';
import { showToast } from '../../stores/messages/toast';
import { Button } from '../ui/Button';
import { roomForPhotos } from './roomForPhotos';

/** `onAdded` is called once at least one photo is queued. `quiet` leaves out the toast that says so. */
export function AddPhotoButton({ spot, title, quiet, onAdded, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const limit = roomForPhotos(spot);
  const { pick, isPreparing } = usePhotoPicker({
    home: ['SpotDetail', { spotId: spot.id }],
    limit,
    onPhoto: (photo) => writes.addPhoto(spot.id, photo),
    onAdded(count) {
      if (!quiet) showToast(t(count === 1 ? 'adding.photos.added' : 'adding.photos.addedMany'));
      onAdded?.();
    },
  });
  const sayFull = () => showToast(t('adding.photos.full', { limit: PHOTO_LIMITS.perSpot }));

  return (
    <Button
      compact
      variant="outline"
      icon="camera-outline"
      title={title ?? t('adding.photos.add')}
      busy={isPreparing}
      onPress={() => (limit > 0 ? withAccount(pick) : sayFull())}
      style={[styles.button, style]}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({ button: { backgroundColor: colors.surface } }));
