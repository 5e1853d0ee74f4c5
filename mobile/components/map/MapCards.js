import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDestination } from '../../hooks/useDestination';
import { useNow } from '../../hooks/useNow';
import { useToastsAtFoot } from '../../hooks/useToastsAtFoot';
import { useMapStore } from '../../stores/map/view';
import { isTripRecent, useTrip } from '../../stores/trip/trip';
import { sizes, space } from '../../theme';
import { ReturnCard } from '../spot/ReturnCard';
import { ParkingTimeInView } from '../spot/TrustBadge';
import { DestinationCard } from '../trip/DestinationCard';
import { PressedPointCard } from '../trip/PressedPointCard';
import { TEXT_SCALES, TextScaleLimit } from '../ui/Text';
import { MapButtons } from './MapButtons';
import { PackOffer } from './PackOffer';

const heightOf = ({ nativeEvent }) => nativeEvent.layout.height;

const Cards = memo(function Cards() {
  const destination = useDestination();
  const now = useNow();
  const pressedPoint = useMapStore((state) => state.pressedPoint);
  const isOnTrip = useTrip(({ trip }) => Boolean(trip) && isTripRecent(trip, now));
  if (pressedPoint) return <PressedPointCard point={pressedPoint} />;
  return (
    <ParkingTimeInView value>
      {destination && <DestinationCard destination={destination} />}
      {!destination && !isOnTrip && <PackOffer />}
      <ReturnCard />
    </ParkingTimeInView>
  );
});

/**
 * What floats over the foot of the map, between `top` and `bottom`: the buttons, and the cards
 * unless `isOverPreview`. `room` is the height that the chips and the badge leave. Toasts stand on top.
 */
export function MapCards({ top, bottom, room, isOverPreview, ...buttons }) {
  const [height, setHeight] = useState(0);
  const [measured, setMeasured] = useState(0);
  const cardsHeight = isOverPreview ? 0 : measured;
  const rowsLeft = (room - cardsHeight) / (sizes.touch + space.sm);
  const isFlat = isOverPreview || cardsHeight > 2 * sizes.touch || rowsLeft < 3;
  useToastsAtFoot(isOverPreview ? null : bottom + Math.min(height, room) + space.sm);
  return (
    <TextScaleLimit value={TEXT_SCALES.overlay}>
      <View style={[styles.lane, { top, bottom }]}>
        <View
          style={[styles.stack, styles.column]}
          onLayout={(event) => setHeight(heightOf(event))}
        >
          {rowsLeft >= 1 && <MapButtons isFlat={isFlat} {...buttons} />}
          {!isOverPreview && (
            <View style={styles.stack} onLayout={(event) => setMeasured(heightOf(event))}>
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
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  column: { width: '100%', maxWidth: sizes.content, paddingHorizontal: space.lg },
  stack: { flexShrink: 1, gap: space.sm, pointerEvents: 'box-none' },
});
