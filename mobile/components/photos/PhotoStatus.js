import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePendingOps } from '../../hooks/usePendingOps';
import { space } from '../../theme';
import { StatusTags } from '../spot/StatusTags';
import { Tag } from '../ui/Tag';

/** Laid over a photo: how far its upload has come, or that only its author sees it. */
export function PhotoStatus({ photo }) {
  const { t } = useTranslation();
  const progress = usePendingOps().find(({ id }) => id === photo.delivery?.opId)?.progress;
  if (typeof progress !== 'number') return <StatusTags item={photo} style={styles.corner} />;
  const percent = Math.round(progress * 100);
  const title = t('adding.photos.sending', { percent });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuenow={percent}
      style={styles.corner}
    >
      <Tag tone="strong" icon="cloud-upload-outline" title={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.sm, left: space.sm },
});
