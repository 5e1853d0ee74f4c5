import { SPOT_SIZES } from '@free-parking-map/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import {
  FREE_TIME_PRESETS,
  NIGHTS,
  presetOf,
  withConditions,
} from '../../utils/spotForm/freeTimePresets';
import { describeConditions, describeSize, stayOptions } from '../../utils/wording/conditionWords';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Text } from '../ui/Text';
import { FreeTimesEditor } from './FreeTimesEditor';

const LONGEST_STAYS = [30, 60, 90, 120, 180, 240, 1440];

/** When it is free, for how long, a barrier and a size. All are optional. */
export function ConditionsPicker({ value, onChange, ...props }) {
  const { t } = useTranslation();
  const { freeTimes = [], maxStayMinutes, barrier, size } = value;
  const [wantsEditor, setWantsEditor] = useState(false);
  const hours = (!(wantsEditor && freeTimes.length > 0) && presetOf(freeTimes)) || 'custom';
  const change = (changes) => onChange(withConditions(value, changes));
  // A second tap on the chosen chip takes the choice back.
  const toggle = (part) => (chosen) => change({ [part]: chosen !== value[part] && chosen });

  function chooseHours(name) {
    setWantsEditor(name === 'custom');
    change({ freeTimes: FREE_TIME_PRESETS[name] ?? (freeTimes.length > 0 ? freeTimes : [NIGHTS]) });
  }

  return (
    <View testID="conditions-picker" style={styles.picker} {...props}>
      <ChipGroup
        label={t('trust.form.hours')}
        options={[...Object.keys(FREE_TIME_PRESETS), 'custom'].map((name) => ({
          value: name,
          title: t(`trust.form.presets.${name}`),
        }))}
        value={hours}
        onChange={chooseHours}
      />
      {hours === 'custom' ? (
        <FreeTimesEditor value={freeTimes} onChange={(times) => change({ freeTimes: times })} />
      ) : (
        freeTimes.length > 0 && <Text variant="muted">{describeConditions({ freeTimes })}</Text>
      )}
      <ChipGroup
        label={t('trust.form.maxStay')}
        options={stayOptions(LONGEST_STAYS, maxStayMinutes)}
        value={maxStayMinutes}
        onChange={toggle('maxStayMinutes')}
      />
      <ChipGroup
        label={t('trust.form.size')}
        options={SPOT_SIZES.map((one) => ({ value: one, title: describeSize(one) }))}
        value={size}
        onChange={toggle('size')}
      />
      <Chip
        icon="remove-circle-outline"
        title={t('trust.conditions.hasBarrier')}
        selected={barrier}
        onPress={() => change({ barrier: !barrier })}
        style={styles.barrier}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.xs },
  barrier: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.sm },
});
