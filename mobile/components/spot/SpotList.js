import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePullToSync } from '../../hooks/usePullToSync';
import { useSpot } from '../../hooks/useSpot';
import { sizes } from '../../theme';
import { useContentStyle } from '../ui/Screen';
import { SpotRow } from './SpotRow';

/** A SpotRow for an id. */
export const ListedSpot = memo(function ListedSpot({ spotId, ...row }) {
  const { spot, loading } = useSpot(spotId);
  if (spot) return <SpotRow spot={spot} {...row} />;
  // Without a height, the list would mount every row at once to fill the screen.
  return loading ? <View style={styles.loading} /> : null;
});

/** Each row may read its spot from another part of the disk, so a long list starts with a few. */
export const FIRST_ROWS = 5;

/** Fills a `<Screen scroll={false}>`. `header` and `empty` are elements. */
export function SpotList({ ids, from, header, empty, ...listProps }) {
  return (
    <FlatList
      data={ids}
      keyExtractor={(id) => id}
      renderItem={({ item }) => <ListedSpot spotId={item} from={from} />}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={useContentStyle()}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      {...usePullToSync()}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ loading: { height: sizes.field * 2 } });
