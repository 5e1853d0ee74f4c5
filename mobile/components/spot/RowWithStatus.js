import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { sizes, space } from '../../theme';
import { Row } from '../ui/Row';
import { StatusTags } from './StatusTags';

/**
 * A Row with the status of its `item` beneath, and an `action` button in place of its chevron.
 * A tag can be a button too, so both stay outside the Row.
 */
export function RowWithStatus({ item, action, ...row }) {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <View style={styles.line}>
        <Row titleLines={2} hasChevron={!action} style={styles.row} {...row} />
        {action}
      </View>
      <StatusTags item={item} style={[styles.status, row.icon && styles.indented]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  item: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, borderBottomWidth: 0 },
  status: { marginTop: -space.sm, marginBottom: space.sm },
  indented: { marginLeft: sizes.icon + space.md },
}));
