import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { sizes, space } from '../../theme';
import { Row } from '../ui/Row';
import { StatusTags } from './StatusTags';

/** A Row with the status of its `item` beneath. A tag can be a button, so it stays outside. */
export function RowWithStatus({ item, ...row }) {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <Row titleLines={2} style={styles.row} {...row} />
      <StatusTags item={item} style={[styles.status, row.icon && styles.indented]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  item: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  row: { borderBottomWidth: 0 },
  status: { marginTop: -space.sm, marginBottom: space.sm },
  indented: { marginLeft: sizes.icon + space.md },
}));
