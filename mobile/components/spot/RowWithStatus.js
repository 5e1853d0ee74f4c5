import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { Row } from '../ui/Row';
import { StatusTags } from './StatusTags';

/** A Row with the status of its `item` beneath. A tag can be a button, so it stays outside. */
export function RowWithStatus({ item, ...row }) {
  return (
    <View style={styles.item}>
      <Row titleLines={2} style={styles.row} {...row} />
      <StatusTags item={item} style={[styles.status, row.icon && styles.indented]} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  row: { borderBottomWidth: 0 },
  status: { marginTop: -space.sm, marginBottom: space.sm },
  indented: { marginLeft: sizes.icon + space.md },
});
