import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useToastsAtFoot } from '../../hooks/useToastsAtFoot';
import { useMapStore } from '../../stores/map/view';
import { sizes, space } from '../../theme';
import { ReturnCard } from '../spot/ReturnCard';
import { TEXT_SCALES, TextScaleLimit } from '../ui/Text';
import { PackOffer } from './PackOffer';
import { PlaceCard } from './PlaceCard';

/** What floats over the foot of the map. Toasts stand on top of it, clear of the map's controls. */
export function MapCards() {
  const place = useMapStore((state) => state.place);
  const [height, setHeight] = useState(0);
  // Above the map's credit line.
  const bottom = useScreenInsets().bottom + space.xl;
  useToastsAtFoot(bottom + (height && height + space.sm));
  return (
    <TextScaleLimit value={TEXT_SCALES.overlay}>
      <View
        style={[styles.cards, { bottom }]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {place ? <PlaceCard place={place} /> : <PackOffer />}
        <ReturnCard />
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  cards: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.content,
    gap: space.sm,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
});
