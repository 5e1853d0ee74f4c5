import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Chip } from './Chip';

/** Chips that switch a screen between views. `titles` maps each view's name to its words. */
export function Tabs({ titles, selected, onSelect }) {
  return (
    <View role="tablist" style={styles.tabs}>
      {Object.entries(titles).map(([name, title]) => (
        <Chip
          key={name}
          role="tab"
          title={title}
          selected={name === selected}
          onPress={() => onSelect(name)}
          style={styles.tab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: space.sm },
  tab: { flex: 1 },
});
