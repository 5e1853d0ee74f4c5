import { SPOT_KINDS } from '@free-parking-map/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { changeFilters, showAllSpots, useMapStore, useSpotSet } from '../../stores/map/view';
import { space } from '../../theme';
import { Chip } from '../ui/Chip';
import { ActiveFilters } from './ActiveFilters';
import { ParkingTimeChip } from './ParkingTimeChip';

/** Those that were on when the screen came into view go first. A tap moves none. */
function useChosenFirst(chips) {
  const navigation = useNavigation();
  const chosen = chips.filter((chip) => chip.selected).map((chip) => chip.title);
  const [first, setFirst] = useState(chosen);
  useEffect(() =>
    navigation.addListener('focus', () => shallow(first, chosen) || setFirst(chosen)),
  );
  const isFirst = ({ title }) => first.includes(title);
  return [...chips.filter(isFirst), ...chips.filter((chip) => !isFirst(chip))];
}

/**
 * `needsCheck` and `onNeedsCheck` add that filter, which is the caller's own. No spot is both
 * confirmed and in need of a check, so each of the two turns the other off.
 */
export function FilterChips({ inset = space.lg, needsCheck = false, onNeedsCheck }) {
  const { t } = useTranslation();
  const { kinds, confirmedOnly, noBarrier } = useMapStore((state) => state.filters);
  const setTitle = useSpotSet((state) => state.title);
  const toggled = (kind) =>
    kinds.includes(kind) ? kinds.filter((other) => other !== kind) : [...kinds, kind];

  function change(changes, nextNeedsCheck = needsCheck) {
    changeFilters(changes);
    onNeedsCheck?.(nextNeedsCheck);
  }

  function showAll() {
    showAllSpots();
    onNeedsCheck?.(false);
  }

  const chips = [
    onNeedsCheck && {
      title: t('map.nearby.needsCheck'),
      icon: 'help-circle-outline',
      selected: needsCheck,
      onPress: () => change({ confirmedOnly: false }, !needsCheck),
    },
    {
      title: t('map.filters.confirmedOnly'),
      icon: 'checkmark-circle-outline',
      selected: confirmedOnly,
      onPress: () => change({ confirmedOnly: !confirmedOnly }, false),
    },
    {
      title: t('map.filters.noBarrier'),
      selected: noBarrier,
      onPress: () => change({ noBarrier: !noBarrier }),
    },
    ...SPOT_KINDS.map((kind) => ({
      title: t(`common.kinds.${kind}`),
      selected: kinds.includes(kind),
      onPress: () => change({ kinds: toggled(kind) }),
    })),
  ].filter(Boolean);
  const active = [setTitle, ...chips.map((chip) => chip.selected && chip.title)].filter(Boolean);

  return (
    <View style={styles.filters}>
      <View style={[styles.row, { paddingLeft: inset }]}>
        <ParkingTimeChip style={styles.time} />
        <ScrollView
          horizontal
          role="group"
          aria-label={t('map.filters.label')}
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={[styles.chips, { paddingRight: inset }]}
        >
          <Chip title={t('map.filters.all')} selected={active.length === 0} onPress={showAll} />
          {useChosenFirst(chips).map((chip) => (
            <Chip key={chip.title} {...chip} />
          ))}
        </ScrollView>
      </View>
      {active.length > 0 && <ActiveFilters titles={active} inset={inset} onShowAll={showAll} />}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: space.sm, pointerEvents: 'box-none' },
  time: { maxWidth: '65%' },
  strip: { flex: 1 },
  chips: { gap: space.sm },
});
