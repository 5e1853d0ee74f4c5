import { formatCoordinates, isInMoscow } from '@free-parking-map/rules';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAddressAt } from '../../hooks/useAddressLookup';
import { useBackButton } from '../../hooks/useBackButton';
import { withAccount } from '../../stores/account/withAccount';
import { markPoint, showOnMap } from '../../stores/map/view';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';

/** What a long press on the map offers. */
export function PressedPointCard({ point }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const address = useAddressAt(point);
  const label = address ? t('trip.near', { address }) : formatCoordinates(point);
  useBackButton(() => markPoint(null), useIsFocused());

  const addSpot = () =>
    withAccount(() => {
      markPoint(null);
      navigation.navigate('SpotForm', point);
    });

  return (
    <Card floating testID="pressed-point">
      <View style={styles.top}>
        <LiveText variant="strong" numberOfLines={2} style={styles.label}>
          {label}
        </LiveText>
        <IconButton
          icon="close"
          label={t('common.close')}
          style={styles.close}
          onPress={() => markPoint(null)}
        />
      </View>
      {isInMoscow(point) ? (
        <ButtonRow>
          <Button
            compact
            title={t('trip.parkHere')}
            onPress={() => showOnMap({ ...point, label })}
          />
          <Button compact variant="outline" title={t('trip.addHere')} onPress={addSpot} />
        </ButtonRow>
      ) : (
        <Text variant="muted">{t('trip.outsideMoscow')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1, paddingLeft: space.xs },
  close: { margin: -space.sm },
});
