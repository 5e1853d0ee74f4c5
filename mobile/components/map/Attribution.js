import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { choose } from '../../stores/messages/dialog';
import { showError } from '../../stores/messages/toast';
import { radius, sizes, space } from '../../theme';
import { CREDIT_LINKS } from '../../utils/map/credits';
import { Text, TEXT_SCALES } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAPBOX_LOGO_SIZE = { width: 88, height: 23 };

const openCredit = (name) => openURL(CREDIT_LINKS[name]).catch(showError);

/** Mapbox asks for its logo and three links, which a phone has room for only behind one button. */
export function Attribution({ showsMapbox, bottom }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wordsOf = (name) => t(`map.credits.${name}`);

  async function chooseCredit() {
    const options = ['mapbox', 'osm', 'improve'].map((value) => ({ value, title: wordsOf(value) }));
    const name = await choose({ title: wordsOf('title'), options, cancelTitle: t('common.close') });
    if (name) openCredit(name);
  }

  return (
    <View style={[styles.row, { bottom }]}>
      {showsMapbox && (
        <View style={styles.logo}>
          <Image
            accessible
            accessibilityLabel="Mapbox"
            source={require('../../assets/mapbox/logo.png')}
            style={MAPBOX_LOGO_SIZE}
          />
        </View>
      )}
      <Touchable
        role={showsMapbox ? 'button' : 'link'}
        style={styles.target}
        onPress={showsMapbox ? chooseCredit : () => openCredit('osm')}
      >
        <Text variant="tab" maxFontSizeMultiplier={TEXT_SCALES.overlay} style={styles.credit}>
          {showsMapbox ? `${wordsOf('mapbox')} ${wordsOf('osm')}` : wordsOf('osm')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  logo: { marginRight: 'auto', pointerEvents: 'none' },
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
}));
