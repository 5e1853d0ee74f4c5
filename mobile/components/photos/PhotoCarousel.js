import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { navigationRef } from '../../navigation/navigationRef';
import { withAccount } from '../../navigation/withAccount';
import { confirm } from '../../stores/dialog';
import { writes } from '../../stores/runtime';
import { colors, radius, sizes, space } from '../../theme';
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

function Slides({ photos, onOpen }) {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth, sizes.content) - 2 * space.gutter;
  // A browser ends a drag with a click on the photo that was dragged.
  const wasSwiped = useRef(false);
  const carousel = useRef(null);
  const [reached, setReached] = useState(0);
  const lastIndex = photos.length - 1;

  // The driver sees the photo that they have just added, and how its upload goes.
  const knownLastIndex = useRef(lastIndex);
  const isLastUnsent = Boolean(photos[lastIndex].localPath);
  useEffect(() => {
    if (lastIndex > knownLastIndex.current && isLastUnsent) {
      carousel.current.scrollTo({ index: lastIndex, animated: false });
    }
    knownLastIndex.current = lastIndex;
  }, [lastIndex, isLastUnsent]);

  function settleOn(index) {
    wasSwiped.current = false;
    setReached(index);
  }

  function renderSlide({ item, index }) {
    const place = { number: index + 1, total: photos.length };
    return (
      <View style={styles.fill}>
        <Touchable
          aria-label={t('adding.photos.open', place)}
          onPress={() => !wasSwiped.current && onOpen(index)}
          style={styles.fill}
        >
          <PhotoImage
            photo={item}
            label={t('adding.photos.photo', place)}
            thumbnailOnly={index !== Math.min(reached, lastIndex)}
          />
        </Touchable>
        <PhotoStatus photo={item} />
        {photos.length > 1 && (
          <Tag tone="strong" title={t('adding.photos.position', place)} style={styles.counter} />
        )}
      </View>
    );
  }

  return (
    <Carousel
      ref={carousel}
      data={photos}
      keyExtractor={({ id }) => id}
      renderItem={renderSlide}
      loop={false}
      overscrollEnabled={false}
      // By page, a slow drag springs back however far it went.
      snapMode="nearest"
      snapMomentum={FLICK_SECONDS}
      renderWindowSize={5}
      onConfigurePanGesture={swipeSidewaysOnly}
      onScrollStart={() => (wasSwiped.current = true)}
      onSnapToItem={settleOn}
      style={[styles.frame, { width, height: sizes.carousel }]}
    />
  );
}

/** For a spot that has photos, sent or not. A tap opens the gallery, to delete or report one. */
export function PhotoCarousel({ spot }) {
  const { t } = useTranslation();
  const [openedIndex, setOpenedIndex] = useState(null);
  const { photos } = spot;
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

  function reportPhoto({ id: targetId }) {
    closeGallery();
    const target = { targetType: 'photo', targetId, spotId: spot.id };
    withAccount(() => navigationRef.navigate('Report', target));
  }

  return (
    <View>
      <Slides photos={photos} onOpen={setOpenedIndex} />
      <AddPhotoButton spot={spot} style={styles.add} />
      {openedIndex !== null && (
        <PhotoGallery
          photos={photos}
          initialIndex={openedIndex}
          onClose={closeGallery}
          onDelete={deletePhoto}
          onReport={reportPhoto}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.mauveSoft },
  fill: { flex: 1 },
  add: { position: 'absolute', right: space.sm, bottom: space.sm },
  counter: { position: 'absolute', left: space.sm, bottom: space.sm, pointerEvents: 'none' },
});
