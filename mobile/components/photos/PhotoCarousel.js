import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { themedStyles } from '../../hooks/useTheme';
import { navigationRef } from '../../stores/navigation/navigationRef';
import { withAccount } from '../../stores/account/withAccount';
import { confirm } from '../../stores/messages/dialog';
import { writes } from '../../stores/engine';
import { hideItem } from '../../stores/moderation';
import { radius, sizes, space } from '../../theme';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { AddPhotoButton } from './AddPhotoButton';
import { PhotoGallery } from './PhotoGallery';
import { PhotoImage } from './PhotoImage';
import { PhotoStatus } from './PhotoStatus';

const SWIPE_POINTS = 10;
const FLICK_SECONDS = 0.15;

// Only a sideways drag turns the photos, so that the page still scrolls from here.
function swipeSidewaysOnly(gesture) {
  gesture.activeOffsetX([-SWIPE_POINTS, SWIPE_POINTS]);
  gesture.config.touchAction = 'pan-y';
}

function Slides({ photos, initialIndex, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth, sizes.content) - 2 * space.gutter;
  // The library would round it, and a page wider than its frame never ends a swipe at the last photo.
  const [pageWidth, setPageWidth] = useState(width);
  // A browser ends a drag with a click on the photo that was dragged.
  const wasSwiped = useRef(false);
  const [reached, setReached] = useState(initialIndex);

  function settleOn(index) {
    wasSwiped.current = false;
    setReached(index);
  }

  function renderSlide({ index }) {
    const photo = photos[index];
    const place = { number: index + 1, total: photos.length };
    return (
      <View style={styles.fill}>
        <Touchable
          aria-label={t('adding.photos.open', place)}
          onPress={() => !wasSwiped.current && onOpen(index)}
          style={styles.fill}
        >
          <PhotoImage
            photo={photo}
            label={t('adding.photos.photo', place)}
            thumbnailOnly={index !== Math.min(reached, photos.length - 1)}
          />
        </Touchable>
        <PhotoStatus photo={photo} />
        {photos.length > 1 && (
          <Tag tone="strong" title={t('adding.photos.position', place)} style={styles.counter} />
        )}
      </View>
    );
  }

  return (
    <Carousel
      defaultIndex={initialIndex}
      // Ids, since the carousel undoes a swipe if any item is replaced meanwhile, as a sync does.
      data={photos.map(({ id }) => id)}
      keyExtractor={(id) => id}
      renderItem={renderSlide}
      itemSize={pageWidth}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setPageWidth(layout.width)}
      loop={false}
      overscrollEnabled={false}
      // By page, a slow drag springs back however far it went.
      snapMode="nearest"
      snapMomentum={FLICK_SECONDS}
      renderWindowSize={3}
      onConfigurePanGesture={swipeSidewaysOnly}
      onScrollStart={() => (wasSwiped.current = true)}
      onSnapToItem={settleOn}
      style={[styles.frame, { width, height: sizes.carousel }]}
    />
  );
}

/** The driver's newest photo, if they added it while `photos` were on screen. */
function useJustAdded(photos) {
  const [known, setKnown] = useState({ count: photos.length, added: null });
  if (known.count !== photos.length) {
    const last = photos.at(-1);
    const isAdded = photos.length > known.count && last.localPath;
    setKnown({ count: photos.length, added: isAdded ? last : known.added });
  }
  return known.added;
}

/** For a spot that has photos, sent or not. A tap opens the gallery, to delete or report one. */
export function PhotoCarousel({ spot }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openedIndex, setOpenedIndex] = useState(null);
  const { photos } = spot;
  const added = useJustAdded(photos);
  const addedIndex = photos.findIndex(({ id }) => id === added?.id);
  // The gallery is a native modal, which would cover any dialog or screen that it led to.
  const closeGallery = () => setOpenedIndex(null);

  async function deletePhoto(photo) {
    closeGallery();
    const isSure = await confirm({
      title: t('adding.photos.deleteQuestion'),
      confirmTitle: t('common.delete'),
      destructive: true,
    });
    if (isSure) await withAccount(() => writes.deletePhoto(photo));
  }

  function hidePhoto(photo) {
    closeGallery();
    hideItem('photo', photo);
  }

  function reportPhoto({ id: targetId }) {
    closeGallery();
    const target = { targetType: 'photo', targetId, spotId: spot.id };
    withAccount(() => navigationRef.navigate('Report', target));
  }

  return (
    <View>
      {/* Mounted afresh, since the carousel's scrollTo cannot reach a slide that has just come. */}
      <Slides
        key={added?.id}
        photos={photos}
        initialIndex={Math.max(0, addedIndex)}
        onOpen={setOpenedIndex}
      />
      <AddPhotoButton quiet spot={spot} style={styles.add} />
      {openedIndex !== null && (
        <PhotoGallery
          photos={photos}
          initialIndex={openedIndex}
          onClose={closeGallery}
          onDelete={deletePhoto}
          onReport={reportPhoto}
          onHide={hidePhoto}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.mauveSoft },
  fill: { flex: 1 },
  add: { position: 'absolute', right: space.sm, bottom: space.sm },
  counter: { position: 'absolute', left: space.sm, bottom: space.sm, pointerEvents: 'none' },
}));
