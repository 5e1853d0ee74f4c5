import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Chip } from './Chip';
import { SectionTitle } from './SectionTitle';

/** One choice among `options`, each `{ value, title, icon? }`, as chips that wrap. */
export function ChipGroup({ label, hideLabel, options, value, onChange }) {
  return (
    <View style={styles.group}>
      {!hideLabel && <SectionTitle>{label}</SectionTitle>}
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(({ value: offered, ...chip }) => (
          <Chip
            key={chip.title}
            role="radio"
            selected={offered === value}
            onPress={() => onChange(offered)}
            {...chip}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
