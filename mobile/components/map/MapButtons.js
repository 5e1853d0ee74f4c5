import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { useLocationStore } from '../../stores/map/location';
import { space } from '../../theme';
import { IconButton } from '../ui/IconButton';

/** The round buttons, at the foot of the map for a thumb. `isFlat` lays them in one row, over a card. */
export const MapButtons = memo(function MapButtons({ isFlat, onZoom, onLocate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const isLocating = useLocationStore((state) => state.isLocating);
  const group = [styles.group, isFlat && styles.flat];
  const round = { raised: true, color: colors.primary };
  return (
    <View style={styles.buttons}>
      <View style={group}>
        <IconButton
          {...round}
          icon="help"
          label={t('map.legend.title')}
          onPress={() => navigate('Legend')}
        />
        <IconButton
          {...round}
          icon="list"
          label={t('map.nearby.title')}
          onPress={() => navigate('Nearby')}
        />
      </View>
      <View style={group}>
        <IconButton
          {...round}
          repeatable
          icon="add"
          label={t('trip.zoomIn')}
          onPress={() => onZoom(1)}
        />
        <IconButton
          {...round}
          repeatable
          icon="remove"
          label={t('trip.zoomOut')}
          onPress={() => onZoom(-1)}
        />
        <IconButton
          raised
          icon="navigate"
          color={colors.locate}
          label={t('map.myLocation')}
          busy={isLocating}
          onPress={onLocate}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  group: { gap: space.sm, pointerEvents: 'box-none' },
  flat: { flexDirection: 'row' },
});
