import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDestination } from '../../hooks/useDestination';
import { useToastsAtFoot } from '../../hooks/useToastsAtFoot';
import { useMapStore } from '../../stores/map/view';
import { sizes, space } from '../../theme';
import { ReturnCard } from '../spot/ReturnCard';
import { DestinationCard } from '../trip/DestinationCard';
import { PressedPointCard } from '../trip/PressedPointCard';
import { TEXT_SCALES, TextScaleLimit } from '../ui/Text';
import { MapButtons } from './MapButtons';
import { PackOffer } from './PackOffer';

const heightOf = ({ nativeEvent }) => nativeEvent.layout.height;

function Cards() {
  const destination = useDestination();
  const pressedPoint = useMapStore((state) => state.pressedPoint);
  if (pressedPoint) return <PressedPointCard point={pressedPoint} />;
  return (
    <>
      {destination ? <DestinationCard destination={destination} /> : <PackOffer />}
      <ReturnCard />
    </>
  );
}

/**
 * What floats over the foot of the map, between `top` and `bottom`: the buttons, and the cards
 * unless `isOverPreview`. Toasts stand on top of it.
 */
export function MapCards({ top, bottom, isOverPreview, ...buttons }) {
  const [height, setHeight] = useState(0);
  const [cardsHeight, setCardsHeight] = useState(0);
  useToastsAtFoot(isOverPreview ? null : bottom + height + space.sm);
  return (
    <TextScaleLimit value={TEXT_SCALES.overlay}>
      <View style={[styles.lane, { top, bottom }]}>
        <View style={styles.stack} onLayout={(event) => setHeight(heightOf(event))}>
          <MapButtons isFlat={isOverPreview || cardsHeight > 2 * sizes.touch} {...buttons} />
          {!isOverPreview && (
            <View style={styles.stack} onLayout={(event) => setCardsHeight(heightOf(event))}>
              <Cards />
            </View>
          )}
        </View>
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    alignSelf: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: sizes.content,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  stack: { flexShrink: 1, gap: space.sm, pointerEvents: 'box-none' },
});
