import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showError } from '../../stores/toast';
import { colors, radius, sizes, space } from '../../theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LINKS = {
  mapbox: 'https://www.mapbox.com/about/maps/',
  osm: 'https://www.openstreetmap.org/copyright',
  improve: 'https://apps.mapbox.com/feedback/',
};

export function Attribution({ showsMapbox, bottom }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, { bottom }]}>
      {(showsMapbox ? Object.keys(LINKS) : ['osm']).map((name) => (
        <Touchable
          key={name}
          role="link"
          style={styles.target}
          onPress={() => openURL(LINKS[name]).catch(showError)}
        >
          <Text variant="tab" maxFontSizeMultiplier={1.3} style={styles.credit}>
            {t(`map.credits.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  target: {
    flexShrink: 1,
    minHeight: sizes.touch,
    justifyContent: 'flex-end',
    paddingBottom: space.xs,
  },
  credit: {
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.headerVeil[0],
  },
});
