import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useAddressLookup } from '../../hooks/useAddressLookup';
import { usePinPlacement } from '../../hooks/usePinPlacement';
import { useSpots } from '../../hooks/useSpots';
import { openSpot } from '../../navigation/openSpot';
import { showToast } from '../../stores/toast';
import { colors, radius, sizes, space } from '../../theme';
import {
  dropsConfirmations,
  hasNewPosition,
  hasValidAddress,
  hasValidPosition,
} from '../../utils/spotDraft';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { AddressField } from './AddressField';
import { CoordinatesField } from './CoordinatesField';
import { PinMap } from './PinMap';
import { SamePlaceCard } from './SamePlaceCard';

/** Step 1: the pin, its address, and "Same place?". `spot` is the one being edited. */
export function PlaceStep({ draft, editor, spot, duplicates, banner, header }) {
  const { t } = useTranslation();
  const [hasMap, setHasMap] = useState(true);
  const [isChecked, setChecked] = useState(false);
  const [isAddressChecked, setAddressChecked] = useState(false);
  const [isWaiting, setWaiting] = useState(false);
  const sheet = useRef(null);
  const placement = usePinPlacement(editor);
  // With no map, the default position is one that the driver has never seen.
  const hasPin = hasMap || draft.isPlaced;
  const lookup = useAddressLookup(draft, editor, { enabled: hasPin });
  const nearby = useSpots(duplicates.ids).spots;
  const asksSamePlace = duplicates.needsAnswer && hasPin && hasValidPosition(draft);
  const insists = asksSamePlace && isChecked;

  async function goOn({ isAnswered = !asksSamePlace }) {
    Keyboard.dismiss();
    setChecked(true);
    if (!hasPin || !hasValidPosition(draft)) return;
    if (placement.isCoarse && hasNewPosition(draft)) {
      placement.showPin();
      return showToast(t('adding.map.zoomedIn'));
    }
    if (!isAnswered) return sheet.current?.scrollToEnd();
    setWaiting(true);
    await lookup.finish();
    setWaiting(false);
    // The driver went on working while the address was looked up.
    const current = editor.read();
    if (current.position !== draft.position || current.typedAddress !== draft.typedAddress) return;
    setAddressChecked(true);
    if (hasValidAddress(current) && hasValidPosition(current)) {
      editor.change({ step: 2, isPlaced: true, typedCoordinates: null });
    } else sheet.current?.scrollTo({ y: 0 });
  }

  function continueAnyway() {
    editor.change({ acceptedDuplicateIds: duplicates.ids });
    goOn({ isAnswered: true });
  }

  const isBusy = isWaiting && draft.typedAddress === null;
  const next = <Button title={t('adding.next')} busy={isBusy} onPress={() => goOn({})} />;
  return (
    <Screen {...header} scroll={false} footer={next}>
      <PinMap draft={draft} placement={placement} hasMap={hasMap} onHasMap={setHasMap} />
      <View style={styles.sheet}>
        <ScrollView
          ref={sheet}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fields}
          onContentSizeChange={() => insists && sheet.current.scrollToEnd()}
        >
          {banner}
          <AddressField
            draft={draft}
            editor={editor}
            lookupStatus={lookup.status}
            isChecked={isAddressChecked}
          />
          <CoordinatesField
            draft={draft}
            editor={editor}
            placeAt={placement.placeAt}
            hasPin={hasPin}
            isChecked={isChecked}
          />
          {spot && hasNewPosition(draft) && dropsConfirmations(spot, draft.position) && (
            <Tag tone="caution" icon="warning-outline" title={t('adding.move.notice')} />
          )}
          {asksSamePlace && (
            <SamePlaceCard
              spots={nearby}
              place={draft.position}
              onOpen={({ id }) => openSpot(id)}
              onContinue={continueAnyway}
            />
          )}
          {insists && (
            <Text role="alert" variant="muted" color={colors.destructive}>
              {t('adding.samePlace.answerFirst')}
            </Text>
          )}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '62%',
    paddingTop: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fields: {
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
  },
});
