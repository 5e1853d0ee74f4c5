import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, View } from 'react-native';
import Gallery from 'react-native-awesome-gallery';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useSession } from '../../stores/account/session';
import { radius, space } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { LiveText } from '../ui/LiveText';
import { TapGuard } from '../ui/TapGuard';
import { PhotoImage } from './PhotoImage';

// On the web a Modal has no dialog role, focus trap or Escape key until its animation ends.
const OPENING = Platform.OS === 'web' ? 'none' : 'fade';

function ZoomablePhoto({ item, index, setImageDimensions }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = item;
  // The gallery needs the size to know how far a zoomed photo may pan.
  const tellSize = useRef(setImageDimensions);
  useEffect(() => {
    tellSize.current({ width, height });
  }, [width, height]);
  const label = t('adding.photos.photo', { number: index + 1 });
  return <PhotoImage photo={item} label={label} resizeMode="contain" ink={colors.onGallery} />;
}

const renderPhoto = (props) => <ZoomablePhoto {...props} />;

function Control(props) {
  const { colors } = useTheme();
  const styles = useStyles();
  return <IconButton color={colors.onGallery} style={styles.control} {...props} />;
}

/** Photos on the whole screen, with pinch and double-tap zoom. `photos` is never empty. */
export function PhotoGallery({ photos, initialIndex, onClose, onDelete, onReport, onHide }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { accountId, isModerator } = useSession();
  const gallery = useRef(null);
  const [reached, setReached] = useState(initialIndex);
  // A sync may remove photos while they are on show.
  const index = Math.min(reached, photos.length - 1);
  const photo = photos[index];

  function turnTo(next) {
    gallery.current.setIndex(next, true);
    setReached(next);
  }

  return (
    <Modal
      animationType={OPENING}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('adding.photos.title')}
      onRequestClose={onClose}
    >
      <TapGuard>
        <StatusBar style="light" />
        <Gallery
          ref={gallery}
          data={photos}
          renderItem={renderPhoto}
          initialIndex={initialIndex}
          numToRender={3}
          onIndexChange={setReached}
          onSwipeToClose={onClose}
          style={styles.gallery}
        />
        <View style={[styles.bar, { top: insets.top + space.sm }]}>
          <Control icon="close" label={t('common.close')} onPress={onClose} />
          <View style={styles.actions}>
            {isModerator && photo.authorId !== accountId && (
              <Control
                icon="eye-off-outline"
                label={t('moderation.hide.photo')}
                onPress={() => onHide(photo)}
              />
            )}
            {photo.authorId === accountId ? (
              <Control
                icon="trash-outline"
                label={t('adding.photos.delete')}
                onPress={() => onDelete(photo)}
              />
            ) : (
              <Control
                icon="flag-outline"
                label={t('adding.photos.report')}
                onPress={() => onReport(photo)}
              />
            )}
          </View>
        </View>
        {photos.length > 1 && (
          <View style={[styles.bar, { bottom: insets.bottom + space.lg }]}>
            <Control
              repeatable
              icon="chevron-back"
              label={t('adding.photos.previous')}
              disabled={index === 0}
              onPress={() => turnTo(index - 1)}
            />
            <LiveText color={colors.onGallery} style={[styles.control, styles.counter]}>
              {t('adding.photos.position', { number: index + 1, total: photos.length })}
            </LiveText>
            <Control
              repeatable
              icon="chevron-forward"
              label={t('adding.photos.next')}
              disabled={index === photos.length - 1}
              onPress={() => turnTo(index + 1)}
            />
          </View>
        )}
      </TapGuard>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  gallery: { overflow: 'hidden', backgroundColor: colors.gallery },
  bar: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: space.md },
  control: { backgroundColor: colors.scrim },
  counter: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.card },
}));
