import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useAddressLookup } from '../../hooks/useAddressLookup';
import { useConnection } from '../../hooks/useConnection';
import { useFieldInView } from '../../hooks/useFieldInView';
import { usePackState } from '../../hooks/usePackState';
import { usePinPlacement } from '../../hooks/usePinPlacement';
import { useSpots } from '../../hooks/useSpots';
import { themedStyles } from '../../hooks/useTheme';
import { openSpot } from '../../stores/navigation/openSpot';
import { showToast } from '../../stores/messages/toast';
import { radius, sizes, space } from '../../theme';
import {
  dropsConfirmations,
  hasNewPosition,
  hasValidAddress,
  hasValidPosition,
} from '../../utils/spotForm/spotDraft';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Screen } from '../ui/Screen';
import { Tag } from '../ui/Tag';
import { AddressField } from './AddressField';
import { CoordinatesField } from './CoordinatesField';
import { PinMap } from './PinMap';
import { SamePlaceCard } from './SamePlaceCard';

/** Step 1: the pin, its address, and "Same place?". `spot` is the one being edited. */
export function PlaceStep({ draft, editor, spot, duplicates, banner, header, onSame }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hasMap, setHasMap] = useState(true);
  const [isChecked, setChecked] = useState(false);
  const [isAddressChecked, setAddressChecked] = useState(false);
  const [isWaiting, setWaiting] = useState(false);
  const [unansweredAt, setUnansweredAt] = useState(null);
  const sheet = useRef(null);
  const fieldInView = useFieldInView(sheet);
  const { online } = useConnection();
  const { installed } = usePackState();
  const isBlank = online === false && !installed;
  // Streets that have been drawn stay through an outage.
  const [hadStreets, setHadStreets] = useState(false);
  if (online && !hadStreets) setHadStreets(true);
  const placement = usePinPlacement(editor, { hasNoMap: isBlank && !hadStreets });
  // With no map or a blank one, the default position is one that the driver has never seen.
  const hasPin = (hasMap && !isBlank) || draft.isPlaced;
  const lookup = useAddressLookup(draft, editor, { enabled: hasMap || hasPin });
  const nearby = useSpots(duplicates.ids).spots;
  const isPositionRefused = !hasPin || !hasValidPosition(draft);
  const asksSamePlace = duplicates.needsAnswer && !isPositionRefused;
  const insists = asksSamePlace && unansweredAt === draft.position;
  // What stops the driver from going on is at the foot of the sheet, which may be out of view.
  const showFoot = () => sheet.current?.scrollToEnd();

  async function goOn({ isAnswered = !asksSamePlace }) {
    Keyboard.dismiss();
    setChecked(true);
    if (isPositionRefused) return showFoot();
    if (placement.isCoarse && hasNewPosition(draft)) {
      placement.showPin();
      return showToast(t('adding.map.zoomedIn'));
    }
    if (!isAnswered) {
      setUnansweredAt(draft.position);
      return showFoot();
    }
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
      <PinMap
        draft={draft}
        placement={placement}
        hasMap={hasMap}
        isBlank={isBlank}
        onHasMap={setHasMap}
      />
      <View style={styles.sheet}>
        <ScrollView
          {...fieldInView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.fields}
          onContentSizeChange={() => (insists || (isChecked && isPositionRefused)) && showFoot()}
        >
          {banner}
          <AddressField
            draft={draft}
            editor={editor}
            lookupStatus={lookup.status}
            placeAt={placement.placeAt}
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
              onSame={onSame}
              onContinue={continueAnyway}
            />
          )}
          {insists && <ErrorText>{t('adding.samePlace.answerFirst')}</ErrorText>}
        </ScrollView>
      </View>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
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
}));
