import { PHOTO_LIMITS } from '@free-parking-map/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { withAccount } from '../../navigation/withAccount';
import { writes } from '../../stores/runtime';
import { showToast } from '../../stores/toast';
import { colors } from '../../theme';
import { Button } from '../ui/Button';

/** `onAdded` is called once at least one photo is queued. */
export function AddPhotoButton({ spot, title, onAdded, style }) {
  const { t } = useTranslation();
  const pickPhotos = usePhotoPicker();
  const [isPreparing, setPreparing] = useState(false);
  const { perNewSpot, perSpot } = PHOTO_LIMITS;
  const room = perSpot - spot.photos.filter(({ status }) => status !== 'hidden').length;

  const addPhotos = useOneAtATime(async () => {
    if (room <= 0) return showToast(t('adding.photos.full', { limit: perSpot }));
    await withAccount(async () => {
      const limit = Math.min(perNewSpot, room);
      const photos = await pickPhotos({ limit, onChosen: () => setPreparing(true) });
      for (const photo of photos) await writes.addPhoto(spot.id, photo);
      if (photos.length > 0) onAdded?.();
    });
    setPreparing(false);
  });

  return (
    <Button
      compact
      variant="outline"
      icon="camera-outline"
      title={title ?? t('adding.photos.add')}
      busy={isPreparing}
      onPress={addPhotos}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({ button: { backgroundColor: colors.surface } });
