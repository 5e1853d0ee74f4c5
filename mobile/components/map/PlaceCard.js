import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMapStore } from '../../stores/map/view';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** Names the address that was searched for. Its nearest spot may lie well outside the view. */
export function PlaceCard({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card floating testID="place-card">
      <View style={styles.top}>
        <Text variant="strong" numberOfLines={2} style={styles.address}>
          {place.label}
        </Text>
        <IconButton
          icon="close"
          label={t('map.forgetPlace')}
          style={styles.close}
          onPress={() => useMapStore.setState({ place: null })}
        />
      </View>
      <Button
        compact
        icon="list"
        title={t('map.spotsNearPlace')}
        onPress={() => navigation.navigate('Nearby', place)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  address: { flex: 1, paddingLeft: space.xs },
  close: { margin: -space.sm },
});
